import {
  OUTPUT_KINDS,
  type OutputKind,
  type RecordedFile,
  type RecordingProgress,
  type RecordingRequest,
  type RecordingResult,
  type StopReason,
} from '@modules/capture-engine/contract';

import { assertCondition } from '../assertCondition';
import type { FakePhone } from '../FakePhone';
import type { TakeEncoder } from '../MediaRenderer';
import type { CameraSession } from './CameraSession';
import { canEncode, computePixelRate } from './planValidation';

/** Both crops of a 3840×2160 source at 30 fps. `dropped-frames` affects only higher rates. */
const SUSTAINED_PIXEL_RATE = (3840 * 2160 + 1214 * 2160) * 30;
const DROPPED_FRAME_INTERVAL = 10;
const DRIFT_FRAME_COUNT = 6;

/** One take: its media clock and its two files. */
export class TakeRecorder {
  private elapsedBeforeResumeMs = 0;
  /** Null while the media clock is stopped. */
  private resumedAtMs: number | null = performance.now();
  private readonly paths: Record<OutputKind, string>;
  private readonly encoder: TakeEncoder;

  constructor(
    private readonly phone: FakePhone,
    readonly session: CameraSession,
    readonly request: RecordingRequest,
  ) {
    assertCondition(
      phone.fault !== 'start-rejected' && canEncode(session.plan, request, phone.caps),
      'ERR_ENCODER_UNAVAILABLE',
      `codec ${request.codec} cannot encode the plan into container ${request.container}`,
    );
    const vertical = phone.fileStore.getWritablePath(request.verticalUri);
    const horizontal = phone.fileStore.getWritablePath(request.horizontalUri);
    assertCondition(
      vertical && horizontal,
      'ERR_FILE_ACCESS',
      `${request.verticalUri} or ${request.horizontalUri} is not writable`,
    );
    this.paths = { vertical, horizontal };
    this.encoder = phone.renderer.createTakeEncoder(session, request.container, () =>
      this.getFrameCount(),
    );
  }

  pauseClock(): void {
    assertCondition(this.resumedAtMs !== null, 'ERR_INVALID_STATE', 'The take is already paused');
    this.stopClock();
  }

  resumeClock(): void {
    assertCondition(this.resumedAtMs === null, 'ERR_INVALID_STATE', 'The take is not paused');
    this.resumedAtMs = performance.now();
  }

  getProgress(): RecordingProgress {
    const { durationMs, droppedFrameCount } = this.describeFile('vertical', this.getFrameCount());
    const freeBytes = this.phone.storage.getFreeBytes();
    return { takeId: this.request.takeId, durationMs, droppedFrameCount, freeBytes };
  }

  /** Writes every complete one-second fragment, which is what a killed process leaves. */
  writeFragments(): void {
    const frameCount = this.getFrameCount();
    if (frameCount > 0) this.writeFiles(frameCount - (frameCount % this.session.plan.fps));
  }

  async finishTake(stopReason: StopReason): Promise<RecordingResult> {
    this.stopClock();
    await this.encoder.finishFiles();
    const frameCount = this.getFrameCount();
    if (frameCount > 0) this.writeFiles(frameCount);
    return {
      takeId: this.request.takeId,
      stopReason,
      vertical: this.describeFile('vertical', frameCount),
      horizontal: this.describeFile('horizontal', frameCount),
    };
  }

  private stopClock(): void {
    this.elapsedBeforeResumeMs = this.getElapsedMs();
    this.resumedAtMs = null;
  }

  private getElapsedMs(): number {
    const sinceResumeMs = this.resumedAtMs === null ? 0 : performance.now() - this.resumedAtMs;
    return this.elapsedBeforeResumeMs + Math.round(sinceResumeMs);
  }

  /** Counts dropped frames too. */
  private getFrameCount(): number {
    return Math.floor((this.getElapsedMs() * this.session.plan.fps) / 1000);
  }

  private describeFile(outputKind: OutputKind, capturedFrameCount: number): RecordedFile {
    const { fault } = this.phone;
    const { plan } = this.session;
    const hasDrift = fault === 'drift' && outputKind === 'horizontal';
    const frameCount = Math.max(capturedFrameCount - (hasDrift ? DRIFT_FRAME_COUNT : 0), 0);
    const isDropping = fault === 'dropped-frames' && computePixelRate(plan) > SUSTAINED_PIXEL_RATE;
    const droppedFrameCount = isDropping ? Math.floor(frameCount / DROPPED_FRAME_INTERVAL) : 0;
    const durationMs = Math.round((frameCount * 1000) / plan.fps);
    const bitrateBps = this.request[`${outputKind}BitrateBps`] + this.request.audioBitrateBps;
    return {
      uri: this.request[`${outputKind}Uri`],
      sizeBytes: Math.round((bitrateBps * durationMs) / 8000),
      durationMs,
      frameCount: frameCount - droppedFrameCount,
      droppedFrameCount,
    };
  }

  private writeFiles(frameCount: number): void {
    for (const outputKind of OUTPUT_KINDS) {
      const { sizeBytes, durationMs } = this.describeFile(outputKind, frameCount);
      const { outputSize } = this.session.plan[outputKind];
      const isDamaged = this.phone.fault === 'one-file-invalid' && outputKind === 'horizontal';
      this.phone.storage.writeFile(this.paths[outputKind], {
        sizeBytes,
        modifiedAtMs: Date.now(),
        media: isDamaged || durationMs === 0 ? null : { type: 'video', ...outputSize, durationMs },
        contentId: isDamaged ? undefined : this.encoder.contentIds[outputKind],
      });
    }
  }
}
