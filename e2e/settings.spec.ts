import { API_URL } from './support/addresses';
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

test('Settings sets a reminder, shows the credits and signs out', async ({ page, request }) => {
  const account = await createAccount({ isPremium: true });
  await createJourney(account);
  await signIn(page, account);
  await press(page, 'Settings');
  await expect(getText(page, 'You have Premium')).toBeVisible();
  await checkScreen(page, 'settings');

  await page.evaluate(() => localStorage.setItem('notificationPermission', 'blocked'));
  await press(page, 'Reminders, Off');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await press(page, /^Time, /);
  await page.getByLabel('Time', { exact: true }).fill('08:30');
  await expect(page.getByRole('button', { name: /^Time, 0?8:30/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await checkScreen(page, 'settings-reminders');
  await press(page, 'Back');

  await press(page, 'About');
  await expect(getText(page, /^Version \d/)).toBeVisible();
  await checkScreen(page, 'settings-about');
  await press(page, 'Back');

  await press(page, 'Sign out');
  await expect(getText(page, /^Your phrases and progress are saved/)).toBeVisible();
  await checkScreen(page, 'settings-sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const headers = { Authorization: `Bearer ${account.token}` };
  await expect
    .poll(async () => (await request.get(`${API_URL}/me`, { headers })).status())
    .toBe(401);
});

test("deleting the account also signs out the user's other device", async ({
  page,
  openDevice,
}) => {
  const account = await createAccount({ isPremium: true });
  await createJourney(account);
  await signIn(page, account);
  const otherPage = await openDevice();
  await signIn(otherPage, await createAccount({ email: account.user.email }));
  await expect(getText(otherPage, 'For Yuki')).toBeVisible();

  await press(page, 'Settings');
  await press(page, 'Delete account');
  await expect(getText(page, 'Your data is erased')).toBeVisible();
  await checkScreen(page, 'settings-delete');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(getText(otherPage, /^This account was deleted/)).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
