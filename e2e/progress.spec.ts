import {
  callApi,
  checkScreen,
  createAccount,
  createJourney,
  expect,
  getText,
  press,
  signIn,
  test,
} from './support/fixtures';

test('Home leads to the streak calendar, the goal and Progress', async ({ page }) => {
  await signIn(page, await createAccount({ hasDemoHistory: true }));
  await expect(getText(page, '8 phrases due')).toBeVisible();
  await expect(getText(page, 'Picture dictionary')).toBeVisible();
  await checkScreen(page, 'home');

  await press(page, '12-day streak');
  await expect(getText(page, 'Practise before midnight to keep it going.')).toBeVisible();
  await checkScreen(page, 'home-streak');
  await press(page, 'Close');

  await press(page, /minutes today$/);
  await page.getByRole('radio', { name: '20 min' }).click();
  await expect(getText(page, '0 of 20 minutes today')).toBeVisible();
  await checkScreen(page, 'home-goal');
  await press(page, 'Close');

  await press(page, /Open Progress$/);
  await expect(page.getByRole('group', { name: 'Streak: 12' })).toBeVisible();
  await expect(getText(page, /in the next 7 days$/)).toBeVisible();
  await checkScreen(page, 'progress');
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByRole('img', { name: /XP$/ })).toHaveCount(30);
  await checkScreen(page, 'progress-month');
});

test('buying Premium makes room for a second journey', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account);
  await signIn(page, account);
  await press(page, /Switch journey$/);
  await checkScreen(page, 'journey-switcher');
  await press(page, 'New journey');
  await expect(getText(page, 'What you get')).toBeVisible();
  await checkScreen(page, 'paywall');

  await press(page, 'Get Premium');
  await press(page, 'Decline the payment');
  await expect(page.getByRole('alert')).toContainText("You haven't been charged.");
  await checkScreen(page, 'paywall-failed');
  await press(page, 'Get Premium');
  await press(page, 'Buy');
  await expect(getText(page, 'Welcome to Premium!')).toBeVisible();
  await checkScreen(page, 'paywall-success');
  await press(page, 'Continue');

  await press(page, /Switch journey$/);
  await press(page, 'New journey');
  await press(page, /^I want to learn/);
  await page.getByLabel('Search languages').fill('Italian');
  await page.getByRole('radio', { name: /^Italian/ }).click();
  await checkScreen(page, 'journey-new');
  await press(page, 'Start learning');
  await expect(page.getByRole('button', { name: 'Italian. Switch journey' })).toBeVisible();
  await checkScreen(page, 'home-new-journey');
});

test('after a downgrade the user chooses the journey to keep', async ({ page }) => {
  const account = await createAccount({ isPremium: true });
  await createJourney(account);
  await createJourney(account, { name: 'For Nonna', targetLang: 'it', partnerName: null });
  await createJourney(account, { name: 'Paris trip', targetLang: 'fr', status: 'archived' });
  await callApi('POST /dev/premium/expire', undefined, account);
  await signIn(page, account);
  await press(page, /Switch journey$/);
  await page.getByRole('radio', { name: /^For Nonna/ }).click();
  await expect(getText(page, 'This journey is read-only')).toBeVisible();
  await checkScreen(page, 'home-read-only');

  await press(page, 'Keep this journey');
  await press(page, 'Keep it');

  await expect(getText(page, 'This journey is read-only')).toBeHidden();
  await press(page, /Switch journey$/);
  await press(page, 'Manage journeys');
  await expect(getText(page, 'Read-only')).toBeVisible();
  await checkScreen(page, 'journeys');
  await press(page, 'Edit For Yuki');
  await expect(page.getByRole('button', { name: 'Keep this journey' })).toBeVisible();
  await checkScreen(page, 'journey-edit');
});

test('archiving the last journey leaves a Home that offers a new one', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account);
  await signIn(page, account);
  await press(page, /Open Progress$/);
  await expect(getText(page, 'Start practising')).toBeVisible();
  await checkScreen(page, 'progress-empty');
  await press(page, 'For Yuki');
  await press(page, 'Manage journeys');
  await press(page, 'Edit For Yuki');
  await press(page, 'Archive this journey');
  await press(page, 'Archive');
  await expect(getText(page, 'Archived')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Back');

  await expect(getText(page, 'Hi, Sam')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start a journey' })).toBeVisible();
  await checkScreen(page, 'home-no-journey');
});
