import {
  checkScreen,
  createAccount,
  createJourney,
  expect,
  getText,
  press,
  signIn,
  test,
} from './support/fixtures';

test('an unknown link leads to Home', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account);
  await signIn(page, account);

  await page.goto('/no/such/screen');
  await expect(getText(page, 'Nothing here')).toBeVisible();
  await checkScreen(page, 'not-found');
  await press(page, 'Go to Home');

  await expect(getText(page, 'For Yuki')).toBeVisible();
});

test("a deleted phrase's link leads to the Log", async ({ page }) => {
  const account = await createAccount();
  await createJourney(account);
  await signIn(page, account);

  await page.goto(`/phrases/${crypto.randomUUID()}`);
  await expect(getText(page, 'This phrase is gone')).toBeVisible();
  await checkScreen(page, 'phrase-gone');
  await press(page, 'Open your Log');

  await expect(getText(page, '0 phrases · 0 due')).toBeVisible();
});

test('a first sync that fails continues after reconnecting', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account);
  await page.route('**/sync', (route) => route.abort());
  await signIn(page, account);
  await expect(getText(page, /^This phone needs a connection once/)).toBeVisible();
  await checkScreen(page, 'first-sync-offline');

  await page.context().setOffline(true);
  await page.unroute('**/sync');
  await page.context().setOffline(false);

  await expect(getText(page, 'For Yuki')).toBeVisible();
});
