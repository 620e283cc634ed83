import * as fc from 'fast-check';

import { computeGridLayout, getColumnSpan } from './gridLayout';
import { assertProperty } from '../../../test/support/assertProperty';
import { buildRecord, buildStill, buildVideo } from '../../../test/support/recordBuilders';

describe('computeGridLayout', () => {
  it.each([
    { filter: 'all', width: 393, columnCount: 2, tileHeight: 150 },
    { filter: 'vertical', width: 393, columnCount: 3, tileHeight: 204 },
    { filter: 'horizontal', width: 393, columnCount: 2, tileHeight: 99 },
    { filter: 'photos', width: 393, columnCount: 4, tileHeight: 150 },
    { filter: 'all', width: 852, columnCount: 5, tileHeight: 134 },
    { filter: 'all', width: 1366, columnCount: 7, tileHeight: 157 },
  ] as const)(
    'gives $filter $columnCount columns at $width pt',
    ({ filter, width, ...expected }) => {
      expect(computeGridLayout(filter, width)).toEqual(expected);
    },
  );

  it('fits a whole number of still pairs into a row at any width', () => {
    assertProperty(fc.integer({ min: 280, max: 2000 }), (width) => {
      expect(computeGridLayout('photos', width).columnCount % 4).toBe(0);
    });
  });
});

describe('getColumnSpan', () => {
  it.each([
    ['a take', 1, null],
    ['a horizontal video', 1, buildVideo('horizontal')],
    ['a vertical still', 1, buildStill('vertical', 1)],
    ['a horizontal still', 3, buildStill('horizontal', 1)],
  ])('gives %s a span of %i', (_description, expectedSpan, file) => {
    expect(getColumnSpan({ record: buildRecord(), file })).toBe(expectedSpan);
  });
});
