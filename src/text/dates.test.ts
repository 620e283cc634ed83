import { runInThisContext } from 'node:vm';

import { createDateFormatter } from './dates';

// Jest gives a test a copy of `process.env`, and only the original sets Node's time zone.
const environment = runInThisContext('process.env');
const machineTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  environment.TZ = machineTimeZone;
});

function createFormatter({
  now = '2027-01-08T20:00:00Z',
  locale = 'en-GB',
  timeZone = 'UTC',
} = {}) {
  environment.TZ = timeZone;
  return createDateFormatter(new Date(now), locale);
}

describe('formatDay', () => {
  it.each([
    ['2027-01-08T00:00:00Z', 'Today'],
    ['2027-01-07T23:59:59Z', 'Yesterday'],
    ['2027-01-07T00:00:00Z', 'Yesterday'],
    ['2027-01-06T23:59:59Z', '6 Jan'],
    ['2026-12-24T12:00:00Z', '24 Dec'],
    ['2026-01-08T12:00:00Z', '8 Jan 2026'],
    ['2027-03-01T12:00:00Z', '1 Mar 2027'],
  ])('formats %s as %s on 8 January 2027', (isoDate, expected) => {
    expect(createFormatter().formatDay(isoDate)).toBe(expected);
  });

  it.each([
    ['23', '2027-03-14T00:10:00-05:00', '2027-03-15T00:05:00-04:00'],
    ['25', '2027-11-07T00:10:00-04:00', '2027-11-08T23:50:00-05:00'],
  ])('says Yesterday after a day of %s hours', (_hours, isoDate, now) => {
    const formatter = createFormatter({ now, timeZone: 'America/New_York' });
    expect(formatter.formatDay(isoDate)).toBe('Yesterday');
  });
});

describe('formatDayAndTime', () => {
  it.each([
    ['en-US', /^Jan 4, 5:42\sPM$/],
    ['en-GB', /^4 Jan, 17:42$/],
    ['de-DE', /^4\. Jan\., 17:42$/],
    ['ja-JP', /^1月4日, 17:42$/],
  ])('follows the locale %s', (locale, expected) => {
    expect(createFormatter({ locale }).formatDayAndTime('2027-01-04T17:42:05Z')).toMatch(expected);
  });

  it.each([
    ['UTC', 'Today, 18:15'],
    ['America/Los_Angeles', 'Today, 10:15'],
    ['Asia/Kolkata', 'Yesterday, 23:45'],
  ])('follows the time zone %s', (timeZone, expected) => {
    expect(createFormatter({ timeZone }).formatDayAndTime('2027-01-08T18:15:00Z')).toBe(expected);
  });
});

describe('formatCompactDate', () => {
  it.each([
    ['2027-01-08T17:42:05Z', 'Today, 17:42'],
    ['2027-01-07T17:42:05Z', 'Yesterday'],
  ])('formats %s as %s', (isoDate, expected) => {
    expect(createFormatter().formatCompactDate(isoDate)).toBe(expected);
  });
});
