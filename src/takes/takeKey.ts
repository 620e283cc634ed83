import type { Take } from './schema';

const KEY_PREFIX = 'take/';

/** Keys sort by creation time, so the newest records load first without an index. */
export function getTakeKey({ createdAt, id }: Pick<Take, 'createdAt' | 'id'>): string {
  return `${KEY_PREFIX}${createdAt}/${id}`;
}

export function isTakeKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function getTakeIdFromKey(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}
