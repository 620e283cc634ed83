import { countPhotos, listStills } from './fileLists';
import {
  buildRecord,
  buildStill,
  buildStillPair,
  buildVideoPair,
} from '../../test/support/recordBuilders';

describe('listStills', () => {
  it('sorts by shutter press, vertical first, with unnumbered stills last', () => {
    const record = buildRecord([
      buildStill('vertical', null),
      buildStill('vertical', 10),
      buildStill('horizontal', 2),
      buildStill('vertical', 2),
    ]);
    expect(listStills(record).map(({ id }) => id)).toEqual([
      'vertical-photo-2',
      'horizontal-photo-2',
      'vertical-photo-10',
      'vertical-photo-null',
    ]);
  });
});

describe('countPhotos', () => {
  it.each([
    ['videos', 0, buildVideoPair()],
    ['the two stills of one press', 1, buildStillPair(1)],
    [
      'the first press of two takes',
      2,
      [...buildStillPair(1), ...buildStillPair(1, { takeId: 'other' })],
    ],
    ['two unnumbered stills', 2, [buildStill('vertical', null), buildStill('horizontal', null)]],
  ])('counts %s as %i', (_description, expectedCount, files) => {
    expect(countPhotos(files)).toBe(expectedCount);
  });
});
