/** Free space of every profile before anything is recorded. */
export const DEFAULT_FREE_BYTES = 96_000_000_000;
