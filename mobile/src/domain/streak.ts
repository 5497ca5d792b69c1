import { MILLISECONDS_PER_DAY } from './localDates';

// A streak is alive if it includes today or yesterday. After a flight west its last date can also
// be ahead of today, by up to two dates, since time zones span 26 hours.
const LIVE_DAY_OFFSETS = [0, -1, 1, 2];

/** `practiceDates` and `today` are YYYY-MM-DD dates; order and duplicates do not matter. */
export function getStreakLength(practiceDates: string[], today: string): number {
  const days = new Set(practiceDates.map(getDayNumber));
  const liveDays = LIVE_DAY_OFFSETS.map((offset) => getDayNumber(today) + offset);
  const liveDay = liveDays.find((day) => days.has(day));
  if (liveDay === undefined) return 0;

  let firstDay = liveDay;
  while (days.has(firstDay - 1)) firstDay -= 1;
  let lastDay = liveDay;
  while (days.has(lastDay + 1)) lastDay += 1;
  return lastDay - firstDay + 1;
}

function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / MILLISECONDS_PER_DAY;
}
