import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODULE_DIRECTORY = path.join(__dirname, '../../modules/capture-engine');

/** Concatenates the files below `directory` whose relative path matches, without line comments. */
export function readNativeSource(directory: string, pathPattern: RegExp): string {
  const root = path.join(MODULE_DIRECTORY, directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pathPattern.test(relativePath))
    .map((relativePath) => readFileSync(path.join(root, relativePath), 'utf8'))
    .join('\n')
    .replace(/^\s*\/\/.*$/gm, '');
}

/** Returns the capture groups of each match. */
export function findGroups(source: string, pattern: RegExp): string[][] {
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}

/** Builds an object from a pattern whose two groups are a name and a body. */
export function readDeclarations<Value>(
  source: string,
  pattern: RegExp,
  readBody: (body: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    findGroups(source, pattern).map(([name = '', body = '']) => [name, readBody(body)]),
  );
}
