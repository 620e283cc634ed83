import type { CaptureEngine } from '@/services/CaptureEngine';
import { hasAccess } from '@/services/Permissions';
import type {
  AudioInput,
  CaptureEvents,
  CapturePermissionKind,
  CapturePlan,
  ColorLut,
  NormalizedPoint,
  OutputKind,
  PixelRect,
  PreviewState,
  RecordingRequest,
  StillRequest,
  StopReason,
  ThermalState,
} from '@modules/capture-engine/contract';

import { assertCondition } from '../assertCondition';
import type { FakePhone } from '../FakePhone';
import { CameraSession } from './CameraSession';
import { CaptureEventEmitter } from './CaptureEventEmitter';
import { BUILT_IN_INPUT, computePeakDb, EXTERNAL_INPUT } from './microphone';
import { TakeRecorder } from './TakeRecorder';
import { writeStills } from './writeStills';

const PROGRESS_INTERVAL_MS = 250;
const AUDIO_LEVEL_INTERVAL_MS = 100;
/** Media time at which a fault occurs during a take. */
const FAULT_OFFSET_MS = 2000;

type Timer = ReturnType<typeof setInterval>;

/** Implements the engine contract. The `simulate` methods stand for events outside the app. */
export class FakeCaptureEngine implements CaptureEngine {
  readonly PreviewView: CaptureEngine['PreviewView'];
  /** The plan and the control state. Null while the preview is stopped. */
  session: CameraSession | null = null;
  /** Null unless a take is recording or paused. */
  recorder: TakeRecorder | null = null;
  private finalization: Promise<void> | null = null;
  private thermalState: ThermalState;
  private audioInput: AudioInput;
  private progressTimer?: Timer;
  private audioLevelTimer?: Timer;
  private readonly events = new CaptureEventEmitter();

  constructor(private readonly phone: FakePhone) {
    this.PreviewView = phone.renderer.createPreviewView(() => this.session);
    this.thermalState = phone.fault === 'hot-phone' ? 'serious' : 'nominal';
    this.audioInput = phone.fault === 'microphone-unplugged' ? EXTERNAL_INPUT : BUILT_IN_INPUT;
  }

  addListener<Name extends keyof CaptureEvents>(eventName: Name, listener: CaptureEvents[Name]) {
    return this.events.addListener(eventName, listener);
  }

  async getCaps() {
    this.assertPermission('camera');
    const caps = { ...this.phone.caps, freeBytes: this.phone.storage.getFreeBytes() };
    if (this.phone.fault !== 'no-formats') return caps;
    const cameras = caps.cameras.map((camera) => ({ ...camera, formats: [] }));
    return { ...caps, cameras, dualPairs: [], multiCamSupported: false };
  }

  async getFreeBytes() {
    return this.phone.storage.getFreeBytes();
  }

  async startPreview(plan: CapturePlan) {
    const { caps, fault } = this.phone;
    this.assertCanStart();
    assertCondition(fault !== 'camera-unavailable', 'ERR_CAMERA_UNAVAILABLE', 'Camera is in use');
    const validatedSession = new CameraSession(plan, caps);
    if (this.session && !this.session.requiresRestart(plan)) {
      this.session.plan = plan;
      return;
    }

    const isInterrupted = this.session
      ? this.session.state === 'interrupted'
      : fault === 'preview-interrupted';
    this.session = validatedSession;
    clearInterval(this.audioLevelTimer);
    this.audioLevelTimer = setInterval(() => this.reportAudioLevel(), AUDIO_LEVEL_INTERVAL_MS);
    this.events.emitEvent('thermalStateChanged', { state: this.thermalState });
    this.events.emitEvent('audioInputChanged', this.audioInput);
    await this.simulatePreviewState(isInterrupted ? 'interrupted' : 'running');
  }

  async stopPreview() {
    clearInterval(this.audioLevelTimer);
    this.session = null;
    await this.simulateStop('teardown');
  }

  async startRecording(request: RecordingRequest) {
    this.assertCanStart();
    const session = this.getRunningSession();
    const isCritical = this.thermalState === 'critical';
    assertCondition(!isCritical, 'ERR_THERMAL_CRITICAL', 'thermalState is critical');
    const recorder = new TakeRecorder(this.phone, session, request);
    this.recorder = recorder;
    this.progressTimer = setInterval(() => this.reportProgress(recorder), PROGRESS_INTERVAL_MS);
  }

  async stopRecording() {
    void this.simulateStop('user');
  }

  async pauseRecording() {
    this.getActiveRecorder().pauseClock();
  }

  async resumeRecording() {
    this.getActiveRecorder().resumeClock();
  }

  async captureStill(request: StillRequest, lut: ColorLut | null) {
    return writeStills(this.phone, this.getActiveRecorder(), request, lut !== null);
  }

  async setVerticalZoom(factor: number) {
    this.getRunningSession().setVerticalZoom(factor);
  }

  async setFocusPoint(outputKind: OutputKind, sensorPoint: NormalizedPoint) {
    this.getRunningSession().setFocusPoint(outputKind, sensorPoint, false);
  }

  async lockFocusPoint(outputKind: OutputKind, sensorPoint: NormalizedPoint) {
    this.getRunningSession().setFocusPoint(outputKind, sensorPoint, true);
  }

  async resetFocus() {
    this.getRunningSession().resetFocus();
  }

  async setExposureBias(outputKind: OutputKind, biasEv: number) {
    this.getRunningSession().setExposureBias(outputKind, biasEv);
  }

  async setCropRect(outputKind: OutputKind, cropRect: PixelRect) {
    this.getRunningSession().setCropRect(outputKind, cropRect);
  }

  async setTorch(isEnabled: boolean) {
    this.getRunningSession().setTorch(isEnabled);
  }

  /** Ends the active take, if any, and resolves once `recordingFinished` has been emitted. */
  async simulateStop(stopReason: StopReason): Promise<void> {
    if (this.recorder) {
      clearInterval(this.progressTimer);
      this.finalization = this.recorder.finishTake(stopReason).then((result) => {
        this.finalization = null;
        this.events.emitEvent('recordingFinished', result);
      });
      this.recorder = null;
    }
    await this.finalization;
  }

  /** Any state but `running` ends the active take with `cameraDisconnected`. */
  async simulatePreviewState(state: PreviewState): Promise<void> {
    if (!this.session) return;
    if (this.session.state === 'interrupted') this.session.resetControls();
    this.session.state = state;
    this.events.emitEvent('previewStateChanged', { state });
    if (state !== 'running') await this.simulateStop('cameraDisconnected');
  }

  async simulateThermalState(state: ThermalState): Promise<void> {
    this.thermalState = state;
    this.events.emitEvent('thermalStateChanged', { state });
    if (state === 'critical') await this.simulateStop('thermal');
  }

  simulateAudioInput(input: AudioInput): void {
    this.audioInput = input;
    this.events.emitEvent('audioInputChanged', input);
  }

  simulateHardwareButton(): void {
    if (this.session?.state === 'running') this.events.emitEvent('hardwareButtonPressed');
  }

  /** Stops without finalizing or emitting anything. The fragments written so far remain. */
  simulateProcessExit(): void {
    clearInterval(this.audioLevelTimer);
    clearInterval(this.progressTimer);
    this.events.removeAllListeners();
    this.session = null;
    this.recorder = null;
  }

  private reportAudioLevel(): void {
    if (this.session?.state !== 'running') return;
    const peakDb = computePeakDb(this.phone.fault, performance.now());
    this.events.emitEvent('audioLevelChanged', { peakDb });
  }

  private reportProgress(recorder: TakeRecorder): void {
    recorder.writeFragments();
    const progress = recorder.getProgress();
    if (progress.durationMs > 0) this.events.emitEvent('recordingProgress', progress);
    if (progress.freeBytes < recorder.request.stopThresholdBytes) {
      void this.simulateStop('lowStorage');
    }
    if (progress.durationMs >= FAULT_OFFSET_MS) this.triggerTakeFault();
  }

  private triggerTakeFault(): void {
    const { fault } = this.phone;
    if (fault === 'writer-error') void this.simulateStop('writerError');
    if (fault === 'interruption') void this.simulateStop('call');
    if (fault === 'microphone-unplugged' && !this.audioInput.isBuiltIn) {
      this.simulateAudioInput(BUILT_IN_INPUT);
    }
  }

  private assertPermission(kind: CapturePermissionKind): void {
    const status = this.phone.permissions.getStatus(kind);
    const code = kind === 'camera' ? 'ERR_CAMERA_PERMISSION' : 'ERR_MICROPHONE_PERMISSION';
    assertCondition(hasAccess(status), code, `The ${kind} permission is ${status.state}`);
  }

  private assertCanStart(): void {
    const isIdle = !this.recorder && !this.finalization;
    assertCondition(isIdle, 'ERR_INVALID_STATE', 'The previous take has not finished');
    this.assertPermission('camera');
    this.assertPermission('microphone');
  }

  private getRunningSession(): CameraSession {
    const { session } = this;
    assertCondition(session?.state === 'running', 'ERR_INVALID_STATE', 'No preview is running');
    return session;
  }

  private getActiveRecorder(): TakeRecorder {
    assertCondition(this.recorder, 'ERR_INVALID_STATE', 'No take is recording or paused');
    return this.recorder;
  }
}
