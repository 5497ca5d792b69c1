import { addDaysToDate } from './localDates';

// A streak is alive if it includes today or yesterday. After a flight west its last date can also
// be ahead of today, by up to two dates, since time zones span 26 hours.
const LIVE_DAY_OFFSETS = [0, -1, 1, 2];

/** `practiceDates` and `today` are YYYY-MM-DD dates; order and duplicates do not matter. */
export function getStreakLength(practiceDates: string[], today: string): number {
  const dates = new Set(practiceDates);
  const liveDate = LIVE_DAY_OFFSETS.map((offset) => addDaysToDate(today, offset)).find((date) =>
    dates.has(date),
  );
  if (liveDate === undefined) return 0;
  return countAdjacentDates(dates, liveDate, -1) + 1 + countAdjacentDates(dates, liveDate, 1);
}

function countAdjacentDates(dates: Set<string>, startDate: string, step: 1 | -1): number {
  let dateCount = 0;
  while (dates.has(addDaysToDate(startDate, (dateCount + 1) * step))) dateCount += 1;
  return dateCount;
}
