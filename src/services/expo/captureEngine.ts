import { nativeCaptureEngine as engine, NativePreviewView } from '@modules/capture-engine';

import type { CaptureEngine } from '../CaptureEngine';

export function createCaptureEngine(): CaptureEngine {
  return {
    PreviewView: NativePreviewView,
    addListener: engine.addListener.bind(engine),
    getCaps: () => engine.getCaps(),
    getFreeBytes: () => engine.getFreeBytes(),
    startPreview: (plan) => engine.startPreview(plan),
    stopPreview: () => engine.stopPreview(),
    startRecording: (request) => engine.startRecording(request),
    stopRecording: () => engine.stopRecording(),
    pauseRecording: () => engine.pauseRecording(),
    resumeRecording: () => engine.resumeRecording(),
    captureStill: (request, lut) => engine.captureStill(request, lut),
    setVerticalZoom: (factor) => engine.setVerticalZoom(factor),
    setFocusPoint: (outputKind, sensorPoint) => engine.setFocusPoint(outputKind, sensorPoint),
    lockFocusPoint: (outputKind, sensorPoint) => engine.lockFocusPoint(outputKind, sensorPoint),
    resetFocus: () => engine.resetFocus(),
    setExposureBias: (outputKind, biasEv) => engine.setExposureBias(outputKind, biasEv),
    setCropRect: (outputKind, cropRect) => engine.setCropRect(outputKind, cropRect),
    setTorch: (isEnabled) => engine.setTorch(isEnabled),
  };
}
