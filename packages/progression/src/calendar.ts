import { createRange } from '@card-table/engine';

/** A calendar day in some time zone, as `YYYY-MM-DD`. Such strings sort in date order. */
export type LocalDate = string;

/** From the start of `startDate` to the start of `endDate`, which is not part of it. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
/** Day number 0, 1970-01-01, was a Thursday. */
const FIRST_MONDAY_DAY_NUMBER = 4;
/** Every UTC offset and daylight-saving change is a multiple of this. */
const OFFSET_STEP_MS = 15 * 60_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function getUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function isLocalDate(text: string): boolean {
  const timeMs = Date.parse(text);
  return DATE_PATTERN.test(text) && !Number.isNaN(timeMs) && getUtcDate(timeMs) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Numbers the weeks, which start on Monday, consecutively. */
export function getWeekNumber(date: LocalDate): number {
  return Math.floor((getDayNumber(date) - FIRST_MONDAY_DAY_NUMBER) / DAYS_PER_WEEK);
}

export function getWeekStart(date: LocalDate): LocalDate {
  return getUtcDate((getWeekNumber(date) * DAYS_PER_WEEK + FIRST_MONDAY_DAY_NUMBER) * DAY_MS);
}

/** Lists the Mondays of the `weekCount` weeks that end with the week of `date`, oldest first. */
export function listWeekStarts(date: LocalDate, weekCount: number): LocalDate[] {
  const lastStartDate = getWeekStart(date);
  return createRange(weekCount).map((index) =>
    addDays(lastStartDate, (index + 1 - weekCount) * DAYS_PER_WEEK),
  );
}

// Constructing a formatter costs about a hundred times more than using one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Uses only options that Hermes implements on both platforms. Throws for an unknown `timeZone`. */
function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so this key bounds the cache by the number of zones.
  const key = timeZone.toLowerCase();
  const format =
    formatsByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatsByTimeZone.set(key, format);
  return format;
}

export function isTimeZone(text: string): boolean {
  try {
    getDateFormat(text);
    return true;
  } catch {
    return false;
  }
}

/** Returns the calendar day of `timeMs` in the IANA zone `timeZone`. */
export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return getDateFormat(timeZone)
    .format(timeMs)
    .replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

/**
 * Returns the first instant of `date` in `timeZone`. It is found by binary search, because a
 * daylight-saving change can skip midnight.
 */
export function getDayStartTime(date: LocalDate, timeZone: string): number {
  let lowIndex = (Date.parse(date) - DAY_MS) / OFFSET_STEP_MS;
  let highIndex = (Date.parse(date) + DAY_MS) / OFFSET_STEP_MS;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getLocalDate(middleIndex * OFFSET_STEP_MS, timeZone) < date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex * OFFSET_STEP_MS;
}
