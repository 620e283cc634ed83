import type { RecoveryReport } from '@/takes/recovery';

import { formatCount } from '../formatters';
import type { Notice } from './Notice';

export function createRecoveryNotice(report: RecoveryReport): Notice | null {
  const { recoveredCount, importedCount, failedCount, errorCount } = report;
  const sentences = [
    recoveredCount > 0 && `Recovered ${formatCount(recoveredCount, 'interrupted take')}.`,
    importedCount > 0 && `Added ${formatCount(importedCount, 'take')} found in the app folder.`,
    failedCount > 0 && `${formatCount(failedCount, 'interrupted take')} had no playable video.`,
    errorCount > 0 && 'Some files couldn’t be checked. Tallwide tries again at the next launch.',
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  const message = sentences.join(' ');
  return recoveredCount + importedCount > 0
    ? { kind: 'success', title: 'Footage recovered', message }
    : { kind: 'warning', title: 'Couldn’t recover everything', message };
}
