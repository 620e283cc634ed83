const DAY_MS = 86_400_000;
/** A month and day are unambiguous up to this age, also across New Year. */
const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

// Constructing a formatter is slow on Hermes, which also lacks Intl.RelativeTimeFormat.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** Numbers local calendar days consecutively, whatever their length at a clock change. */
function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function getAgeDays(isoDate: string, now: Date): number {
  return getDayNumber(now) - getDayNumber(new Date(isoDate));
}

export function formatDay(isoDate: string, now: Date): string {
  const ageDays = getAgeDays(isoDate, now);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  const isRecent = ageDays > 0 && ageDays <= MAX_AGE_WITHOUT_YEAR_DAYS;
  return (isRecent ? dayFormat : dayAndYearFormat).format(new Date(isoDate));
}

export function formatDayAndTime(isoDate: string, now: Date): string {
  return `${formatDay(isoDate, now)}, ${timeFormat.format(new Date(isoDate))}`;
}

/** Adds the time only to today's date. */
export function formatCompactDate(isoDate: string, now: Date): string {
  return getAgeDays(isoDate, now) === 0 ? formatDayAndTime(isoDate, now) : formatDay(isoDate, now);
}
