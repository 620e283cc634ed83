import { flushPromises } from '../../test/support/fakeClock';
import { createHarness, expectRejectionCode } from '../../test/support/fakeEngineHarness';

const LUT = new Uint8Array(2 * 2 * 2 * 3);

async function prepareConversion(options) {
  const { fileStore, mediaProcessor, request, recordTake } = createHarness(options);
  await recordTake(2000);
  const outputUri = fileStore.getUri('converted.mov');
  const conversionRequest = {
    sourceUri: request.verticalUri,
    outputUri,
    codec: 'hevc',
    container: 'mov',
    bitrateBps: 8_000_000,
  };
  return {
    mediaProcessor,
    convertVideo: (onProgress = () => {}) =>
      mediaProcessor.convertToRec709(conversionRequest, LUT, onProgress),
    probeOutput: () => mediaProcessor.probeVideo(outputUri),
  };
}

it('writes a converted file with the size and duration of its source', async () => {
  const { convertVideo, probeOutput } = await prepareConversion();
  await convertVideo();
  expect(await probeOutput()).toEqual({ width: 1700, height: 3024, durationMs: 2000 });
});

it('holds a suspended conversion at 50%', async () => {
  const { mediaProcessor, convertVideo } = await prepareConversion();
  const onProgress = jest.fn();
  mediaProcessor.suspendConversion();
  void convertVideo(onProgress);
  await flushPromises();
  expect(onProgress).toHaveBeenLastCalledWith(0.5);
});

it('rejects a second conversion while one runs', async () => {
  const { convertVideo } = await prepareConversion();
  void convertVideo();
  await expectRejectionCode(convertVideo(), 'ERR_INVALID_STATE');
});

it('leaves no file after a cancellation', async () => {
  const { mediaProcessor, convertVideo, probeOutput } = await prepareConversion();
  const rejection = expectRejectionCode(convertVideo(), 'ERR_CONVERSION_CANCELLED');
  await Promise.all([mediaProcessor.cancelConversion(), rejection]);
  expect(await probeOutput()).toBeNull();
});

it('leaves no file under conversion-error', async () => {
  const { convertVideo, probeOutput } = await prepareConversion({ fault: 'conversion-error' });
  await expectRejectionCode(convertVideo(), 'ERR_CONVERSION_FAILED');
  expect(await probeOutput()).toBeNull();
});

it('rejects the probe of an inaccessible file', async () => {
  const { fileStore, mediaProcessor, storage } = createHarness();
  storage.writeFile('a.mov', { sizeBytes: 1, modifiedAtMs: 0, media: null, isInaccessible: true });
  await expectRejectionCode(
    mediaProcessor.probeVideo(fileStore.getUri('a.mov')),
    'ERR_FILE_ACCESS',
  );
});
