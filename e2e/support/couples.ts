import type { Page } from '@playwright/test';

import {
  callApi,
  createAccount,
  createJourney,
  expect,
  getText,
  openTab,
  press,
  signIn,
  type TestAccount,
} from './fixtures';

declare global {
  interface Window {
    playedClipCount: number;
  }
}

/** Sam studies Japanese and has `phrases`. Yuki has premium and no journey. */
export async function createCouple(phrases: Record<string, unknown>[] = []) {
  const sam = await createAccount();
  const yuki = await createAccount({ displayName: 'Yuki', isPremium: true });
  await createJourney(sam, {}, phrases);
  const { invite } = await callApi('POST /link/invite', undefined, sam);
  await callApi('POST /link/join', { code: invite.code }, yuki);
  return { sam, yuki };
}

export async function openPartnerTab(page: Page, account: TestAccount): Promise<Page> {
  await signIn(page, account);
  await openTab(page, 'Partner');
  return page;
}

export async function typePhrase(page: Page, target: string, meaning: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Phrase in Japanese' }).fill(target);
  await page.getByRole('textbox', { name: 'Meaning' }).fill(meaning);
}

/** Records a second of Chromium's fake microphone, and leaves the recorder running. */
export async function startRecording(page: Page): Promise<void> {
  await press(page, 'Record your voice');
  await expect(getText(page, /^0:(?!00)\d\d \/ 0:30$/)).toBeVisible();
}

/** From now on, counts in `window.playedClipCount` the clips that decode and start to play. */
export async function countPlayedClips(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.playedClipCount = 0;
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      window.playedClipCount += 1;
    };
  });
}
