import { listCellTags } from './cellDescriptions';
import {
  buildConvertedVideo,
  buildRecord,
  buildStill,
  buildVideo,
} from '../../test/support/recordBuilders';

describe('listCellTags', () => {
  const original = buildVideo('vertical', { colorSpace: 'log' });
  const converted = buildConvertedVideo('vertical');
  const still = buildStill('vertical', 1);
  const record = buildRecord([original, converted, still], { status: 'partial' });

  it.each([
    ['a partial log take', ['Partial', 'LOG'], null],
    ['its original', ['LOG'], original],
    ['its converted video', ['Rec.709'], converted],
    ['its still', [], still],
  ])('tags %s with %j', (_description, expectedTags, file) => {
    expect(listCellTags({ record, file })).toEqual(expectedTags);
  });
});
