import { getUtterances } from './support/browserStubs';
import {
  createAccount,
  expect,
  getText,
  openTab,
  press,
  signIn,
  signInWithTestLogin,
  test,
} from './support/fixtures';
import { enterName, startJourney } from './support/onboarding';

test('a phrase goes from the coach to flashcards and to a second device', async ({
  page,
  openDevice,
}) => {
  await page.goto('/');
  const sessionResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/auth/session') && response.request().method() === 'POST',
  );
  await signInWithTestLogin(page, 'New account');
  const { user } = await (await sessionResponse).json();
  await enterName(page, 'Sam');
  await startJourney(page, 'Japanese', 'Yuki');

  await openTab(page, 'Coach');
  await page.getByLabel('Your question').fill('How do I say I miss you?');
  await press(page, 'Send');
  await press(page, 'Play 会いたい');
  await expect
    .poll(() => getUtterances(page))
    .toEqual([{ text: '会いたい', lang: 'ja-JP', rate: 1 }]);
  await press(page, 'Save to Log');

  await openTab(page, 'Practice');
  await press(page, /^Flashcards/);
  await press(page, 'Show answer');
  await press(page, /^Good/);
  await press(page, 'See results');

  const secondDevice = await openDevice();
  await signIn(secondDevice, await createAccount({ email: user.email }));
  await openTab(secondDevice, 'Log');
  await expect(getText(secondDevice, '会いたい')).toBeVisible();
  await expect(getText(secondDevice, '1 phrase · 0 due')).toBeVisible();
  await openTab(secondDevice, 'Coach');
  await expect(getText(secondDevice, 'How do I say I miss you?')).toBeVisible();
});
