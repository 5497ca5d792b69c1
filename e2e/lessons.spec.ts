import type { Page, Route } from '@playwright/test';

import type { Lesson } from '../mobile/src/api/generated';
import { getUtterances } from './support/browserStubs';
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
} from './support/fixtures';

/** Signs in to a new journey, and returns the server's `love` lesson for it. */
async function startJourney(page: Page, journeyFields: Record<string, unknown> = {}) {
  const account = await createAccount();
  const journeyId = await createJourney(account, journeyFields);
  const lesson: Lesson = await callApi(
    `GET /journeys/${journeyId}/lessons/love`,
    undefined,
    account,
  );
  await signIn(page, account);
  return { account, lesson };
}

async function startLesson(page: Page) {
  await press(page, /^Saying I love you/);
  await press(page, 'Start lesson');
}

async function studyPhrases(page: Page, phrases: Lesson['phrases']) {
  for (const { target, meaning } of phrases) {
    await expect(getText(page, target).first()).toBeVisible();
    await expect(getText(page, meaning).first()).toBeVisible();
    await press(page, 'Next');
  }
}

async function confirmCorrectAnswer(page: Page) {
  await expect(page.getByRole('heading', { name: 'Correct!' })).toBeVisible();
  await press(page, 'Continue');
}

async function pickReplies(page: Page, { dialogue, phrases }: Lesson) {
  for (const line of dialogue) {
    await expect(getText(page, line.target)).toBeVisible();
    await press(page, phrases.find(({ id }) => id === line.replyPhraseId)!.target);
    await confirmCorrectAnswer(page);
  }
}

/** The questions are shuffled. They ask for a meaning and for a target in turn. */
async function answerCheck(page: Page, { phrases }: Lesson) {
  for (const index of phrases.keys()) {
    await expect(getText(page, `Question ${index + 1} of ${phrases.length}`)).toBeVisible();
    const [givenField, askedField] =
      index % 2 === 0 ? (['target', 'meaning'] as const) : (['meaning', 'target'] as const);
    const counts = await Promise.all(
      phrases.map((phrase) => getText(page, phrase[givenField]).count()),
    );
    await press(page, phrases[counts.findIndex((count) => count > 0)]![askedField]);
    await confirmCorrectAnswer(page);
  }
  await expect(getText(page, 'Lesson complete!')).toBeVisible();
}

async function completeLesson(page: Page, lesson: Lesson) {
  await studyPhrases(page, lesson.phrases);
  await pickReplies(page, lesson);
  await press(page, 'Start the quick check');
  await answerCheck(page, lesson);
}

test('a Japanese lesson is completed and its phrases are saved to the Log', async ({ page }) => {
  const { lesson } = await startJourney(page);
  await press(page, /^Saying I love you/);
  await expect(getText(page, lesson.etiquette)).toBeVisible();
  await checkScreen(page, 'lesson-overview');
  await press(page, 'Start lesson');
  await checkScreen(page, 'lesson-phrase');
  await studyPhrases(page, lesson.phrases);
  await checkScreen(page, 'lesson-dialogue');
  await pickReplies(page, lesson);
  await checkScreen(page, 'lesson-transcript');
  await press(page, 'Start the quick check');
  await checkScreen(page, 'lesson-check');
  await answerCheck(page, lesson);
  await checkScreen(page, 'lesson-summary');

  await press(page, 'Save all to Log');
  await press(page, 'All in your Log');

  await expect(getText(page, '8 phrases · 8 due')).toBeVisible();
  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'See all' }).last().click();
  await expect(getText(page, '1 of 12 lessons completed')).toBeVisible();
  await checkScreen(page, 'lesson-list');
});

test("an Arabic lesson is completed in the forms for the partner's gender", async ({ page }) => {
  const { lesson } = await startJourney(page, { targetLang: 'ar', partnerGender: 'female' });
  await startLesson(page);
  await expect(getText(page, 'أحبكِ').first()).toHaveCSS('direction', 'rtl');
  await expect(getText(page, 'Said to a man')).toBeVisible();
  await checkScreen(page, 'lesson-phrase-variants');

  await completeLesson(page, lesson);

  expect((await getUtterances(page))[0]).toMatchObject({ text: 'أحبكِ' });
});

test('a French lesson is completed with Spanish as the base language', async ({ page }) => {
  const { lesson } = await startJourney(page, { targetLang: 'fr', baseLang: 'es' });
  await startLesson(page);
  await expect(getText(page, 'Te quiero')).toBeVisible();

  await completeLesson(page, lesson);
});

test('a lesson resumes on a second device', async ({ page, openDevice }) => {
  const { account, lesson } = await startJourney(page);
  await startLesson(page);
  await studyPhrases(page, lesson.phrases.slice(0, 3));
  await press(page, 'Leave');
  await expect
    .poll(async () => {
      const body = { deviceId: account.user.id, cursor: 0, operations: [] };
      return (await callApi('POST /sync', body, account)).changes.lessonProgress.length;
    })
    .toBe(3);

  const secondPage = await openDevice();
  await signIn(secondPage, await createAccount({ email: account.user.email }));
  await press(secondPage, 'Saying I love you, 3 of 8 phrases');
  await press(secondPage, 'Continue lesson');

  await expect(getText(secondPage, 'Phrase 4 of 8')).toBeVisible();
});

test('Amharic offers the picture dictionary and says that the device has no voice', async ({
  page,
}) => {
  const account = await createAccount();
  await createJourney(account, { targetLang: 'am' });
  await signIn(page, account);
  await expect(getText(page, 'No guided lessons in Amharic yet')).toBeVisible();
  await checkScreen(page, 'lessons-unavailable');
  await press(page, /^Picture dictionary/);
  await expect(getText(page, 'Fruit')).toBeVisible();
  await checkScreen(page, 'dictionary');
  await press(page, /^Fruit/);
  await press(page, 'Save ሙዝ to Log');
  await expect(page.getByRole('button', { name: 'ሙዝ is in your Log' })).toBeVisible();
  await checkScreen(page, 'dictionary-set');

  await press(page, 'Play ሙዝ');

  await expect(getText(page, /^This phone has no voice for Amharic/)).toBeVisible();
  expect(await getUtterances(page)).toEqual([]);
});

test('an own situation keeps its text when the model fails', async ({ page }) => {
  // The test server has no model, so the two answers that depend on one are stubbed.
  await page.route('**/coach/status', async (route) => {
    const status = await (await route.fetch()).json();
    await route.fulfill({ json: { ...status, isModelConfigured: true } });
  });
  await startJourney(page);
  await page.goto('/lessons/new');
  await expect(getText(page, /You have 10 left today/)).toBeVisible();
  await checkScreen(page, 'lesson-new');
  await press(page, /grandmother on Sunday/);
  const heldRoute = new Promise<Route>((resolve) => {
    void page.route('**/journeys/*/lessons', resolve, { times: 1 });
  });
  await press(page, 'Write my lesson');
  await expect(getText(page, 'Writing your lesson…')).toBeVisible();
  await checkScreen(page, 'lesson-writing', { isLoading: true });

  await (await heldRoute).fulfill({ status: 503, json: { code: 'model_unavailable' } });

  await expect(getText(page, "Your lesson wasn't written")).toBeVisible();
  await expect(page.getByLabel('The situation')).toHaveValue(/grandmother on Sunday/);
  await checkScreen(page, 'lesson-new-failed');
});
