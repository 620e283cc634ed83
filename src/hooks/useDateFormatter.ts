import { useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from '@/text/dates';

import { useForegroundDate } from './useForegroundDate';

/** The day and the time zone can both change while the app is in the background. */
export function useDateFormatter(): DateFormatter {
  const now = useForegroundDate();
  return useMemo(() => createDateFormatter(now), [now]);
}
