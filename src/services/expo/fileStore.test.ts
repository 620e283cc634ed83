import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { createFileStore } from './fileStore';

// jest-expo backs `File` and `Directory` with the library's own in-memory file system.
const fileStore = createFileStore();

function writeFile(path, text = 'video') {
  const file = new File(fileStore.getUri(path));
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

beforeEach(() => {
  Paths.document.list().forEach((entry) => entry.delete());
  readDirectoryAsync.mockImplementation(async (uri) =>
    new Directory(uri).list().map(({ name }) => name),
  );
});

it.each([
  ['Takes/take.mov', 'Takes/take.mov'],
  ['100% #1?.mov', '100%25%20%231%3F.mov'],
  ['[final].mov', '%5Bfinal%5D.mov'],
  ['é/海.mov', '%C3%A9/%E6%B5%B7.mov'],
])('encodes %s as %s', (path, encodedPath) => {
  expect(fileStore.getUri(path)).toBe(`file:///mock/document/${encodedPath}`);
});

it('reads the size and modification time of a file', async () => {
  const { lastModified } = writeFile('take.mov', '12345');

  expect(await fileStore.getFileInfo('take.mov')).toEqual({
    sizeBytes: 5,
    modifiedAtMs: lastModified,
  });
});

it.each(['absent.mov', 'Takes'])('has no file info for %s', async (path) => {
  writeFile('Takes/take.mov');

  expect(await fileStore.getFileInfo(path)).toBeNull();
});

it('lists the document directory with decoded names', async () => {
  writeFile('100% [海]/take.mov');
  writeFile('take #1.mov');

  expect(await fileStore.listDirectory('')).toEqual(['100% [海]', 'take #1.mov']);
});

it('lists an absent directory as empty', async () => {
  expect(await fileStore.listDirectory('absent')).toEqual([]);
});

it('creates missing parent directories', async () => {
  await fileStore.createDirectory('Takes/first');

  expect(await fileStore.listDirectory('Takes')).toEqual(['first']);
});

it('keeps the contents when it creates an existing directory', async () => {
  const file = writeFile('Takes/take.mov');

  await fileStore.createDirectory('Takes');

  expect(file.exists).toBe(true);
});

it('moves a file', async () => {
  writeFile('source.mov');

  await fileStore.moveFile('source.mov', 'moved.mov');

  expect(await fileStore.listDirectory('')).toEqual(['moved.mov']);
});

it.each(['existing.mov', 'absent/take.mov'])('refuses to move a file to %s', async (path) => {
  writeFile('source.mov');
  writeFile('existing.mov');

  await expect(fileStore.moveFile('source.mov', path)).rejects.toThrow(/exist/);
});

describe.each([
  ['deleteFile', 'Takes/take.mov'],
  ['deleteDirectory', 'Takes'],
])('%s', (functionName, path) => {
  it('removes the file', async () => {
    const file = writeFile('Takes/take.mov');

    await fileStore[functionName](path);

    expect(file.exists).toBe(false);
  });

  it('accepts an absent path', async () => {
    await expect(fileStore[functionName](path)).resolves.toBeUndefined();
  });
});
