import { nativeCaptureEngine } from '@modules/capture-engine';

import { createCaptureEngine } from './captureEngine';

jest.mock('@modules/capture-engine', () => ({
  nativeCaptureEngine: new (jest.requireActual('expo').EventEmitter)(),
}));

it.each([
  ['getCaps', []],
  ['getFreeBytes', []],
  ['startPreview', [{ fps: 30 }]],
  ['stopPreview', []],
  ['startRecording', [{ takeId: 'take' }]],
  ['stopRecording', []],
  ['pauseRecording', []],
  ['resumeRecording', []],
  ['captureStill', [{ photoFormat: 'jpeg' }, null]],
  ['setVerticalZoom', [4]],
  ['setFocusPoint', ['vertical', { x: 0, y: 1 }]],
  ['lockFocusPoint', ['vertical', { x: 0, y: 1 }]],
  ['resetFocus', []],
  ['setExposureBias', ['horizontal', -2]],
  ['setCropRect', ['vertical', { x: 0, y: 0, width: 608, height: 1080 }]],
  ['setTorch', [true]],
])('forwards %s to the native module', async (functionName, callArguments) => {
  nativeCaptureEngine[functionName] = async (...receivedArguments) => [
    functionName,
    receivedArguments,
  ];

  const result = await createCaptureEngine()[functionName](...callArguments);

  expect(result).toEqual([functionName, callArguments]);
});

it('delivers native events', () => {
  const listener = jest.fn();
  createCaptureEngine().addListener('thermalStateChanged', listener);

  nativeCaptureEngine.emit('thermalStateChanged', { state: 'serious' });

  expect(listener).toHaveBeenCalledWith({ state: 'serious' });
});
