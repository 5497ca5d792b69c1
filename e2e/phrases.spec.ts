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

test('acceptance 2: an added phrase is in the Log, as manual and due now', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account, { name: 'French', targetLang: 'fr' });
  await signIn(page, account);
  await openTab(page, 'Log');
  await expect(getText(page, 'No phrases yet. Ask the coach or add one.')).toBeVisible();
  await checkScreen(page, 'log-empty');

  await press(page, 'Add a phrase');
  await page.getByLabel('Phrase in French').fill('bonjour');
  await page.getByLabel('Meaning', { exact: true }).fill('hello');
  await checkScreen(page, 'phrase-new');
  await press(page, 'Save');

  await expect(getText(page, '1 phrase · 1 due')).toBeVisible();
  await getText(page, 'bonjour').click();
  await expect(getText(page, 'Added by you')).toBeVisible();
});

test('the Log is searched by romanization, and a result opens its detail', async ({ page }) => {
  await signIn(page, await createAccount({ hasDemoHistory: true }));
  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: /^Play/ }).first()).toBeVisible();
  await checkScreen(page, 'log');

  await page.getByLabel('Search phrases').fill('tadaima');
  await getText(page, 'ただいま').click();

  await expect(getText(page, 'Next review')).toBeVisible();
  await checkScreen(page, 'phrase-detail');
});
