import type { Page } from '@playwright/test';

import { openPartnerTab, typePhrase } from './support/couples';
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
  signInWithTestLogin,
  test,
  type TestAccount,
} from './support/fixtures';
import { enterName, startJourney } from './support/onboarding';

// Each test follows one kind of user across features. The other specs test the features singly.
const JOURNEY_TAG = { tag: '@journey' };

async function signUp(page: Page, name: string): Promise<void> {
  await page.goto('/');
  await signInWithTestLogin(page, 'New account');
  await enterName(page, name);
}

async function linkAccounts(inviter: TestAccount, invitee: TestAccount): Promise<void> {
  const { invite } = await callApi('POST /link/invite', undefined, inviter);
  await callApi('POST /link/join', { code: invite.code }, invitee);
}

async function reviewFlashcards(page: Page, cardCount: number): Promise<void> {
  await openTab(page, 'Practice');
  await press(page, /^Flashcards/);
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
    await press(page, 'Show answer');
    await press(page, /^Good/);
  }
  await press(page, 'See results');
  await press(page, 'Back to Practice');
}

async function editMeaning(page: Page, target: string, meaning: string): Promise<void> {
  await openTab(page, 'Log');
  await press(page, new RegExp(`^${target}`));
  await press(page, 'Edit phrase');
  await page.getByLabel('Meaning', { exact: true }).fill(meaning);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit phrase' })).toBeVisible();
  await press(page, 'Back');
}

/** Anki's "Notes in Plain Text" export, with its markup and sound references. */
function buildAnkiFile(cardCount: number): Buffer {
  const notes = Array.from(
    { length: cardCount },
    (_, index) => `<b>शब्द ${index}</b>[sound:${index}.mp3]\tword&nbsp;${index}\tlesson::1`,
  );
  return Buffer.from(['#separator:tab', '#html:true', '#tags column:3', ...notes].join('\n'));
}

test(
  'a learner prepares to meet the parents in Japanese, with a partner who does not study',
  JOURNEY_TAG,
  async ({ page: sam, openDevice }) => {
    await signUp(sam, 'Sam');
    await startJourney(sam, 'Japanese', 'Yuki');
    await openTab(sam, 'Coach');
    await press(sam, 'Meeting the parents');
    await press(sam, 'Save all to Log');
    await press(sam, 'All in your Log');
    await expect(getText(sam, '8 phrases · 8 due')).toBeVisible();
    await openTab(sam, 'Partner');
    await press(sam, 'Invite your partner');
    const codeLabel = await sam
      .getByRole('img', { name: 'Invite code' })
      .getAttribute('aria-label');

    const yuki = await openDevice();
    await signUp(yuki, 'Yuki');
    await press(yuki, 'I have an invite code');
    await yuki.getByRole('textbox', { name: 'Invite code' }).fill(codeLabel!.slice(-11));
    await press(yuki, 'Link up');
    await openTab(yuki, 'Coach');
    await expect(getText(yuki, 'Ready to learn too?').last()).toBeVisible();
    await checkScreen(yuki, 'coach-no-journey');
    await openTab(yuki, 'Partner');
    await press(yuki, 'Love note');
    await yuki.getByRole('textbox', { name: 'Your note' }).fill('Say this to my mother');
    await press(yuki, 'Type a phrase');
    await typePhrase(yuki, 'お口に合うといいのですが', 'I hope you like it');
    await press(yuki, 'Add phrase');
    await press(yuki, 'Send');

    await press(sam, /^Unread, Love note, Say this to my mother/);
    await press(sam, 'Save to Log');
    await expect(getText(sam, 'In your Log')).toBeVisible();
    await press(sam, 'Back');
    await reviewFlashcards(sam, 9);
    await openTab(sam, 'Partner');

    await expect(getText(sam, '1-day couple streak')).toBeVisible();
  },
);

test(
  'two learners six time zones apart, one with two devices and a bad connection',
  JOURNEY_TAG,
  async ({ openDevice }) => {
    const samAccount = await createAccount();
    const leaAccount = await createAccount({ displayName: 'Léa' });
    await createJourney(samAccount, { name: 'For Léa', targetLang: 'fr', partnerName: 'Léa' }, [
      { target: 'bisous', meaning: 'kiss' },
    ]);
    await createJourney(leaAccount, { name: 'For Sam', targetLang: 'en', baseLang: 'fr' }, [
      { target: 'sweetheart', meaning: 'mon cœur' },
    ]);
    await linkAccounts(samAccount, leaAccount);
    const phone = await openDevice({ timezoneId: 'America/New_York' });
    const tablet = await openDevice({ timezoneId: 'America/New_York' });
    const lea = await openDevice({ timezoneId: 'Europe/Paris' });
    await signIn(phone, samAccount);
    await signIn(tablet, await createAccount({ email: samAccount.user.email }));
    await signIn(lea, leaAccount);
    await expect(getText(phone, 'For Léa')).toBeVisible();

    await phone.context().setOffline(true);
    await reviewFlashcards(phone, 1);
    await editMeaning(phone, 'bisous', 'hugs and kisses');
    await expect(getText(phone, "You're offline · 3 changes will sync later")).toBeVisible();
    await checkScreen(phone, 'log-offline');
    const tabletEdit = tablet.waitForResponse(
      (response) => response.request().postData()?.includes('little kisses') ?? false,
    );
    await editMeaning(tablet, 'bisous', 'little kisses');
    await tabletEdit;
    await reviewFlashcards(lea, 1);
    await phone.context().setOffline(false);

    await expect(getText(phone, 'little kisses')).toBeVisible();
    await checkScreen(phone, 'log-refused-change');
    await press(phone, /1 change needs your attention/);
    await expect(getText(phone, 'hugs and kisses')).toBeVisible();
    await expect(getText(phone, 'Version from the other device')).toBeVisible();
    await checkScreen(phone, 'unsynced-conflict');
    await press(phone, 'Keep mine');
    await expect(getText(phone, 'All synced')).toBeVisible();
    await checkScreen(phone, 'unsynced-empty');

    await tablet.reload();
    await expect(getText(tablet, 'hugs and kisses')).toBeVisible();
    await expect(getText(tablet, '1 phrase · 0 due')).toBeVisible();
    await openTab(lea, 'Partner');
    await expect(getText(lea, '1-day couple streak')).toBeVisible();
  },
);

test(
  'a learner imports 800 Hindi cards, loses premium, unlinks and deletes the account',
  JOURNEY_TAG,
  async ({ page: sam, openDevice }) => {
    const samAccount = await createAccount();
    const ashaAccount = await createAccount({ displayName: 'Asha', isPremium: true });
    await linkAccounts(samAccount, ashaAccount);
    await createJourney(samAccount, { name: 'For Asha', targetLang: 'hi', partnerName: 'Asha' });
    await signIn(sam, samAccount);
    await openTab(sam, 'Log');
    await press(sam, 'Import from a file');
    const fileChooser = sam.waitForEvent('filechooser');
    await press(sam, /Choose a file/);
    const file = { name: 'hindi.txt', mimeType: 'text/plain', buffer: buildAnkiFile(800) };
    await (await fileChooser).setFiles(file);
    await press(sam, 'Import 800 phrases');
    await press(sam, 'Open your Log');
    await expect(getText(sam, 'शब्द 799')).toBeVisible();
    await expect
      .poll(async () => (await callApi('GET /me/export', undefined, samAccount)).phrases.length)
      .toBe(800);

    await callApi('POST /dev/premium/expire', undefined, ashaAccount);
    await openTab(sam, 'Partner');
    await expect(sam.getByRole('button', { name: 'Word, needs Premium' })).toBeVisible();
    await press(sam, 'Encourage');
    await press(sam, 'So proud of you!');
    await press(sam, 'Send');
    await openTab(sam, 'Log');
    await expect(getText(sam, '800 phrases · 800 due')).toBeVisible();
    await press(sam, 'Add a phrase');
    await sam.getByLabel('Phrase in Hindi').fill('नमस्ते');
    await sam.getByLabel('Meaning', { exact: true }).fill('hello');
    await press(sam, 'Save');
    await expect(sam).toHaveURL(/\/paywall/);
    await press(sam, 'Back');
    await expect(sam.getByLabel('Phrase in Hindi')).toHaveValue('नमस्ते');
    await press(sam, 'Back');
    await expect(getText(sam, 'Discard your changes?')).toBeVisible();
    await checkScreen(sam, 'phrase-discard');
    await press(sam, 'Discard');

    await openTab(sam, 'Partner');
    await press(sam, 'Partner options');
    await press(sam, 'Unlink from Asha');
    await press(sam, 'Unlink');
    await openTab(sam, 'Home');
    await press(sam, 'Settings');
    await press(sam, 'Delete account');
    await press(sam, 'Delete my account');
    await press(sam, 'Delete for good');
    await expect(sam.getByRole('button', { name: 'Sign in' })).toBeVisible();

    const asha = await openPartnerTab(await openDevice(), ashaAccount);
    await press(asha, /^Inbox/);
    await expect(getText(asha, 'So proud of you!').last()).toBeVisible();
  },
);

test(
  'a learner of Amharic, which has no phrasebook and no device voice, still has a streak',
  JOURNEY_TAG,
  async ({ page }) => {
    await signUp(page, 'Sam');
    await startJourney(page, 'Amharic', 'Selam');
    await openTab(page, 'Coach');
    await expect(getText(page, /^For this language I know the everyday words/)).toBeVisible();
    await checkScreen(page, 'coach-dictionary-only');
    await page.getByLabel('Your question').fill('How do I say dog?');
    await press(page, 'Send');
    await press(page, 'Save to Log');
    await page.getByLabel('Your question').fill('How do I say I miss you?');
    await press(page, 'Send');
    await expect(getText(page, "That didn't use a question.")).toBeVisible();
    await press(page, 'Open the picture dictionary');
    await press(page, /^Fruit/);
    await press(page, 'Save ሙዝ to Log');
    await press(page, 'Back');
    await press(page, 'Back');
    await openTab(page, 'Home');
    await press(page, /^Collect a phrase/);
    await page.getByLabel('Phrase in Amharic').fill('እወድሻለሁ');
    await page.getByLabel('Meaning', { exact: true }).fill('I love you');
    await press(page, 'Save');

    await reviewFlashcards(page, 3);
    await openTab(page, 'Home');

    await expect(page.getByRole('button', { name: '1-day streak' })).toBeVisible();
  },
);
