import { getInitialVideoChoice, resolveVideoChoice } from './videoChoice';
import {
  buildConvertedVideo,
  buildRecord,
  buildStill,
  buildStillPair,
  buildVideo,
  buildVideoPair,
} from '../../test/support/recordBuilders';

describe('getInitialVideoChoice', () => {
  it.each([
    ['a take', 'vertical', 'converted', undefined],
    ['a still', 'vertical', 'converted', buildStill('horizontal', 1)],
    ['an original', 'horizontal', 'original', buildVideo('horizontal')],
    ['a converted video', 'horizontal', 'converted', buildConvertedVideo('horizontal')],
  ])('opens %s on the %s %s video', (_description, output, variant, file) => {
    expect(getInitialVideoChoice(file)).toEqual({ output, variant });
  });
});

describe('resolveVideoChoice', () => {
  const partlyConverted = buildRecord([...buildVideoPair(), buildConvertedVideo('vertical')]);

  it.each([
    ['vertical', 'original', ['vertical']],
    ['vertical', 'converted', ['vertical-converted']],
    ['horizontal', 'converted', ['horizontal']],
    ['both', 'original', ['vertical', 'horizontal']],
    ['both', 'converted', ['vertical-converted', 'horizontal']],
  ] as const)('resolves %s, %s to %j', (output, variant, expectedIds) => {
    const { videos } = resolveVideoChoice(partlyConverted, { output, variant });
    expect(videos.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['vertical', true],
    ['horizontal', false],
  ] as const)('reports hasBothVariants for %s as %s', (output, expected) => {
    const choice = resolveVideoChoice(partlyConverted, { output, variant: 'original' });
    expect(choice.hasBothVariants).toBe(expected);
  });

  it.each(['vertical', 'both'] as const)('replaces %s with the only output', (output) => {
    const record = buildRecord([buildVideo('horizontal')]);
    expect(resolveVideoChoice(record, { output, variant: 'original' }).output).toBe('horizontal');
  });

  it('plays a converted video whose original was deleted', () => {
    const record = buildRecord([buildConvertedVideo('vertical')]);
    const { videos } = resolveVideoChoice(record, { output: 'vertical', variant: 'original' });
    expect(videos.map(({ id }) => id)).toEqual(['vertical-converted']);
  });

  it('finds no video in a take of stills', () => {
    const record = buildRecord(buildStillPair(1));
    expect(resolveVideoChoice(record, { output: 'both', variant: 'original' }).videos).toEqual([]);
  });
});
