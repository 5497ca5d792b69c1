import { addDaysToDate, listDates } from '@/domain/localDates';

export const DAYS_PER_WEEK = 7;

/** The first date of the month that lies `monthOffset` months from the month of `localDate`. */
export function getMonthStart(localDate: string, monthOffset: number): string {
  const date = new Date(localDate);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, 10);
}

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday, 1 for Monday and so on. */
export function listCalendarWeeks(monthStart: string, firstWeekday: number): string[][] {
  const weekday = new Date(monthStart).getUTCDay();
  const leadingDayCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks = [];
  let weekStart = addDaysToDate(monthStart, -leadingDayCount);
  while (weekStart < nextMonthStart) {
    weeks.push(listDates(weekStart, DAYS_PER_WEEK));
    weekStart = addDaysToDate(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
