import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { TaskProgress } from './TaskProgress';

const ACTION_LABELS = { export: 'Saving to Photos', delete: 'Deleting' };

export const BUSY_REASON = 'Wait for the current action to finish';

/** The progress of the running export or deletion. */
export function MediaActionProgress() {
  const { runningAction, completedCount, totalCount } = useStore(useStores().mediaActionStore);
  if (runningAction === null) return null;
  const currentNumber = Math.min(completedCount + 1, totalCount);
  return (
    <TaskProgress
      label={ACTION_LABELS[runningAction]}
      detail={totalCount > 1 ? `${currentNumber}/${totalCount}` : ''}
      fraction={completedCount / totalCount}
    />
  );
}
