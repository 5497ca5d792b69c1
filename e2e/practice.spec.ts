import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  callApi,
  checkScreen,
  createAccount,
  createJourney,
  expect,
  getText,
  openTab,
  press,
  signIn,
  test,
  type TestAccount,
} from './support/fixtures';

const PHRASES = [
  {
    target: 'おやすみ',
    romanization: 'oyasumi',
    meaning: 'Goodnight',
    example: 'おやすみ、また明日。',
    exampleMeaning: 'Sleep well, see you tomorrow.',
  },
  { target: '大好き', romanization: 'daisuki', meaning: 'I love you' },
  { target: '気をつけてください', romanization: 'ki o tsukete kudasai', meaning: 'Take care' },
  { target: 'ごちそうさまでした', romanization: 'gochisōsama deshita', meaning: 'That was tasty' },
];

interface HubOptions {
  phrases?: Record<string, unknown>[];
  journey?: Record<string, unknown>;
  isPremium?: boolean;
}

async function openHub(page: Page, { phrases = PHRASES, journey, isPremium }: HubOptions = {}) {
  const account = await createAccount({ isPremium });
  await createJourney(account, journey, phrases);
  await signIn(page, account);
  await openTab(page, 'Practice');
  return account;
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Answers the question on screen, whatever its type, by picking or typing. */
async function answerCorrectly(page: Page): Promise<void> {
  const heading = page.getByRole('heading', { name: /^(What does|Say it|Type it)/ });
  const instruction = await heading.innerText();
  const screenText = await heading.locator('..').innerText();
  if (instruction.startsWith('What does')) {
    await press(page, PHRASES.find(({ target }) => screenText.includes(target))!.meaning);
    return;
  }
  const { target, romanization } = PHRASES.find(({ meaning }) => screenText.includes(meaning))!;
  if (instruction.startsWith('Say it')) {
    await press(page, target);
  } else {
    await page.getByLabel('Your answer').fill(romanization);
    await press(page, 'Check');
  }
}

async function enterGuess(page: Page, word: string): Promise<void> {
  const keyboard = page.getByRole('group', { name: 'Puzzle keyboard' });
  for (const tile of word) {
    await keyboard.getByRole('button', { name: new RegExp(`^${tile}`) }).click();
  }
  await press(page, 'Check');
}

function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

function syncAccount(account: TestAccount, operations: object[] = []) {
  return callApi('POST /sync', { deviceId: randomUUID(), cursor: 0, operations }, account);
}

function buildPastSession(journeyId: string, daysAgo: number) {
  const time = new Date(Date.now() - daysAgo * 24 * 60 * 60 * 1000).toISOString();
  return {
    operationId: randomUUID(),
    entity: 'session',
    entityId: randomUUID(),
    action: 'create',
    fields: {
      journeyId,
      mode: 'flashcards',
      startedAt: time,
      endedAt: time,
      localDate: time.slice(0, 10),
      activeSeconds: 60,
      correct: 1,
      total: 1,
      xp: 10,
      isFinished: true,
    },
  };
}

test('acceptance 6: with 3 phrases, Match and Speed are disabled with a reason', async ({
  page,
}) => {
  await openHub(page, { phrases: PHRASES.slice(0, 3) });

  await expect(getButton(page, 'Meaning Match: Save 1 more phrase')).toBeDisabled();
  await expect(getButton(page, 'Speed Round: Save 1 more phrase')).toBeDisabled();
  await expect(getButton(page, 'Flashcards: 3 due')).toBeEnabled();
  await checkScreen(page, 'hub-few-phrases');
});

test('acceptance 8: a session on the day after a 4-day streak makes it 5', async ({ page }) => {
  const account = await createAccount();
  const journeyId = await createJourney(account, {}, PHRASES.slice(0, 1));
  await syncAccount(
    account,
    [1, 2, 3, 4].map((daysAgo) => buildPastSession(journeyId, daysAgo)),
  );
  await signIn(page, account);
  await openTab(page, 'Practice');

  await press(page, /^Flashcards/);
  await checkScreen(page, 'flashcard-front');
  await press(page, 'Show answer');
  await expect(getText(page, 'Goodnight')).toBeVisible();
  await checkScreen(page, 'flashcard-back');
  await press(page, 'Good: next review in 1 day');
  await checkScreen(page, 'flashcards-end');
  await press(page, 'See results');

  await expect(getFigure(page, 'Streak: 5')).toBeVisible();
  await checkScreen(page, 'summary-perfect');
});

test('acceptance 11: flashcards and a phrase from airplane mode reach the server', async ({
  page,
}) => {
  // The other tests reduce motion, so this one also runs the flip and the confetti.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const account = await openHub(page, { phrases: PHRASES.slice(0, 1) });
  await page.context().setOffline(true);

  await press(page, /^Flashcards/);
  await press(page, 'Show answer');
  await press(page, /^Good/);
  await press(page, 'See results');
  await press(page, 'Back to Practice');
  await openTab(page, 'Log');
  await press(page, 'Add a phrase');
  await page.getByLabel('Phrase in Japanese').fill('またね');
  await page.getByLabel('Meaning', { exact: true }).fill('See you');
  await press(page, 'Save');
  await expect(getText(page, '2 phrases · 1 due')).toBeVisible();
  expect((await syncAccount(account)).changes.sessions).toEqual([]);
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await syncAccount(account)).changes)
    .toMatchObject({
      phrases: expect.arrayContaining([
        expect.objectContaining({ target: 'またね' }),
        expect.objectContaining({ target: 'おやすみ', reps: 1 }),
      ]),
      sessions: [{ mode: 'flashcards', correct: 1, total: 1, isFinished: true }],
    });
});

test('Meaning Match is played to its summary, and the Hub shows its accuracy', async ({ page }) => {
  await openHub(page);
  await expect(getButton(page, 'Speed Round: Unlock with Premium')).toBeVisible();
  await checkScreen(page, 'hub-free');
  await press(page, /^Meaning Match/);
  await expect(getText(page, 'Question 1 of 4')).toBeVisible();
  await checkScreen(page, 'match-question');

  for (let index = 0; index < PHRASES.length; index += 1) {
    await answerCorrectly(page);
    if (index === 1) await checkScreen(page, 'match-feedback');
    await press(page, 'Continue');
  }

  await expect(getFigure(page, 'XP: +40')).toBeVisible();
  await press(page, 'Back to Practice');
  await expect(getButton(page, 'Meaning Match: 100% accuracy')).toBeVisible();
});

test('Typing is played to a summary that lists the missed phrase', async ({ page }) => {
  const phrases = [
    { target: 'à bientôt', meaning: 'See you soon' },
    { target: 'tu me manques', meaning: 'I miss you' },
  ];
  await openHub(page, { journey: { targetLang: 'fr' }, phrases });
  await press(page, /^Typing/);

  for (const number of [1, 2]) {
    await expect(getText(page, 'Type it in French')).toBeVisible();
    const isAnswerRight = await getText(page, 'See you soon').isVisible();
    await page.getByLabel('Your answer').fill(isAnswerRight ? 'a bientot' : 'te me manque');
    if (number === 1) await checkScreen(page, 'typing-question');
    await press(page, 'Check');
    await checkScreen(page, isAnswerRight ? 'typing-correct' : 'typing-wrong');
    await press(page, 'Continue');
  }

  await expect(getFigure(page, 'Accuracy: 50%')).toBeVisible();
  await expect(getText(page, 'tu me manques')).toBeVisible();
  await checkScreen(page, 'summary-missed');
});

test('Daily Practice is played to its summary and earns the bonus', async ({ page }) => {
  await openHub(page);
  await press(page, 'Daily Practice: 4 phrases · +20 XP');

  for (let index = 0; index < PHRASES.length; index += 1) {
    await answerCorrectly(page);
    await press(page, 'Continue');
  }

  await expect(getFigure(page, 'XP: +60')).toBeVisible();
  await checkScreen(page, 'summary-daily');
  await press(page, 'Back to Practice');
  await expect(getButton(page, 'Daily Practice: Done for today')).toBeVisible();
});

test('a Speed Round ends after 60 seconds with a personal best', async ({ page }) => {
  await page.clock.install();
  await openHub(page, { isPremium: true });
  await press(page, /^Speed Round/);
  await expect(getText(page, '60 seconds')).toBeVisible();
  await checkScreen(page, 'speed-intro');
  await press(page, 'Start');
  const shownTarget = await page.getByRole('heading').innerText();
  await press(page, PHRASES.find(({ target }) => target === shownTarget)!.meaning);
  await checkScreen(page, 'speed-question');

  await page.clock.fastForward(60_000);

  await expect(getText(page, 'New personal best!')).toBeVisible();
  await checkScreen(page, 'summary-speed');
  await press(page, 'Back to Practice');
  await expect(getButton(page, 'Speed Round: Best: 1 in 60 s')).toBeVisible();
  await checkScreen(page, 'hub-premium');
});

test('a Speed Round loses no time in the background', async ({ page }) => {
  await page.clock.install();
  await openHub(page, { isPremium: true });
  await press(page, /^Speed Round/);
  await press(page, 'Start');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward(120_000);
  await setVisibility(page, 'visible');

  await expect(getText(page, 'Paused')).toBeVisible();
  await checkScreen(page, 'speed-paused');
  await press(page, 'Resume');
  await expect(page.getByRole('timer')).toHaveText(/^[3-6]\d seconds left$/);
});

test('a Japanese Word Puzzle is solved on its own keyboard', async ({ page }) => {
  await openHub(page, { isPremium: true });
  await press(page, /^Word Puzzle/);

  await enterGuess(page, 'おすきた');
  await expect(getButton(page, 'す is in another spot')).toBeVisible();
  await checkScreen(page, 'puzzle-japanese');
  await enterGuess(page, 'おやすみ');
  await expect(getText(page, 'Correct! +10 XP')).toBeVisible();
  await checkScreen(page, 'puzzle-solved');
  await press(page, 'Continue');

  await expect(getFigure(page, 'Accuracy: 100%')).toBeVisible();
});

test('leaving a game asks first, and staying keeps its state', async ({ page }) => {
  const phrases = [{ target: 'besos', meaning: 'kisses' }];
  await openHub(page, { isPremium: true, journey: { targetLang: 'es' }, phrases });
  await press(page, /^Word Puzzle/);
  await enterGuess(page, 'soles');

  await press(page, 'Leave');
  await expect(getText(page, 'Leave already?')).toBeVisible();
  await checkScreen(page, 'game-leave');
  await press(page, 'Keep going');

  await expect(getButton(page, 'l is not in the word')).toBeVisible();
  await checkScreen(page, 'puzzle-latin');
});

test('with an empty Log, the Hub and a link to a game both say what to do', async ({ page }) => {
  await openHub(page, { phrases: [] });
  await expect(getButton(page, 'Ask the coach')).toBeVisible();
  await checkScreen(page, 'hub-empty');

  await page.goto('/play/match');

  await expect(getText(page, 'Save 4 more phrases')).toBeVisible();
  await checkScreen(page, 'game-too-few');
});
