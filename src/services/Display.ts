/** `landscapeLeft` means that the phone's top edge points to the user's left. */
export type InterfaceOrientation = 'portrait' | 'landscapeLeft' | 'landscapeRight';

export type KeepAwakeTag = 'camera' | 'conversion' | 'deviceTest';

export interface Display {
  /** Overrides the system's rotation lock. */
  lockOrientation(orientation: InterfaceOrientation): Promise<void>;
  unlockOrientation(): Promise<void>;
  /** The screen stays awake while at least one tag is active. */
  activateKeepAwake(tag: KeepAwakeTag): Promise<void>;
  deactivateKeepAwake(tag: KeepAwakeTag): Promise<void>;
}
