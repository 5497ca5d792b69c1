import { formatISO } from 'date-fns/formatISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** The calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return formatISO(toZonedTime(instant, timeZone), { representation: 'date' });
}

/** Calendar arithmetic in UTC, where no day is shortened by daylight saving. */
export function addDaysToDate(localDate: string, dayCount: number): string {
  const timestamp = Date.parse(localDate) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

/** The first instant of the day after `localDate` in `timeZone`. */
export function getEndOfDate(localDate: string, timeZone: string): Date {
  const midnight = fromZonedTime(`${addDaysToDate(localDate, 1)}T00:00:00`, timeZone);
  // Where daylight saving skips midnight (Santiago, Cairo), that time resolves an hour early.
  const isSkipped = getLocalDate(midnight, timeZone) === localDate;
  return isSkipped ? new Date(midnight.getTime() + MILLISECONDS_PER_DAY / 24) : midnight;
}
