import { listReminderSlots } from './reminders';

const SETTINGS = { time: '19:00', timeZone: 'Europe/Berlin', isPractisedToday: false };
const MORNING = new Date('2027-03-27T08:00:00Z');

function listInstants(settings, now) {
  return listReminderSlots({ ...SETTINGS, ...settings }, now).map(({ instant }) =>
    instant.toISOString(),
  );
}

test('a reminder keeps its wall-clock time when daylight saving starts', () => {
  expect(listInstants({}, MORNING).slice(0, 2)).toEqual([
    '2027-03-27T18:00:00.000Z',
    '2027-03-28T17:00:00.000Z',
  ]);
});

test('a reminder keeps its wall-clock time in another time zone', () => {
  expect(listInstants({ timeZone: 'Asia/Tokyo' }, MORNING)[0]).toBe('2027-03-27T10:00:00.000Z');
});

test('a day that was already practised has no reminder', () => {
  const [first] = listReminderSlots({ ...SETTINGS, isPractisedToday: true }, MORNING);

  expect(first.date).toBe('2027-03-28');
});

test('a time that has passed today starts tomorrow', () => {
  const [first] = listReminderSlots({ ...SETTINGS, time: '07:30' }, MORNING);

  expect(first.date).toBe('2027-03-28');
});

test('a time that daylight saving skips still reminds on that day', () => {
  const [first] = listInstants({ time: '02:30' }, MORNING);

  expect(first.slice(0, 10)).toBe('2027-03-28');
});
