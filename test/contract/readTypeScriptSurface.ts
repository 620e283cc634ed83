import * as ts from 'typescript';

import type { EngineSurface } from './EngineSurface';

const ENTRY_PATH = 'modules/capture-engine/contract/index.ts';

/** Reads the functions and events of the contract, and every record and enum that they reach. */
export function readTypeScriptSurface(): EngineSurface {
  const program = ts.createProgram([ENTRY_PATH], { strict: true, types: [] });
  const checker = program.getTypeChecker();
  const entryModule = checker.getSymbolAtLocation(program.getSourceFile(ENTRY_PATH)!)!;
  const records: EngineSurface['records'] = {};
  const enums: EngineSurface['enums'] = {};

  function getExportedTypes(namePattern: RegExp): ts.Type[] {
    return checker
      .getExportsOfModule(entryModule)
      .filter((symbol) => namePattern.test(symbol.name))
      .map((symbol) => checker.getDeclaredTypeOfSymbol(symbol));
  }

  function getMembers(typeNamePattern: RegExp): ts.Symbol[] {
    return getExportedTypes(typeNamePattern).flatMap((type) => type.getProperties());
  }

  /** Also registers the record or enum that `type` names. */
  function visitType(type: ts.Type): string {
    const nonNullableType = type.getNonNullableType();
    if (type.isUnion() && nonNullableType !== type) return `${visitType(nonNullableType)}?`;
    if (checker.isArrayType(type)) return `${visitType(type.getNumberIndexType()!)}[]`;

    const name = findExportName(type);
    if (name && type.isUnion() && type.types.every((member) => member.isStringLiteral())) {
      enums[name] = new Set(type.types.map((member) => member.value));
      return name;
    }
    if (name && type.isClassOrInterface()) {
      records[name] = Object.fromEntries(
        type.getProperties().map((field) => [field.name, visitSymbol(field)]),
      );
      return name;
    }
    return checker.typeToString(checker.getBaseTypeOfLiteralType(type));
  }

  // Removing null from a union loses its alias, so unions are compared by their members.
  function findExportName(type: ts.Type): string | undefined {
    return checker.getExportsOfModule(entryModule).find((symbol) => {
      const exported = checker.getDeclaredTypeOfSymbol(symbol);
      if (!type.isUnion() || !exported.isUnion()) return exported === type;
      return (
        checker.isTypeAssignableTo(type, exported) && checker.isTypeAssignableTo(exported, type)
      );
    })?.name;
  }

  function visitSymbol(symbol: ts.Symbol): string {
    return visitType(checker.getTypeOfSymbol(symbol));
  }

  function visitFunction(symbol: ts.Symbol): [name: string, parameterCount: number] {
    const signature = checker.getTypeOfSymbol(symbol).getCallSignatures()[0]!;
    signature.parameters.forEach(visitSymbol);
    visitType(checker.getAwaitedType(signature.getReturnType())!);
    return [symbol.name, signature.parameters.length];
  }

  const functions = getMembers(/Functions$/).map(visitFunction);
  const events = getMembers(/Events$/).map(visitFunction);
  getExportedTypes(/^EngineErrorCode$/).forEach(visitType);
  // React Native handles `style` itself.
  const viewProps = getMembers(/^PreviewViewProps$/).filter(({ name }) => name !== 'style');
  return {
    functions: Object.fromEntries(functions),
    events: new Set(events.map(([name]) => name)),
    records,
    enums,
    viewProps: new Set(viewProps.map(({ name }) => name)),
  };
}
