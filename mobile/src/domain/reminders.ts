import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { getLocalDate, listDates } from './localDates';

// A repeating notification cannot skip a day, so each day gets its own. iOS holds 64 at most.
const SCHEDULED_DAY_COUNT = 30;

export interface ReminderSlot {
  /** The wall-clock date and time, as YYYY-MM-DD and HH:mm. */
  date: string;
  time: string;
  /** That moment in the time zone that the slot was made for. */
  instant: Date;
}

interface ReminderSettings {
  time: string;
  timeZone: string;
  isPractisedToday: boolean;
}

/** The coming reminders, without today's if it has passed or is not needed. */
export function listReminderSlots(
  { time, timeZone, isPractisedToday }: ReminderSettings,
  now: Date,
): ReminderSlot[] {
  return listDates(getLocalDate(now, timeZone), SCHEDULED_DAY_COUNT)
    .slice(isPractisedToday ? 1 : 0)
    .map((date) => ({ date, time, instant: fromZonedTime(`${date}T${time}`, timeZone) }))
    .filter(({ instant }) => instant > now);
}
