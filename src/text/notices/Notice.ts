/** A banner. It says what happened and what to do, in a creator's words. */
export interface Notice {
  /** `savedLocally` marks a file that stayed in the app folder instead of reaching Photos. */
  kind: 'info' | 'success' | 'savedLocally' | 'warning' | 'error';
  title: string;
  message: string;
  /** `requestLibraryAccess` opens the system settings once the system no longer prompts. */
  action?: 'openSystemSettings' | 'requestLibraryAccess';
}
