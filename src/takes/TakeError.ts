export type TakeErrorCode =
  'storageTooLowToRecord' | 'storageTooLowToCopy' | 'missing' | 'inCloud' | 'noAccess';

/** An expected refusal, which has its own notice. */
export class TakeError extends Error {
  constructor(
    readonly code: TakeErrorCode,
    message: string,
  ) {
    super(message);
  }
}
