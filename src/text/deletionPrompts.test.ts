import { getCellSelection } from '@/takes/galleryCells';

import {
  createCellDeletionPrompt,
  createLibraryPrompt,
  createTakeDeletionPrompt,
} from './deletionPrompts';
import {
  buildConvertedVideo,
  buildRecord,
  buildStill,
  buildStillPair,
  buildVideo,
  buildVideoPair,
} from '../../test/support/recordBuilders';

const buildTakeCell = (files = buildVideoPair()) => ({ record: buildRecord(files), file: null });
const buildFileCell = (file) => ({ record: buildRecord(), file });

describe('createCellDeletionPrompt', () => {
  it.each([
    [
      'This take has 2 videos and 1 photo (84 MB).',
      [buildTakeCell([...buildVideoPair(), ...buildStillPair(1)])],
    ],
    ['These takes have 4 videos (160 MB).', [buildTakeCell(), buildTakeCell()]],
    ['This take has no videos or photos.', [buildTakeCell([])]],
    [
      'Only the vertical video you chose (40 MB) will be deleted.',
      [buildFileCell(buildVideo('vertical'))],
    ],
  ])('says: %s', (expected, cells) => {
    expect(createCellDeletionPrompt(cells).message).toBe(`${expected} You can’t undo this.`);
  });

  it.each([
    ['Delete 1 take', [buildTakeCell()]],
    ['Delete 2 files', buildVideoPair().map(buildFileCell)],
    ['Delete horizontal photo', [buildFileCell(buildStill('horizontal', 1))]],
    ['Delete vertical Rec.709 video', [buildFileCell(buildConvertedVideo('vertical'))]],
  ])('offers: %s', (label, cells) => {
    expect(createCellDeletionPrompt(cells).options).toEqual([{ label, cells }]);
  });
});

describe('createTakeDeletionPrompt', () => {
  it('offers each displayed video, then the whole take', () => {
    const record = buildRecord();
    const { options } = createTakeDeletionPrompt(record, record.files);
    expect(options.map(({ label, cells }) => [label, ...cells.map(getCellSelection)])).toEqual([
      ['Delete vertical video only', { takeId: 'take', fileIds: ['vertical'] }],
      ['Delete horizontal video only', { takeId: 'take', fileIds: ['horizontal'] }],
      ['Delete whole take', { takeId: 'take' }],
    ]);
  });

  it('offers only the whole take when one file remains', () => {
    const record = buildRecord([buildVideo('vertical')]);
    const { options } = createTakeDeletionPrompt(record, record.files);
    expect(options.map(({ label }) => label)).toEqual(['Delete whole take']);
  });
});

describe('createLibraryPrompt', () => {
  it('warns about a removed copy while another remains', () => {
    const copies = { savedFiles: buildStillPair(1), removedFiles: buildVideoPair() };
    expect(createLibraryPrompt(copies).message).toMatch(
      /^You saved 1 photo to Photos\..*You removed 2 videos from Photos/,
    );
  });

  it('does not offer to keep copies that were all removed', () => {
    const { options } = createLibraryPrompt({ savedFiles: [], removedFiles: buildVideoPair() });
    expect(options.map(({ label }) => label)).toEqual(['Delete anyway']);
  });
});
