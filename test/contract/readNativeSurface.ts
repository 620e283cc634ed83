import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { EngineSurface } from './EngineSurface';
import type { NativeSyntax } from './nativeSyntax';

const VIEW_PROP_PATTERN = /\bProp\("(\w+)"\)/g;

/** Returns the capture groups of each match. */
function findGroups(source: string, pattern: RegExp): string[][] {
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}

/** Builds an object from a pattern whose two groups are a name and a body. */
function readDeclarations<Value>(
  source: string,
  pattern: RegExp,
  readBody: (body: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    findGroups(source, pattern).map(([name = '', body = '']) => [name, readBody(body)]),
  );
}

function countParameters(parameterList: string): number {
  return findGroups(parameterList, /: (?!Promise\b)/g).length;
}

/** Concatenates an engine's source files, without line comments. */
export function readNativeSource({ sourceDirectory, sourcePathPattern }: NativeSyntax): string {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => sourcePathPattern.test(relativePath))
    .map((relativePath) => readFileSync(path.join(sourceDirectory, relativePath), 'utf8'))
    .join('\n')
    .replace(/^\s*\/\/.*$/gm, '');
}

export function readNativeSurface(source: string, syntax: NativeSyntax): EngineSurface {
  const readFields = (body: string) =>
    readDeclarations(body, syntax.fieldPattern, syntax.normalizeType);
  const readEnumValues = (body: string) =>
    new Set(findGroups(body, syntax.enumCasePattern).map(([name = '', value]) => value ?? name));

  const { EngineEvent: events, ...enums } = readDeclarations(
    source,
    syntax.enumPattern,
    readEnumValues,
  );
  return {
    functions: readDeclarations(source, syntax.functionPattern, countParameters),
    events: new Set(events),
    records: readDeclarations(source, syntax.recordPattern, readFields),
    enums,
    viewProps: new Set(findGroups(source, VIEW_PROP_PATTERN).flat()),
  };
}
