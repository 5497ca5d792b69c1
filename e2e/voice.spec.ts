import type { Page, WebSocketRoute } from '@playwright/test';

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
  type AccountOptions,
  type TestAccount,
} from './support/fixtures';

const OPENING_ROMANIZATION = /^Mō sugu/;

async function signInWithJourney(page: Page, options: AccountOptions, journeyFields = {}) {
  const account = await createAccount(options);
  await createJourney(account, journeyFields);
  await signIn(page, account);
  return account;
}

async function openVoice(page: Page): Promise<void> {
  await openTab(page, 'Practice');
  await press(page, /^Voice Conversation/);
}

async function startDinner(page: Page): Promise<void> {
  await press(page, /^Dinner with the parents/);
  await expect(getText(page, 'Your turn')).toBeVisible();
}

/** Holds the talk button until the recording has a beep of Chromium's fake microphone in it. */
async function holdTalkButton(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Hold to talk', disabled: false }).hover();
  await page.mouse.down();
  await expect(getText(page, /^0:(0[2-9]|[12]\d)$/)).toBeVisible();
}

async function speakTurn(page: Page, expectedLineCount: number): Promise<void> {
  await holdTalkButton(page);
  await page.mouse.up();
  await expect(getText(page, "Yuki's mother")).toHaveCount(expectedLineCount);
}

async function listSessions(account: TestAccount) {
  const body = { deviceId: crypto.randomUUID(), cursor: 0, operations: [] };
  return (await callApi('POST /sync', body, account)).changes.sessions;
}

test('a learner holds a two-turn conversation, which is recorded as a session', async ({
  page,
}) => {
  const account = await signInWithJourney(page, { isPremium: true });
  await openVoice(page);
  await expect(getText(page, 'Choose a scene')).toBeVisible();
  await checkScreen(page, 'voice-picker');

  await startDinner(page);
  await expect(getText(page, OPENING_ROMANIZATION)).toBeVisible();
  await press(page, 'Show translation');
  await press(page, 'Hint');
  await expect(getText(page, 'You could say')).toBeVisible();
  await checkScreen(page, 'voice-hint');

  await speakTurn(page, 2);
  await expect(getText(page, 'Well said')).toBeVisible();
  await speakTurn(page, 3);
  await expect(getText(page, 'Try it like this')).toBeVisible();
  await checkScreen(page, 'voice-correction');
  expect((await getUtterances(page)).map(({ lang }) => lang)).toEqual(Array(3).fill('ja-JP'));

  await press(page, 'Finish');
  await expect(getText(page, 'Lovely chat!')).toBeVisible();
  await checkScreen(page, 'voice-summary');
  await expect
    .poll(() => listSessions(account))
    .toMatchObject([{ mode: 'voice', correct: 1, total: 2, xp: 10, isFinished: true }]);
});

test('sliding up from the talk button discards the recording', async ({ page }) => {
  const account = await signInWithJourney(page, { isPremium: true });
  await openVoice(page);
  await startDinner(page);

  await holdTalkButton(page);
  await checkScreen(page, 'voice-listening');
  await page.mouse.move(195, 300, { steps: 4 });
  await expect(getText(page, 'Release to cancel')).toBeVisible();
  await checkScreen(page, 'voice-cancelling');
  await page.mouse.up();

  await expect(getText(page, 'Your turn')).toBeVisible();
  const status = await callApi('GET /voice/status?targetLang=ja', undefined, account);
  expect(status.remainingSeconds).toBe(1800);
});

test('a dropped conversation keeps its transcript and resumes', async ({ page }) => {
  let socket: WebSocketRoute | undefined;
  let isHoldingRecordings = true;
  await page.routeWebSocket(/\/voice\?/, (route) => {
    socket = route;
    const server = route.connectToServer();
    route.onMessage((message) => {
      if (typeof message === 'string' || !isHoldingRecordings) server.send(message);
    });
  });
  await signInWithJourney(page, { isPremium: true });
  await openVoice(page);
  await startDinner(page);
  await holdTalkButton(page);
  await page.mouse.up();
  await expect(getText(page, 'Thinking…')).toBeVisible();
  await checkScreen(page, 'voice-thinking');

  await socket?.close({ code: 4000 });
  await expect(getText(page, 'Connection lost')).toBeVisible();
  await expect(getText(page, OPENING_ROMANIZATION)).toBeVisible();
  await checkScreen(page, 'voice-dropped');
  isHoldingRecordings = false;
  await press(page, 'Reconnect');
  await expect(page.getByRole('button', { name: 'Send again' })).toBeVisible();
  await checkScreen(page, 'voice-unsent');
  await press(page, 'Send again');

  await expect(getText(page, 'Well said')).toBeVisible();
});

test("the day's last second of speech is answered, and ends the talking", async ({ page }) => {
  await signInWithJourney(page, { isPremium: true, voiceSecondsUsed: 1799 });
  await openVoice(page);
  await startDinner(page);

  await speakTurn(page, 2);

  await expect(getText(page, 'No minutes left today')).toBeVisible();
  await checkScreen(page, 'voice-minutes-used');
});

test("acceptance 10: a partner's premium opens Voice Conversation until they unlink", async ({
  page,
}) => {
  const subscriber = await createAccount({ displayName: 'Yuki', isPremium: true });
  const partner = await signInWithJourney(page, {});
  const { invite } = await callApi('POST /link/invite', undefined, subscriber);
  await callApi('POST /link/join', { code: invite.code }, partner);

  await openTab(page, 'Practice');
  await press(page, 'Voice Conversation: 30 min left today');
  await startDinner(page);
  await callApi('DELETE /link', undefined, subscriber);

  await expect(getText(page, 'Part of Premium')).toBeVisible();
  await checkScreen(page, 'voice-premium-ended');
  await press(page, 'Back');
  await expect(getText(page, 'Part of Premium')).toBeVisible();
  await expect(getText(page, 'Choose a scene')).toBeHidden();
  await checkScreen(page, 'voice-locked');
  await press(page, 'Back to Practice');
  await press(page, /^Voice Conversation/);
  await expect(page).toHaveURL(/\/paywall/);
});

test('acceptance 12: a denied microphone shows the settings notice', async ({ page }) => {
  await signInWithJourney(page, { isPremium: true });
  // Every permission that is not listed is denied.
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);

  await openVoice(page);

  await expect(getText(page, 'Microphone is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await checkScreen(page, 'voice-permission-denied');
});

test('a device without a microphone is told so', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
  });
  await signInWithJourney(page, { isPremium: true });

  await openVoice(page);

  await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible();
  await checkScreen(page, 'voice-no-microphone');
});

test('a server without voice services offers the lessons', async ({ page }) => {
  // The dev server always has its scripted voice services.
  await page.route('**/voice/status?*', async (route) => {
    const status = await (await route.fetch()).json();
    await route.fulfill({ json: { ...status, isConfigured: false } });
  });
  await signInWithJourney(page, { isPremium: true });

  await openVoice(page);

  await expect(getText(page, /^Voice conversations aren't switched on/)).toBeVisible();
  await checkScreen(page, 'voice-not-configured');
});

test('a language that cannot be transcribed is named', async ({ page }) => {
  await signInWithJourney(page, { isPremium: true }, { targetLang: 'am' });

  await openVoice(page);

  await expect(getText(page, /^We can't understand spoken Amharic yet/)).toBeVisible();
  await checkScreen(page, 'voice-language-unsupported');
});

test('a recording without words asks for another', async ({ page }) => {
  // Chromium's fake microphone always beeps, so the server's answer to silence is stubbed.
  await page.routeWebSocket(/\/voice\?/, (route) => {
    const server = route.connectToServer();
    route.onMessage((message) => {
      if (typeof message === 'string') server.send(message);
      else route.send(JSON.stringify({ type: 'turn_failed', code: 'voice_no_speech' }));
    });
  });
  await signInWithJourney(page, { isPremium: true });
  await openVoice(page);
  await startDinner(page);

  await holdTalkButton(page);
  await page.mouse.up();

  await expect(getText(page, /^We didn't hear any words/)).toBeVisible();
  await checkScreen(page, 'voice-silence');
});
