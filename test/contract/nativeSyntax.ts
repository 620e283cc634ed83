/** Where a native engine's source is, and how its language declares each part of the surface. */
export interface NativeSyntax {
  sourceDirectory: string;
  sourcePathPattern: RegExp;
  /** Groups: the name, the parameter list. */
  functionPattern: RegExp;
  /** Groups: the name, the body. */
  recordPattern: RegExp;
  /** Groups: the name, the type. */
  fieldPattern: RegExp;
  /** Groups: the name, the body. */
  enumPattern: RegExp;
  /** Groups: the name, and the string value unless that is the name. */
  enumCasePattern: RegExp;
  /** Converts a field's type to the notation of `EngineSurface`. */
  normalizeType(nativeType: string): string;
}

// These patterns rely on `swift format`, which closes a top-level declaration in the first column.
export const SWIFT_SYNTAX: NativeSyntax = {
  sourceDirectory: 'modules/capture-engine/ios',
  sourcePathPattern: /^(Bridge|Core)\b.*\.swift$/,
  functionPattern: /AsyncFunction\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\))?/g,
  recordPattern: /^struct (\w+): Record \{(.*?)^\}/gms,
  fieldPattern: /@Field var (\w+): (\S+)/g,
  enumPattern: /^enum (\w+): String\b[^{]*\{(.*?)^\}/gms,
  enumCasePattern: /^ {2}case (\w+)(?: = "(\w+)")?$/gm,
  normalizeType: (nativeType) =>
    nativeType
      .replace(/^\[(\w+)\]$/, '$1[]')
      .replace(/^(Int|Int64|Double)\b/, 'number')
      .replace(/^String\b/, 'string')
      .replace(/^Bool\b/, 'boolean'),
};

// These patterns rely on ktlint, which starts and ends a top-level declaration in the first column.
export const KOTLIN_SYNTAX: NativeSyntax = {
  sourceDirectory: 'modules/capture-engine/android/src/main',
  sourcePathPattern: /\.kt$/,
  // It requires `->` even without parameters, because `Coroutine { }` does not compile.
  functionPattern: /AsyncFunction\("(\w+)"\)(?: Coroutine)? \{([^{}]*?)->/g,
  recordPattern: /^data class (\w+)\((\s*@Field.*?)\) :\s+Record\b/gms,
  fieldPattern: /@Field val (\w+): ([\w<>?]+)/g,
  enumPattern: /^enum class (\w+)\(val value: String\)[^{]*\{(.*?)^\}/gms,
  enumCasePattern: /^ {2}(\w+)\("(\w+)"\),$/gm,
  normalizeType: (nativeType) =>
    nativeType
      .replace(/^List<(\w+)>$/, '$1[]')
      .replace(/^(Int|Long|Double)\b/, 'number')
      .replace(/^String\b/, 'string')
      .replace(/^Boolean\b/, 'boolean'),
};
