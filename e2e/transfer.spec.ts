import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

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

const TABLE = `Words from our trip
Japanese;English;Romaji;Added
おかえり;Welcome home;okaeri;May
気をつけて;Take care;ki o tsukete;May
いただきます;Thanks for the meal;itadakimasu;June
猫;cat;neko;June
お疲れさま;;otsukaresama;June
`;

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /Choose a file/);
  await (await fileChooser).setFiles({ name: 'trip.csv', mimeType: 'text/csv', buffer });
}

async function downloadFile(page: Page, buttonName: RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await press(page, buttonName);
  return readFile(await (await download).path());
}

test('an imported file reaches the Log and the account export', async ({ page }) => {
  const account = await createAccount();
  await createJourney(account, {}, [{ target: '猫', meaning: 'cat' }]);
  await signIn(page, account);
  await page.goto('/settings/import');
  await expect(getText(page, 'Choose a file')).toBeVisible();
  await checkScreen(page, 'import');

  await chooseFile(page, Buffer.from('café;coffee', 'latin1'));
  await expect(getText(page, /isn't UTF-8 text/)).toBeVisible();
  await checkScreen(page, 'import-refused');

  await chooseFile(page, Buffer.from(TABLE));
  await expect(getText(page, 'Import 3 phrases')).toBeVisible();
  await checkScreen(page, 'import-preview');
  await getText(page, 'Duplicates to skip').scrollIntoViewIfNeeded();
  await checkScreen(page, 'import-skipped-rows');
  await press(page, 'Import 3 phrases');
  await expect(getText(page, '3 phrases added')).toBeVisible();
  await checkScreen(page, 'import-done');
  await press(page, 'Open your Log');
  await expect(getText(page, 'okaeri')).toBeVisible();

  await page.goto('/settings/export');
  await expect(getText(page, '4 phrases')).toBeVisible();
  await checkScreen(page, 'export');
  const accountData = JSON.parse(String(await downloadFile(page, /All your data/)));
  expect(accountData.phrases).toHaveLength(4);
});

test("one account's CSV imports into another, up to its plan's limit", async ({
  page,
  openDevice,
}) => {
  const premiumAccount = await createAccount({ isPremium: true });
  const phrases = Array.from({ length: 120 }, (_, index) => ({
    target: `-ちゃん ${index}`,
    meaning: 'dear',
  }));
  await createJourney(premiumAccount, {}, phrases);
  await signIn(page, premiumAccount);
  await page.goto('/settings/export');
  const csv = await downloadFile(page, /Spreadsheet/);

  const freeAccount = await createAccount();
  await createJourney(freeAccount);
  const freePage = await openDevice();
  await signIn(freePage, freeAccount);
  await freePage.goto('/settings/import');
  await chooseFile(freePage, csv);
  await expect(getText(freePage, /^20 phrases will be left out/)).toBeVisible();
  await checkScreen(freePage, 'import-over-limit');
  await press(freePage, 'Import 100 phrases');
  await press(freePage, 'Open your Log');
  await expect(getText(freePage, /^-ちゃん \d+$/).first()).toBeVisible();
});
