import { advanceTime } from '../../../test/support/fakeClock';
import { createHarness, expectRejectionCode } from '../../../test/support/fakeEngineHarness';

it('writes a file of the planned size', async () => {
  const { mediaProcessor, request, recordTake } = createHarness();
  await recordTake(2500);
  expect(await mediaProcessor.probeVideo(request.verticalUri)).toEqual({
    width: 1700,
    height: 3024,
    durationMs: 2500,
  });
});

it('derives the file size from the bitrate', async () => {
  const { vertical } = await createHarness().recordTake(2500);
  expect(vertical.sizeBytes).toBe(2_500_000);
});

it('removes a pause from both files', async () => {
  const { engine, startTake, stopTake } = createHarness();
  await startTake(1500);
  await engine.pauseRecording();
  await advanceTime(5000);
  await engine.resumeRecording();
  await advanceTime(1500);
  expect(await stopTake()).toMatchObject({
    vertical: { durationMs: 3000 },
    horizontal: { durationMs: 3000 },
  });
});

it('leaves no file after a stop before the first frame', async () => {
  const { storage, recordTake } = createHarness();
  await recordTake(20);
  expect(storage.files.size).toBe(0);
});

it('leaves the complete seconds when the process is killed', async () => {
  const { request, relaunchApp, startTake } = createHarness();
  await startTake(2750);
  const { mediaProcessor } = relaunchApp();
  await advanceTime(5000);
  expect(await mediaProcessor.probeVideo(request.verticalUri)).toMatchObject({ durationMs: 2000 });
});

it.each([
  [{ horizontalUri: 'file:///app/Documents/absent/horizontal.mov' }, 'ERR_FILE_ACCESS'],
  [{ verticalBitrateBps: 500_000_000 }, 'ERR_ENCODER_UNAVAILABLE'],
])('rejects a request with %j', async (changes, code) => {
  const { engine, plan, request } = createHarness();
  await engine.startPreview(plan);
  await expectRejectionCode(engine.startRecording({ ...request, ...changes }), code);
});

it('damages the horizontal file under one-file-invalid', async () => {
  const { mediaProcessor, request, recordTake } = createHarness({ fault: 'one-file-invalid' });
  await recordTake(1000);
  expect(await mediaProcessor.probeVideo(request.horizontalUri)).toBeNull();
});

it('shortens the horizontal file under drift', async () => {
  const { vertical, horizontal } = await createHarness({ fault: 'drift' }).recordTake(3000);
  expect([vertical.durationMs, horizontal.durationMs]).toEqual([3000, 2800]);
});

it.each([
  ['wide-4032x3024', 30, 9],
  ['wide-3840x2160', 60, 18],
  ['wide-3840x2160', 30, 0],
])('under dropped-frames, %s at %d fps drops %d frames', async (wide, fps, expectedCount) => {
  const settings = { fps, lastFormatIds: { wide } };
  const { vertical } = await createHarness({ fault: 'dropped-frames', settings }).recordTake(3000);
  expect(vertical.droppedFrameCount).toBe(expectedCount);
});
