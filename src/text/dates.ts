const DAY_MS = 86_400_000;
/** A month and day are unambiguous up to this age, also across New Year. */
const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** Numbers local calendar days consecutively, whatever their length at a clock change. */
function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Formats ISO dates relative to `now`, in the current time zone. `locale` defaults to the phone's. */
export function createDateFormatter(now: Date, locale?: string) {
  // Constructing a format is slow on Hermes, which also lacks Intl.RelativeTimeFormat.
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const dayAndYearFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  function getAgeDays(isoDate: string): number {
    return getDayNumber(now) - getDayNumber(new Date(isoDate));
  }

  function formatDay(isoDate: string): string {
    const ageDays = getAgeDays(isoDate);
    if (ageDays === 0) return 'Today';
    if (ageDays === 1) return 'Yesterday';
    const isRecent = ageDays > 0 && ageDays <= MAX_AGE_WITHOUT_YEAR_DAYS;
    return (isRecent ? dayFormat : dayAndYearFormat).format(new Date(isoDate));
  }

  function formatDayAndTime(isoDate: string): string {
    return `${formatDay(isoDate)}, ${timeFormat.format(new Date(isoDate))}`;
  }

  /** Adds the time only to today's date. */
  function formatCompactDate(isoDate: string): string {
    return getAgeDays(isoDate) === 0 ? formatDayAndTime(isoDate) : formatDay(isoDate);
  }

  return { formatCompactDate, formatDay, formatDayAndTime };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
