/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}
