import moment, { type Moment } from 'moment';

/** A point in time: a Date, epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = Date | number | string;

const PAKISTAN_UTC_OFFSET_MINUTES = 5 * 60;
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function toPakistanTime(instant: Instant): Moment {
  return moment.utc(instant).utcOffset(PAKISTAN_UTC_OFFSET_MINUTES);
}

/** Parses a `YYYY-MM-DD` string as midnight in Pakistan, whatever the phone's time zone. */
export function parseCalendarDate(date: string): Moment {
  return moment.utc(date, CALENDAR_DATE_FORMAT, true).utcOffset(PAKISTAN_UTC_OFFSET_MINUTES, true);
}

/** Returns the Pakistan calendar date at `now` as `YYYY-MM-DD`. */
export function getToday(now: Instant = Date.now()): string {
  return toPakistanTime(now).format(CALENDAR_DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return parseCalendarDate(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Returns 0 on the deadline day and a negative number after it. */
export function getDaysUntil(deadline: string, today: string = getToday()): number {
  return parseCalendarDate(deadline).diff(parseCalendarDate(today), 'days');
}

/** An opportunity is open through the whole of its deadline day in Pakistan. */
export function isOpen(deadline: string, today: string = getToday()): boolean {
  return deadline >= today;
}

/** Returns the instant at which Pakistan's clock shows `hour` o'clock on `date`. */
export function getPakistanInstant(date: string, hour: number): Date {
  return parseCalendarDate(date).add(hour, 'hours').toDate();
}

export function getMillisecondsUntilTomorrow(now: number = Date.now()): number {
  return getPakistanInstant(addDays(getToday(now), 1), 0).getTime() - now;
}
