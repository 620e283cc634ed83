import { getMediaType, parseMediaName, parseTimestamp } from './mediaName';

it.each([
  ['take.mov', 'video'],
  ['IMG_0001.MP4', 'video'],
  ['photo.jpeg', 'image'],
  ['photo.HEIC', 'image'],
  ['notes.txt', null],
  ['take.mov.zip', null],
])('classifies %s as %s', (path, expected) => {
  expect(getMediaType(path)).toBe(expected);
});

it.each([
  ['vertical.mov', { photoNumber: null, isConverted: false }],
  ['horizontal-rec709.mp4', { photoNumber: null, isConverted: true }],
  ['photo12-vertical.jpg', { photoNumber: 12, isConverted: false }],
])('reads the role of a name that ends in %s', (suffix, expected) => {
  expect(parseMediaName(`Takes/Tallwide-20270108-174205-${suffix}`)).toEqual({
    timestamp: '20270108-174205',
    ...expected,
  });
});

it.each(['Beach.mov', 'Tallwide-20270108-174205-vertical 2.mov'])(
  'reads no role from %s',
  (name) => {
    expect(parseMediaName(name)).toBeNull();
  },
);

it('reads a timestamp as local time', () => {
  expect(parseTimestamp('20270108-174205')).toEqual(new Date(2027, 0, 8, 17, 42, 5));
});

it.each(['20271308-174205', '20270108-996100'])('rejects the timestamp %s', (timestamp) => {
  expect(parseTimestamp(timestamp)).toBeNull();
});
