import {
  CODECS,
  STABILIZATION_MODES,
  type CameraCaps,
  type Codec,
  type EncoderLimits,
  type LogProfile,
  type PixelSize,
  type SourceFormat,
  type StabilizationCaps,
  type StabilizationMode,
} from '@modules/capture-engine/contract';

import { TONE_CURVE_POINT_COUNT } from './color/toneCurve';
import { applyEncoderFit, canEncode, findEncoderFit, type EncoderFit } from './encoderFit';
import { computeOutputSizes, rotateSize } from './geometry';
import { computeRotationDeg, ORIENTATIONS, type Orientation } from './orientation';
import { createOutputPair, type OutputPair } from './outputPair';

/** `both` is dual lens: the main camera records vertical and the ultra-wide records horizontal. */
export const FORMAT_LENSES = ['wide', 'front', 'both'] as const;
export type FormatLens = (typeof FORMAT_LENSES)[number];

interface OutputSource {
  camera: CameraCaps;
  format: SourceFormat;
}

export interface FormatCandidate {
  lens: FormatLens;
  sources: OutputPair<OutputSource>;
  maxZoom: number;
}

interface Encoding {
  codec: Codec;
  fpsOptions: number[];
  maxBitrateBps: number;
}

/** One row of the Format Picker. Everything that it lists can be recorded. */
export interface CaptureFormat extends FormatCandidate {
  id: string;
  /** Size and field of view of the vertical output's source. */
  sensorSize: PixelSize;
  fovDeg: number;
  maxFps: number;
  encoderFit: EncoderFit;
  /** Never empty. */
  encodings: Encoding[];
  /** Starts with `off`. */
  stabilizationModes: StabilizationCaps[];
  logProfile: LogProfile | null;
}

export const OFFERED_FPS = [24, 25, 30, 50, 60];

function computeSourceOutputSizes(
  sources: OutputPair<OutputSource>,
  orientation: Orientation,
  cropPct: number,
) {
  return createOutputPair((outputKind) => {
    const { camera, format } = sources[outputKind];
    const landscapeSize = rotateSize(format, computeRotationDeg(camera, 'landscapeLeft'));
    return computeOutputSizes(landscapeSize, orientation, cropPct)[outputKind];
  });
}

export function getCropPct(format: CaptureFormat, stabilization: StabilizationMode): number {
  return format.stabilizationModes.find(({ mode }) => mode === stabilization)?.cropPct ?? 0;
}

export function supportsLog({ logProfile }: CaptureFormat): boolean {
  return logProfile !== null;
}

export function supportsStabilization({
  stabilizationModes,
}: Pick<CaptureFormat, 'stabilizationModes'>): boolean {
  return stabilizationModes.some(({ mode }) => mode !== 'off');
}

/** Returns the final size of both files: what the labels show and what the engine records. */
export function getFileSizes(
  format: CaptureFormat,
  orientation: Orientation,
  stabilization: StabilizationMode,
): OutputPair<PixelSize> {
  const cropPct = getCropPct(format, stabilization);
  return applyEncoderFit(
    computeSourceOutputSizes(format.sources, orientation, cropPct),
    format.encoderFit,
  );
}

function intersectStabilizationModes({ vertical, horizontal }: OutputPair<OutputSource>) {
  return STABILIZATION_MODES.flatMap((mode): StabilizationCaps[] => {
    if (mode === 'off') return [{ mode, cropPct: 0, maxFps: Infinity }];
    const verticalCaps = vertical.format.stabilizationModes.find((caps) => caps.mode === mode);
    const horizontalCaps = horizontal.format.stabilizationModes.find((caps) => caps.mode === mode);
    if (!verticalCaps || !horizontalCaps) return [];
    const cropPct = Math.max(verticalCaps.cropPct, horizontalCaps.cropPct);
    return [{ mode, cropPct, maxFps: Math.min(verticalCaps.maxFps, horizontalCaps.maxFps) }];
  });
}

function supportsFps({ format }: OutputSource, fps: number): boolean {
  return format.fpsRanges.some(({ minFps, maxFps }) => minFps <= fps && fps <= maxFps);
}

function getSourceLogProfile({ camera, format }: OutputSource): LogProfile | null {
  const lacksCurvePoints = camera.maxToneCurvePointCount < TONE_CURVE_POINT_COUNT;
  return format.logProfile === 'toneCurve' && lacksCurvePoints ? null : format.logProfile;
}

/** Apple Log is 10-bit, which the H.264 encoder does not accept. */
export function canCarryLog(codec: Codec, logProfile: LogProfile | null): boolean {
  return logProfile !== 'appleLog' || codec === 'hevc';
}

function intersectLogProfiles(sources: OutputPair<OutputSource>, encodings: Encoding[]) {
  const logProfile = getSourceLogProfile(sources.vertical);
  const isShared = logProfile === getSourceLogProfile(sources.horizontal);
  return isShared && encodings.some(({ codec }) => canCarryLog(codec, logProfile))
    ? logProfile
    : null;
}

/** Returns null when no encoder can record the candidate at an offered frame rate. */
export function buildCaptureFormat(
  candidate: FormatCandidate,
  encoders: EncoderLimits[],
): CaptureFormat | null {
  const { lens, sources } = candidate;
  const stabilizationModes = intersectStabilizationModes(sources);
  const sizePairs = stabilizationModes.flatMap(({ cropPct }) =>
    ORIENTATIONS.map((orientation) => computeSourceOutputSizes(sources, orientation, cropPct)),
  );
  const encoderFit = findEncoderFit(encoders, sizePairs);
  if (!encoderFit) return null;

  const fittedPairs = sizePairs.map((sizes) => applyEncoderFit(sizes, encoderFit));
  const cameraFpsOptions = OFFERED_FPS.filter(
    (fps) => supportsFps(sources.vertical, fps) && supportsFps(sources.horizontal, fps),
  );
  const encodings = encoders
    .map((encoder) => ({
      codec: encoder.codec,
      maxBitrateBps: encoder.maxBitrateBps,
      fpsOptions: cameraFpsOptions.filter((fps) =>
        fittedPairs.every((sizes) => canEncode(encoder, sizes, fps)),
      ),
    }))
    .filter(({ fpsOptions }) => fpsOptions.length > 0)
    .sort((left, right) => CODECS.indexOf(left.codec) - CODECS.indexOf(right.codec));
  if (encodings.length === 0) return null;

  const { width, height, fovDeg } = sources.vertical.format;
  return {
    ...candidate,
    id: `${lens}-${width}x${height}`,
    sensorSize: { width, height },
    fovDeg,
    maxFps: Math.max(...encodings.flatMap(({ fpsOptions }) => fpsOptions)),
    encoderFit,
    encodings,
    stabilizationModes,
    logProfile: intersectLogProfiles(sources, encodings),
  };
}
