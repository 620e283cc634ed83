import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { nativeCaptureEngine } from '@modules/capture-engine';

import { createMediaProcessor } from './mediaProcessor';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('@modules/capture-engine', () => ({
  nativeCaptureEngine: new (jest.requireActual('expo').EventEmitter)(),
}));

const THUMBNAIL_URI = 'file:///mock/document/thumbnail.jpg';
const mediaProcessor = createMediaProcessor();
const unreleasedObjects = new Set();

// In these tests, a media file holds its size as JSON.
function writeMedia(directory, name, size) {
  const file = new File(directory, name);
  file.write(JSON.stringify(size));
  return file.uri;
}
const readSize = (uri) => JSON.parse(new File(uri).textSync());
const writeSource = (size = { width: 4032, height: 2268 }) =>
  writeMedia(Paths.document, 'source', size);

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createManipulatorContext(source) {
  let targetSize;
  const context = createSharedObject({
    resize(size) {
      targetSize = size;
      return context;
    },
    async renderAsync() {
      const size = targetSize ?? readSize(source);
      const saveAsync = async () => ({ uri: writeMedia(Paths.cache, 'resized.jpg', size) });
      return createSharedObject({ ...size, saveAsync });
    },
  });
  return context;
}

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  unreleasedObjects.clear();
  ImageManipulator.manipulate = createManipulatorContext;
  getThumbnailAsync.mockImplementation(async (uri) => ({
    uri: writeMedia(Paths.cache, 'frame.jpg', readSize(uri)),
  }));
});

describe.each(['video', 'image'])('a thumbnail of type %s', (mediaType) => {
  it.each([
    [
      { width: 4032, height: 2268 },
      { width: 640, height: 360 },
    ],
    [
      { width: 1700, height: 3024 },
      { width: 360, height: 640 },
    ],
    [
      { width: 320, height: 180 },
      { width: 320, height: 180 },
    ],
  ])('scales %j to %j', async (sourceSize, expectedSize) => {
    await mediaProcessor.createThumbnail(writeSource(sourceSize), mediaType, THUMBNAIL_URI);

    expect(readSize(THUMBNAIL_URI)).toEqual(expectedSize);
  });

  it('replaces an existing file', async () => {
    new File(THUMBNAIL_URI).write('truncated');

    await mediaProcessor.createThumbnail(writeSource(), mediaType, THUMBNAIL_URI);

    expect(readSize(THUMBNAIL_URI).width).toBe(640);
  });

  it('leaves the cache empty', async () => {
    await mediaProcessor.createThumbnail(writeSource(), mediaType, THUMBNAIL_URI);

    expect(Paths.cache.list()).toEqual([]);
  });

  it('leaves the cache empty when the destination directory is absent', async () => {
    const result = mediaProcessor.createThumbnail(writeSource(), mediaType, 'file:///absent/a.jpg');

    await expect(result).rejects.toThrow(/exist/);
    expect(Paths.cache.list()).toEqual([]);
  });

  it('releases every decoded image', async () => {
    await mediaProcessor.createThumbnail(writeSource(), mediaType, THUMBNAIL_URI);

    expect(unreleasedObjects.size).toBe(0);
  });
});

it('probes the size of an image', async () => {
  expect(await mediaProcessor.probeImage(writeSource())).toEqual({ width: 4032, height: 2268 });
});

it('probes an unreadable image as null', async () => {
  expect(await mediaProcessor.probeImage('file:///mock/document/absent.jpg')).toBeNull();
});

it('reports the progress of a conversion', async () => {
  const onProgress = jest.fn();
  nativeCaptureEngine.convertToRec709 = async () =>
    nativeCaptureEngine.emit('conversionProgress', { fraction: 0.5 });

  await mediaProcessor.convertToRec709({}, new Uint8Array(), onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('stops listening for progress after a failed conversion', async () => {
  nativeCaptureEngine.convertToRec709 = () => Promise.reject(new Error('encoder failed'));

  await expect(mediaProcessor.convertToRec709({}, new Uint8Array(), jest.fn())).rejects.toThrow(
    'encoder failed',
  );

  expect(nativeCaptureEngine.listenerCount('conversionProgress')).toBe(0);
});
