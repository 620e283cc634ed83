import type { EngineSurface } from './EngineSurface';
import { findGroups, readDeclarations, readNativeSource } from './nativeSource';

// These patterns rely on `swift format`, which closes a top-level declaration in the first column.
const FUNCTION = /AsyncFunction\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\))?/g;
const RECORD = /^struct (\w+): Record \{(.*?)^\}/gms;
const FIELD = /@Field var (\w+): (\S+)/g;
const ENUM = /^enum (\w+): String\b[^{]*\{(.*?)^\}/gms;
const ENUM_CASE = /^ {2}case (\w+)(?: = "(\w+)")?$/gm;
const VIEW_PROP = /\bProp\("(\w+)"\)/g;

function countParameters(parameterList: string): number {
  return findGroups(parameterList, /: (?!Promise\b)/g).length;
}

function normalizeType(swiftType: string): string {
  return swiftType
    .replace(/^\[(\w+)\]$/, '$1[]')
    .replace(/^(Int|Int64|Double)\b/, 'number')
    .replace(/^String\b/, 'string')
    .replace(/^Bool\b/, 'boolean');
}

function readEnumValues(body: string): Set<string> {
  return new Set(findGroups(body, ENUM_CASE).map(([name = '', rawValue]) => rawValue ?? name));
}

export function readSwiftSource(): string {
  return readNativeSource('ios', /^(Bridge|Core)\b.*\.swift$/);
}

export function readSwiftSurface(source: string): EngineSurface {
  const { EngineEvent: events, ...enums } = readDeclarations(source, ENUM, readEnumValues);
  return {
    functions: readDeclarations(source, FUNCTION, countParameters),
    events: new Set(events),
    records: readDeclarations(source, RECORD, (body) =>
      readDeclarations(body, FIELD, normalizeType),
    ),
    enums,
    viewProps: new Set(findGroups(source, VIEW_PROP).flat()),
  };
}
