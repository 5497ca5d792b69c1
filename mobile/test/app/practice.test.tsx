import { focusManager } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { listAllPhrases } from '@/storage/phraseQueries';
import { getJourneyStats } from '@/storage/progress';
import { recordReview } from '@/storage/reviews';
import { lightColors } from '@/theme/tokens';
import { advanceTime, getStore, press, pressGuarded, renderApp, typeText } from '@test/renderApp';
import { playSession } from '@test/testStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const PHRASES = [
  { target: 'おやすみ', romanization: 'oyasumi', meaning: 'Goodnight' },
  { target: '大好き', romanization: 'daisuki', meaning: 'I love you' },
  { target: 'またね', romanization: 'mata ne', meaning: 'See you' },
  { target: 'ごめん', romanization: 'gomen', meaning: 'Sorry' },
];
const ONE_PHRASE = PHRASES.slice(0, 1);

async function openGame(name, options = {}) {
  const app = await renderApp({ url: '/practice', phrases: ONE_PHRASE, ...options });
  await press(new RegExp(`^${name}`));
  return app;
}

async function gradeCard(grade) {
  await pressGuarded('Show answer');
  await pressGuarded(new RegExp(`^${grade}`));
}

async function typeAnswer(text) {
  await typeText('Your answer', text);
  await press('Check');
}

async function enterGuess(word) {
  for (const tile of word) await press(new RegExp(`^${tile}( is|$)`));
  await press('Check');
}

async function readPhrase(journeyId) {
  const [phrase] = await listAllPhrases(getStore(), journeyId);
  return phrase;
}

function listSyncedSessions(server) {
  return server
    .listBodies('POST /sync')
    .flatMap(({ operations }) => operations)
    .filter(({ entity }) => entity === 'session')
    .map(({ fields }) => fields);
}

function findShownMeaning() {
  return PHRASES.find(({ target }) => screen.queryByText(target)).meaning;
}

async function stayInBackground(milliseconds) {
  await act(async () => focusManager.setFocused(false));
  await advanceTime(milliseconds);
  await act(async () => focusManager.setFocused(true));
}

async function reviewFirstPhrase({ store, journeyId }) {
  const [{ id }] = await listAllPhrases(store, journeyId);
  await store.write((transaction) => recordReview(transaction, id, 4));
}

describe('the Hub', () => {
  test('opens the Paywall from a locked tile', async () => {
    await openGame('Speed Round: Unlock with Premium', { phrases: PHRASES });

    expect(screen).toHavePathname('/paywall');
  });

  test('asks for a 5-letter word in a Latin-script journey that has none', async () => {
    const phrases = [{ target: 'bonjour', meaning: 'hello' }];

    await renderApp({ url: '/practice', journey: { targetLang: 'fr' }, phrases });

    const tile = await screen.findByRole('button', { name: 'Word Puzzle: Save a 5-letter word' });
    expect(tile).toBeDisabled();
  });
});

describe('a link to a game', () => {
  test('offers the plans if the game is locked', async () => {
    await renderApp({ url: '/play/speed', phrases: PHRASES });

    await press('See plans');

    expect(screen).toHavePathname('/paywall');
  });

  test('says so if there is no such game', async () => {
    await renderApp({ url: '/play/chess' });

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('Flashcards', () => {
  test('shows the next interval of a grade, and applies it when reviewing ahead', async () => {
    const { journeyId } = await openGame('Flashcards: All caught up', { seed: reviewFirstPhrase });

    await press('Review ahead');
    await gradeCard('Good: next review in 6 days');

    expect(await readPhrase(journeyId)).toMatchObject({ intervalDays: 6, reps: 2 });
  });

  test("undoes the last card's grade with its XP", async () => {
    const { journeyId } = await openGame('Flashcards');
    await gradeCard('Easy');

    await press('Undo');

    expect(await screen.findByText('Goodnight')).toBeOnTheScreen();
    expect(await readPhrase(journeyId)).toMatchObject({ ease: 2.5, intervalDays: 0, reps: 0 });
    expect((await getJourneyStats(getStore(), journeyId)).xp).toBe(0);
  });

  test('does not take the second tap on "Show answer" for a grade', async () => {
    const { journeyId } = await openGame('Flashcards');
    await pressGuarded('Show answer');

    await press(/^Good:/);

    expect(await readPhrase(journeyId)).toMatchObject({ reps: 0 });
  });
});

describe('Typing', () => {
  test('shows the exact spelling after a romanized answer', async () => {
    await openGame('Typing');

    await typeAnswer(' Oyasumi! ');

    expect(screen.getByText('Exact spelling')).toBeOnTheScreen();
    expect(screen.getByText('おやすみ')).toBeOnTheScreen();
  });

  test('shows a diff after a wrong answer', async () => {
    await openGame('Typing');

    await typeAnswer('おやずみ');

    expect(screen.getByText('ず')).toHaveStyle({ color: lightColors['danger-text'] });
    expect(screen.getByText('す')).toHaveStyle({ color: lightColors['primary-text'] });
  });

  test('counts "I don\'t know" as a lapse', async () => {
    const { journeyId } = await openGame('Typing');

    await press("I don't know");

    expect(await readPhrase(journeyId)).toMatchObject({ lapses: 1, intervalDays: 1 });
  });
});

describe('an answer', () => {
  test('is announced, felt and pronounced', async () => {
    const { services } = await openGame('Typing');
    notificationAsync.mockClear();

    await typeAnswer('wrong');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Not quite. おやすみ means Goodnight',
    );
    expect(notificationAsync.mock.calls).toEqual([['error']]);
    expect(services.speech.speak).toHaveBeenCalledWith('おやすみ', 'ja', 1);
  });

  test('counts once after two taps within one render', async () => {
    const { journeyId } = await openGame('Meaning Match', { phrases: PHRASES });
    await screen.findByText('What does this mean?');
    const choice = screen.getByRole('button', { name: findShownMeaning() });

    act(() => {
      fireEvent.press(choice);
      fireEvent.press(choice);
    });
    await advanceTime(10);

    expect((await getJourneyStats(getStore(), journeyId)).xp).toBe(10);
  });

  test('gets its feedback while the database is blocked', async () => {
    await openGame('Typing');
    await typeText('Your answer', 'oyasumi');
    let releaseDatabase;
    void getStore().write(() => new Promise((resolve) => (releaseDatabase = resolve)));

    await press('Check');
    const feedback = screen.queryByText('Correct! +10 XP');
    releaseDatabase();
    await advanceTime(10);

    expect(feedback).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test('that is left by the back button is stored as unfinished, after a confirmation', async () => {
    const { server } = await openGame('Flashcards', { phrases: PHRASES });
    await gradeCard('Good');

    act(() => router.back());
    expect(await screen.findByText('Leave already?')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Leave'));
    await advanceTime(2000);

    expect(listSyncedSessions(server)).toMatchObject([{ total: 1, xp: 10, isFinished: false }]);
  });

  test('counts only its time in the foreground', async () => {
    const { server } = await openGame('Typing');
    await advanceTime(20_000);
    await stayInBackground(300_000);

    await typeAnswer('oyasumi');
    await pressGuarded('Continue');
    await advanceTime(2000);

    expect(listSyncedSessions(server)).toMatchObject([{ activeSeconds: 20 }]);
  });

  test('of Daily Practice earns no second bonus on the same day', async () => {
    const seed = ({ store, journeyId }) => playSession(store, journeyId, { mode: 'daily' });
    await openGame('Daily Practice', { seed });

    await typeAnswer('oyasumi');
    await pressGuarded('Continue');

    expect(screen.getByLabelText('XP: +10')).toBeOnTheScreen();
  });

  test('can be told to the partner in a prefilled note', async () => {
    const link = { id: 'link', partnerName: 'Yuki' };
    await openGame('Typing', { handlers: { 'GET /link': () => ({ link }) } });
    await typeAnswer('oyasumi');
    await pressGuarded('Continue');

    await pressGuarded('Tell Yuki');

    expect(await screen.findByDisplayValue(/Japanese.*1 of 1/)).toBeOnTheScreen();
  });
});

describe('the Speed Round', () => {
  async function startRound(options = {}) {
    await openGame('Speed Round', { phrases: PHRASES, isPremium: true, ...options });
    await press('Start');
  }

  test('is paused in the background, until it is resumed', async () => {
    await startRound();
    await advanceTime(15_100);

    await stayInBackground(90_000);
    await advanceTime(5000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByText('45 seconds left')).toBeOnTheScreen();
  });

  test("is not shortened by a change of the device's time", async () => {
    await startRound();

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(1100);

    expect(screen.getByText('59 seconds left')).toBeOnTheScreen();
  });

  test('keeps the personal best after a worse round', async () => {
    const seed = ({ store, journeyId }) =>
      playSession(store, journeyId, { mode: 'speed', results: [true, true] });
    await startRound({ seed });
    await press(findShownMeaning());

    await advanceTime(60_100);

    expect(screen.getByText("Time's up!")).toBeOnTheScreen();
    expect(screen.getByText('Personal best: 2')).toBeOnTheScreen();
  });
});

describe('the Word Puzzle', () => {
  test('reveals the word after six wrong guesses, without rescheduling it', async () => {
    const { journeyId } = await openGame('Word Puzzle', { isPremium: true });

    for (let guessCount = 0; guessCount < 6; guessCount += 1) await enterGuess('みすやお');

    expect(screen.getByText('おやすみ')).toBeOnTheScreen();
    expect(await readPhrase(journeyId)).toMatchObject({ lapses: 0, intervalDays: 0 });
  });

  test('takes an accented word from the plain keys', async () => {
    const phrases = [{ target: '¡Adiós!', meaning: 'Goodbye' }];
    await openGame('Word Puzzle', { isPremium: true, journey: { targetLang: 'es' }, phrases });

    await enterGuess('adios');

    expect(screen.getByText('Correct! +10 XP')).toBeOnTheScreen();
  });

  test('deletes the last tile of a guess', async () => {
    await openGame('Word Puzzle', { isPremium: true });
    await press('お');
    await press('み');

    await press('Delete last letter');

    expect(screen.getByLabelText('Guess 1: お')).toBeOnTheScreen();
  });
});
