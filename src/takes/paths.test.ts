import {
  buildTakeDirectoryPath,
  getConvertedPath,
  getPhotoPath,
  getVideoPath,
  parseTakeId,
} from './paths';

const TAKE_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
const directoryPath = `Takes/20270108-174205-${TAKE_ID}`;

describe('a take directory', () => {
  it.each([
    [new Date(2027, 0, 8, 17, 42, 5), '20270108-174205'],
    [new Date(2027, 2, 4, 0, 0, 0), '20270304-000000'],
    [new Date(2027, 11, 31, 23, 59, 59, 999), '20271231-235959'],
  ])('is named after the local time %s', (createdAt, timestamp) => {
    expect(buildTakeDirectoryPath(TAKE_ID, createdAt)).toBe(`Takes/${timestamp}-${TAKE_ID}`);
  });

  it('yields its take id', () => {
    expect(parseTakeId(directoryPath)).toBe(TAKE_ID);
  });

  it.each(['Takes/Beach', `${directoryPath} 2`, `Archive/${directoryPath}`, ''])(
    'yields no take id when it is "%s"',
    (path) => {
      expect(parseTakeId(path)).toBeNull();
    },
  );
});

describe('a file name', () => {
  const take = { directoryPath };

  it.each([
    ['Tallwide-20270108-174205-vertical.mov', getVideoPath(take, 'vertical', 'mov')],
    ['Tallwide-20270108-174205-horizontal.mp4', getVideoPath(take, 'horizontal', 'mp4')],
    ['Tallwide-20270108-174205-vertical-rec709.mov', getConvertedPath(take, 'vertical', 'mov')],
    ['Tallwide-20270108-174205-photo1-vertical.jpg', getPhotoPath(take, 'vertical', 1, 'jpeg')],
    ['Tallwide-20270108-174205-photo12-vertical.heic', getPhotoPath(take, 'vertical', 12, 'heif')],
  ])('is %s', (expectedName, path) => {
    expect(path).toBe(`${directoryPath}/${expectedName}`);
  });

  it('keeps the time of the zone in which the take was recorded', () => {
    const takeFromKathmandu = { directoryPath, createdAt: '2027-01-08T11:57:05.000Z' };

    expect(getConvertedPath(takeFromKathmandu, 'vertical', 'mov')).toBe(
      `${directoryPath}/Tallwide-20270108-174205-vertical-rec709.mov`,
    );
  });
});
