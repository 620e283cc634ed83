import { findCoverFile, getCellId, getCellSelection, listGalleryCells } from './galleryCells';
import {
  buildConvertedVideo,
  buildRecord,
  buildStillPair,
  buildVideo,
  buildVideoPair,
} from '../../test/support/recordBuilders';

describe('listGalleryCells', () => {
  it.each([
    ['all', ['take']],
    ['vertical', ['vertical', 'vertical-converted']],
    ['horizontal', ['horizontal']],
    ['photos', ['vertical-photo-1', 'horizontal-photo-1']],
  ] as const)('lists the cells of the filter %s', (filter, expectedIds) => {
    const record = buildRecord([
      buildConvertedVideo('vertical'),
      ...buildStillPair(1),
      ...buildVideoPair(),
    ]);
    expect(listGalleryCells([record], filter).map(getCellId)).toEqual(expectedIds);
  });

  it('keeps the order of the takes', () => {
    const records = ['newer', 'older'].map((id) => buildRecord(buildVideoPair(), { id }));
    const cells = listGalleryCells(records, 'vertical');
    expect(cells.map(({ record }) => record.take.id)).toEqual(['newer', 'older']);
  });

  it('lists a take without files under All', () => {
    expect(listGalleryCells([buildRecord([], { status: 'failed' })], 'all')).toHaveLength(1);
  });
});

describe('getCellSelection', () => {
  it('selects the whole take for the cell of a take', () => {
    expect(getCellSelection({ record: buildRecord(), file: null })).toEqual({ takeId: 'take' });
  });

  it('selects one file for the cell of a file', () => {
    const cell = { record: buildRecord(), file: buildVideo('horizontal') };
    expect(getCellSelection(cell)).toEqual({ takeId: 'take', fileIds: ['horizontal'] });
  });
});

describe('findCoverFile', () => {
  it('prefers a converted video to its original', () => {
    const record = buildRecord([buildConvertedVideo('vertical'), ...buildVideoPair()]);
    expect(findCoverFile(record, 'vertical')?.id).toBe('vertical-converted');
  });

  it('finds no cover for the absent video of a partial take with stills', () => {
    const record = buildRecord([buildVideo('horizontal'), ...buildStillPair(1)]);
    expect(findCoverFile(record, 'vertical')).toBeUndefined();
  });

  it('uses the first still once no video remains', () => {
    const record = buildRecord([...buildStillPair(2), ...buildStillPair(1)]);
    expect(findCoverFile(record, 'horizontal')?.id).toBe('horizontal-photo-1');
  });
});
