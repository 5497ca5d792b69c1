import { screen } from 'expo-router/testing-library';

import { advanceTime, press, renderApp } from '@test/renderApp';
import { playSession } from '@test/testStore';

const PHRASE = { target: 'おやすみ', meaning: 'goodnight' };
const MINUTE_MS = 60_000;

const findButton = (name) => screen.findByRole('button', { name });

/** Opens the app at `now`, after one finished daily practice at each of `practiceTimes`. */
async function renderWithHistory({ practiceTimes, now, url = '/' }) {
  await renderApp({
    url,
    phrases: [PHRASE],
    seed: async ({ store, journeyId }) => {
      for (const time of practiceTimes) {
        jest.setSystemTime(new Date(time));
        await playSession(store, journeyId, { mode: 'daily', results: [true, true, true, false] });
      }
      jest.setSystemTime(new Date(now));
    },
  });
}

describe('Home', () => {
  const EVENING = { practiceTimes: ['2040-05-10T20:00Z'], now: '2040-05-10T23:59Z' };

  test('acceptance 3: deleting the only phrase empties the Log and the count on Home', async () => {
    await renderApp({ phrases: [PHRASE] });
    await screen.findByText('1 phrase due');

    await press('Log', 'tab');
    await press(/^おやすみ/);
    await press(/^Delete/);
    await press('Delete');

    expect(await screen.findByText('No phrases yet. Ask the coach or add one.')).toBeOnTheScreen();
    await press('Home', 'tab');
    expect(await screen.findByText('0 phrases due')).toBeOnTheScreen();
  });

  test('a finished daily practice shows as done', async () => {
    await renderWithHistory(EVENING);

    expect(await screen.findByText('Daily practice is done for today!')).toBeOnTheScreen();
  });

  test('the daily practice and the minutes roll over at midnight while Home is open', async () => {
    await renderWithHistory(EVENING);
    await findButton('1 of 10 minutes today');

    await advanceTime(MINUTE_MS);

    expect(await findButton('Daily practice · +20 XP')).toBeOnTheScreen();
    expect(await findButton('0 of 10 minutes today')).toBeOnTheScreen();
  });

  test('the streak ends at the midnight after a missed day', async () => {
    await renderWithHistory({ practiceTimes: ['2040-05-09T20:00Z'], now: '2040-05-10T23:59Z' });
    await findButton('1-day streak');

    await advanceTime(MINUTE_MS);

    expect(await findButton('0-day streak')).toBeOnTheScreen();
  });

  test('the calendar marks a practised day of the previous month', async () => {
    await renderWithHistory({ practiceTimes: ['2040-04-30T20:00Z'], now: '2040-05-01T09:00Z' });

    await press('1-day streak');
    await press('Previous month');

    expect(await screen.findByLabelText('April 30, 2040: practised')).toBeOnTheScreen();
  });

  test('Home offers a journey when every one is archived', async () => {
    await renderApp({ journey: { status: 'archived' } });

    await press('Start a journey');

    expect(screen).toHavePathname('/journeys/new');
  });
});

describe('Progress', () => {
  const HISTORY = {
    practiceTimes: ['2040-04-20T09:00Z', '2040-05-09T09:00Z'],
    now: '2040-05-10T09:00Z',
    url: '/progress',
  };

  test("a day's bar includes the daily bonus", async () => {
    await renderWithHistory(HISTORY);

    expect(await screen.findByLabelText('May 9, 2040: 50 XP')).toBeOnTheScreen();
  });

  test('the month adds the days before this week', async () => {
    await renderWithHistory(HISTORY);
    await screen.findByText('50 in total');

    await press('Month', 'radio');

    expect(await screen.findByText('100 in total')).toBeOnTheScreen();
  });

  test('accuracy is the share of correct answers in a game', async () => {
    await renderWithHistory(HISTORY);

    expect(await screen.findByText('75%')).toBeOnTheScreen();
  });
});
