import { getUtterances } from './support/browserStubs';
import {
  countPlayedClips,
  createCouple,
  openPartnerTab,
  startRecording,
  typePhrase,
} from './support/couples';
import {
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

test('acceptance 9: two users link with a code, and a note arrives as a push and an unread item', async ({
  page: sam,
  openDevice,
}) => {
  const samAccount = await createAccount();
  await createJourney(samAccount);
  await openPartnerTab(sam, samAccount);
  await expect(getText(sam, 'Invite your partner')).toBeVisible();
  await checkScreen(sam, 'partner-unlinked');
  await press(sam, 'Invite your partner');
  const codeLabel = await sam.getByRole('img', { name: 'Invite code' }).getAttribute('aria-label');
  await checkScreen(sam, 'partner-invite');

  const yuki = await openDevice();
  await signIn(yuki, await createAccount({ displayName: 'Yuki' }));
  await press(yuki, 'I have an invite code');
  await yuki.getByRole('textbox', { name: 'Invite code' }).fill(codeLabel!.slice(-11));
  await checkScreen(yuki, 'onboarding-join');
  const pushRegistration = yuki.waitForResponse('**/me/push-token');
  await press(yuki, 'Link up');
  await openTab(yuki, 'Partner');
  await expect(getText(yuki, 'You & Sam')).toBeVisible();
  await expect(getText(sam, 'You & Yuki')).toBeVisible();
  await checkScreen(sam, 'partner-linked-empty');
  await pushRegistration;

  await press(sam, 'Word, needs Premium');
  await checkScreen(sam, 'compose-locked');
  await sam.getByRole('radio', { name: 'Love note' }).click();
  await sam.getByRole('textbox', { name: 'Your note' }).fill('会いたい. See you on Friday!');
  await checkScreen(sam, 'compose-note');
  await press(sam, 'Send');

  const notification = yuki.getByRole('button', { name: 'Notification: Sam, A love note for you' });
  await expect(yuki.getByRole('tab', { name: 'Partner, 1 unread' })).toBeVisible();
  await expect(yuki.getByRole('button', { name: /^Unread, Love note, 会いたい/ })).toBeVisible();
  await notification.click();
  await expect(getText(yuki, 'Love note from Sam')).toBeVisible();
});

test('an invite is shared as an image, and its link asks before joining', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account);
  await openPartnerTab(page, account);
  await press(page, 'Invite your partner');
  const download = page.waitForEvent('download');
  await press(page, 'Share image');
  expect((await download).suggestedFilename()).toBe('pairakeet.png');

  await page.goto('/join/K7M2QP');
  await press(page, 'Link up');

  await expect(getText(page, /^That code isn't valid/)).toBeVisible();
  await checkScreen(page, 'partner-join-refused');
});

test('a draft written offline is sent after reconnecting', async ({ page }) => {
  await openPartnerTab(page, (await createCouple()).sam);
  await press(page, 'Encourage');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await checkScreen(page, 'compose-offline');
  await press(page, 'So proud of you!');

  await page.context().setOffline(false);
  await press(page, 'Send');

  await expect(getText(page, 'Sent to Yuki')).toBeVisible();
});

test('a challenge is played, and its sender sees the result', async ({ page: sam, openDevice }) => {
  const couple = await createCouple([
    { target: '猫', meaning: 'Cat', romanization: 'neko' },
    { target: '花', meaning: 'Flower', romanization: 'hana' },
    { target: '乾杯', meaning: 'Cheers', romanization: 'kanpai' },
  ]);
  await openPartnerTab(sam, couple.sam);
  await press(sam, 'Challenge');
  await press(sam, 'From my Log');
  for (const name of ['Cat', 'Flower', 'Cheers']) {
    await sam.getByRole('checkbox', { name }).click();
  }
  await checkScreen(sam, 'compose-log-picker');
  await press(sam, 'Done · 3 selected');
  await sam.getByRole('textbox', { name: 'Title (optional)' }).fill('Prove it');
  await checkScreen(sam, 'compose-challenge');
  await press(sam, 'Send');
  await press(sam, 'Partner options');
  await press(sam, "What you've sent");
  await expect(getText(sam, 'Delivered')).toBeVisible();

  const yuki = await openPartnerTab(await openDevice(), couple.yuki);
  await press(yuki, 'Play');
  // Always choosing the cat is right for one question of the three, in any order.
  for (let questionIndex = 0; questionIndex < 3; questionIndex += 1) {
    await press(yuki, /^(Cat|猫)$/);
    await press(yuki, 'Continue');
  }
  await expect(getText(yuki, 'Sam can see your best score.')).toBeVisible();
  await checkScreen(yuki, 'challenge-summary');

  await expect(getText(sam, '1 of 3 right')).toBeVisible();
  await expect(getText(sam, 'Played')).toBeVisible();
});

test("a phrase check brings the partner's own wording into the Log", async ({
  page: sam,
  openDevice,
}) => {
  const couple = await createCouple([{ target: 'ありがとう', meaning: 'Thank you' }]);
  await signIn(sam, couple.sam);
  await openTab(sam, 'Log');
  await press(sam, /^ありがとう/);
  await press(sam, 'Ask Yuki');
  await checkScreen(sam, 'phrase-check-ask');
  await press(sam, 'Send');
  await expect(getText(sam, 'Sent to Yuki')).toBeVisible();

  const yuki = await openPartnerTab(await openDevice(), couple.yuki);
  await press(yuki, /Phrase check, ありがとう/);
  await yuki.getByRole('radio', { name: "I'd say it differently" }).click();
  await typePhrase(yuki, 'おおきに', 'Thank you');
  await checkScreen(yuki, 'phrase-check-answer');
  await press(yuki, 'Send answer');

  await press(sam, 'Notification: Yuki, An answer about your phrase');
  await expect(getText(sam, 'Instead of ありがとう')).toBeVisible();
  await checkScreen(sam, 'item-answer');
  await press(sam, 'Update my Log');
  await press(sam, 'In your Log');
  await expect(getText(sam, 'おおきに')).toBeVisible();
  await expect(getText(sam, 'Confirmed by Yuki')).toBeVisible();
  await checkScreen(sam, 'phrase-detail-confirmed');
  await press(sam, 'Say it and compare');
  await startRecording(sam);
  await checkScreen(sam, 'phrase-compare-recording');
});

test("a recorded word plays offline in flashcards, in the partner's voice", async ({
  page: sam,
  openDevice,
}) => {
  const couple = await createCouple();
  await openPartnerTab(sam, couple.sam);
  const yuki = await openPartnerTab(await openDevice(), couple.yuki);
  await press(yuki, 'Word');
  await press(yuki, 'Type a phrase');
  await typePhrase(yuki, 'おかえり', 'Welcome home');
  await checkScreen(yuki, 'compose-type-phrase');
  await press(yuki, 'Add phrase');
  await startRecording(yuki);
  await press(yuki, 'Stop recording');
  await expect(yuki.getByRole('button', { name: 'Play your recording' })).toBeVisible();
  await checkScreen(yuki, 'compose-word');
  const download = sam.waitForResponse((response) => response.url().includes('/recordings/'));
  await press(yuki, 'Send');

  await (await download).finished();
  await press(sam, 'Save to Log');
  await openTab(sam, 'Practice');
  await sam.context().setOffline(true);
  await countPlayedClips(sam);
  await press(sam, /^Flashcards/);
  await press(sam, 'Play おかえり');

  await expect.poll(() => sam.evaluate(() => window.playedClipCount)).toBeGreaterThan(0);
  expect(await getUtterances(sam)).toEqual([]);
});

test('an unlink reaches the partner live, who keeps the inbox', async ({ page, openDevice }) => {
  const samAccount = await createAccount({ hasDemoPartner: true });
  await openPartnerTab(page, samAccount);
  await expect(getText(page, '2 new')).toBeVisible();
  await checkScreen(page, 'partner-linked');
  await press(page, 'See all');
  await page.getByRole('radio', { name: 'Sent' }).click();
  await expect(getText(page, '3 of 4 right')).toBeVisible();
  await checkScreen(page, 'mailbox-sent');
  await page.getByRole('radio', { name: 'Inbox' }).click();
  await checkScreen(page, 'mailbox-inbox');
  await press(page, /Challenge, Before the big dinner/);
  await checkScreen(page, 'item-challenge');
  await page.goBack();
  await press(page, /Love note, Mum keeps asking/);
  await checkScreen(page, 'item-recorded-note');

  const email = `yuki.${samAccount.user.email}`;
  const yukiAccount = await createAccount({ email, displayName: 'Yuki' });
  const yuki = await openPartnerTab(await openDevice(), yukiAccount);
  await press(yuki, 'Partner options');
  await press(yuki, 'Unlink from Sam');
  await checkScreen(yuki, 'partner-unlink');
  await press(yuki, 'Unlink');

  await expect(getText(yuki, 'Invite your partner')).toBeVisible();
  await expect(getText(page, 'Reply to Yuki')).toBeHidden();
  await expect(getText(page, 'Love note from Yuki')).toBeVisible();
});
