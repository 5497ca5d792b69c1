import {
  checkScreen,
  expect,
  getText,
  openTab,
  press,
  signInWithTestLogin,
  test,
} from './support/fixtures';

test('acceptance 1: onboarding in Japanese leads to Home and an empty Log', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'Pairakeet')).toBeVisible();
  await checkScreen(page, 'welcome');
  await signInWithTestLogin(page, 'New account');

  await page.getByLabel('Your first name').fill('Sam');
  await checkScreen(page, 'onboarding-name');
  await press(page, 'Continue');
  await press(page, /^I want to learn/);
  await checkScreen(page, 'onboarding-languages');
  await page.getByLabel('Search languages').fill('日本');
  await page.getByRole('radio', { name: /^Japanese/ }).click();
  await page.getByLabel("Your partner's first name").fill('Yuki');
  await checkScreen(page, 'onboarding-journey');
  await press(page, 'Start learning');

  await expect(getText(page, 'For Yuki')).toBeVisible();
  await expect(page.getByRole('button', { name: '0-day streak' })).toBeVisible();
  await openTab(page, 'Log');
  await expect(getText(page, 'No phrases yet. Ask the coach or add one.')).toBeVisible();
});
