import type { Page } from '@playwright/test';

import { press } from './fixtures';

export async function enterName(page: Page, name: string): Promise<void> {
  await page.getByLabel('Your first name').fill(name);
  await press(page, 'Continue');
}

/** Fills in and submits the form of a new journey. */
export async function startJourney(
  page: Page,
  language: string,
  partnerName: string,
): Promise<void> {
  await press(page, /^I want to learn/);
  await page.getByLabel('Search languages').fill(language);
  await page.getByRole('radio', { name: new RegExp(`^${language}`) }).click();
  await page.getByLabel("Your partner's first name").fill(partnerName);
  await press(page, 'Start learning');
}
