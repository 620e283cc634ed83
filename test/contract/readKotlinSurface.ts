import type { EngineSurface } from './EngineSurface';
import { findGroups, readDeclarations, readNativeSource } from './nativeSource';

// These patterns rely on ktlint, which starts and ends a top-level declaration in the first column.
// FUNCTION requires `->` even without parameters, because `Coroutine { }` does not compile.
const FUNCTION = /AsyncFunction\("(\w+)"\)(?: Coroutine)? \{([^{}]*?)->/g;
const RECORD = /^data class (\w+)\((\s*@Field.*?)\) :\s+Record\b/gms;
const FIELD = /@Field val (\w+): ([\w<>?]+)/g;
const ENUM = /^enum class (\w+)\(val value: String\)[^{]*\{(.*?)^\}/gms;
const ENUM_ENTRY = /^ {2}\w+\("(\w+)"\),$/gm;
const VIEW_PROP = /\bProp\("(\w+)"\)/g;

function countParameters(parameterList: string): number {
  return findGroups(parameterList, /: (?!Promise\b)/g).length;
}

function normalizeType(kotlinType: string): string {
  return kotlinType
    .replace(/^List<(\w+)>$/, '$1[]')
    .replace(/^(Int|Long|Double)\b/, 'number')
    .replace(/^String\b/, 'string')
    .replace(/^Boolean\b/, 'boolean');
}

function readEnumValues(body: string): Set<string> {
  return new Set(findGroups(body, ENUM_ENTRY).flat());
}

export function readKotlinSource(): string {
  return readNativeSource('android/src/main', /\.kt$/);
}

export function readKotlinSurface(source: string): EngineSurface {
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
