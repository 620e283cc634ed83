import type { SaveOutcome } from '@/takes/saveToLibrary';

import { formatCount } from '../formatters';
import type { Notice } from './Notice';

export const DELETION_DECLINED_NOTICE: Notice = {
  kind: 'info',
  title: 'Nothing was deleted',
  message: 'Your files are still in Tallwide and in Photos.',
};

export const SAVE_INCOMPLETE_NOTICE: Notice = {
  kind: 'warning',
  title: 'Saving didn’t finish',
  message: 'Your take is safe. Open it in Gallery to see where each file is.',
};

function describeSaveFailure(outcomes: SaveOutcome[]): Pick<Notice, 'message' | 'action'> | null {
  const countFiles = (failure: SaveOutcome) =>
    formatCount(outcomes.filter((outcome) => outcome === failure).length, 'file');
  if (outcomes.includes('accessDenied')) {
    return { message: 'Photos access is off.', action: 'requestLibraryAccess' };
  }
  if (outcomes.includes('storageTooLow')) {
    return { message: 'There isn’t room for a copy in Photos.' };
  }
  if (outcomes.includes('failed')) {
    return { message: `Photos didn’t accept ${countFiles('failed')}. Try Save to Photos again.` };
  }
  if (outcomes.includes('missing')) {
    return { message: `${countFiles('missing')} couldn’t be found on this phone.` };
  }
  return null;
}

/** The save that follows each take is silent unless a file did not reach Photos. */
export function createAutomaticSaveNotice(outcomes: SaveOutcome[]): Notice | null {
  const failure = describeSaveFailure(outcomes);
  return failure && { kind: 'savedLocally', title: 'Saved in Tallwide', ...failure };
}

export function createExportNotice(outcomes: SaveOutcome[]): Notice {
  const failure = describeSaveFailure(outcomes);
  if (failure) return { kind: 'error', title: 'Couldn’t save to Photos', ...failure };
  if (outcomes.length === 0) {
    return {
      kind: 'info',
      title: 'Nothing to save',
      message: 'There are no videos or photos here.',
    };
  }
  const savedCount = outcomes.filter((outcome) => outcome === 'saved').length;
  return savedCount > 0
    ? {
        kind: 'success',
        title: 'Saved to Photos',
        message: `${formatCount(savedCount, 'file')} added to your library.`,
      }
    : { kind: 'success', title: 'Already in Photos', message: 'No second copy was made.' };
}
