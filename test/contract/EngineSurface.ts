/** What one implementation of the engine exposes, in terms that every language can express. */
export interface EngineSurface {
  /** Parameter count by function name, without a native promise parameter. */
  functions: Record<string, number>;
  events: Set<string>;
  /**
   * Field types by record name and field name. A type is `number`, `string`, `boolean` or the name
   * of a record or enum, followed by `[]` for a list or `?` for a nullable value.
   */
  records: Record<string, Record<string, string>>;
  /** String values by enum name. `EngineErrorCode` is one of the enums. */
  enums: Record<string, Set<string>>;
  viewProps: Set<string>;
}
