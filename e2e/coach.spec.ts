import { readdirSync, readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  callApi,
  checkScreen,
  createAccount,
  createJourney,
  expect,
  getText,
  openTab,
  press,
  signIn,
  test,
  type AccountOptions,
} from './support/fixtures';

const LOCALE_DIRECTORY = 'mobile/src/i18n/locales';

async function openCoach(page: Page, options?: AccountOptions, journey?: Record<string, unknown>) {
  const account = await createAccount(options);
  const journeyId = await createJourney(account, journey);
  await signIn(page, account);
  await openTab(page, 'Coach');
  return { account, journeyId };
}

async function askQuestion(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await press(page, 'Send');
}

test('the chips build a question, and near phrases lead to a card', async ({ page }) => {
  await openCoach(page);
  await expect(getText(page, /my phrasebook for couples/)).toBeVisible();
  await checkScreen(page, 'coach-empty');

  await press(page, 'How do I say…');
  await page.keyboard.type("I don't love you");
  await expect(page.getByLabel('Your question')).toHaveValue("How do I say “I don't love you”?");
  await page.keyboard.press('Enter');
  await expect(getText(page, 'The closest phrases I have')).toBeVisible();
  await expect(getText(page, '10 questions left')).toBeVisible();
  await checkScreen(page, 'coach-no-match');

  await getText(page, 'I love you').click();
  await expect(getText(page, '9 questions left')).toBeVisible();
  await press(page, 'Is this polite?');
  await press(page, 'Send');
  await expect(getText(page, /^The phrase below is intimate/)).toBeInViewport();
  await checkScreen(page, 'coach-politeness');
});

test('a question whose response is lost is charged once after its retry', async ({ page }) => {
  await openCoach(page, {}, { targetLang: 'ar' });
  let dropResponse = (): void => undefined;
  const dropSignal = new Promise<void>((resolve) => (dropResponse = resolve));
  await page.route(
    (url) => url.pathname === '/coach',
    async (route) => {
      await route.fetch();
      await dropSignal;
      await route.abort();
    },
    { times: 1 },
  );

  await askQuestion(page, 'How do I thank her mum for dinner?');
  await expect(page.getByLabel('The coach is thinking')).toBeVisible();
  await checkScreen(page, 'coach-typing');
  dropResponse();
  await expect(getText(page, 'Not answered')).toBeVisible();
  await checkScreen(page, 'coach-failed');
  await press(page, 'Try again');

  await expect(getText(page, 'Thank you for the meal')).toBeVisible();
  await expect(getText(page, '9 questions left')).toBeVisible();
  await checkScreen(page, 'coach-arabic');
});

test('the last question of the day disables the input', async ({ page }) => {
  await openCoach(page, { questionsUsed: 9 }, { targetLang: 'fi' });

  await askQuestion(page, 'What is the word for umbrella?');

  await expect(getText(page, 'sateenvarjo')).toBeVisible();
  await expect(page.getByLabel('Your question')).not.toBeEditable();
  await checkScreen(page, 'coach-quota');
});

test('history pages in from the server, and stays readable offline', async ({ page }) => {
  const account = await createAccount();
  const journeyId = await createJourney(account);
  for (let index = 1; index <= 22; index += 1) {
    await callApi('POST /coach', { journeyId, text: `xq${index}` }, account);
  }
  await signIn(page, account);
  await openTab(page, 'Coach');
  await getText(page, 'xq22').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, 'xq1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.context().setOffline(true);

  await expect(getText(page, /The coach needs a connection/)).toBeVisible();
  await expect(getText(page, 'xq1')).toBeVisible();
  await checkScreen(page, 'coach-offline');
});

test("a model's plain-text reply is saved through Phrase Edit", async ({ page }) => {
  await openCoach(page);
  const text = 'Near Osaka you will hear “おおきに”. It is warm, and a little old-fashioned.';
  await page.route(
    (url) => url.pathname === '/coach',
    async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      json.exchange.reply = { kind: 'text', text };
      await route.fulfill({ response, json });
    },
  );
  await askQuestion(page, 'How does her grandmother say “thanks”?');
  await expect(getText(page, text)).toBeVisible();
  await checkScreen(page, 'coach-text');

  await press(page, 'Save to Log');
  await press(page, 'Save');

  await openTab(page, 'Log');
  await expect(getText(page, 'おおきに')).toBeVisible();
});

test('a card can be sent to the partner for a check', async ({ page }) => {
  await signIn(page, await createAccount({ hasDemoHistory: true, hasDemoPartner: true }));
  await openTab(page, 'Coach');
  await askQuestion(page, 'How do I thank her mum for dinner?');
  await expect(page.getByRole('button', { name: 'Ask Yuki' }).first()).toBeVisible();
  await checkScreen(page, 'coach');

  await page.getByRole('button', { name: 'Ask Yuki' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();

  await expect(getText(page, /^Sent to Yuki/)).toBeVisible();
});

test("the phrasebook coach understands the chips' questions in every interface language", async () => {
  const locales = readdirSync(LOCALE_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
  for (const uiLocale of locales) {
    const messages = readFileSync(`${LOCALE_DIRECTORY}/${uiLocale}/coach.json`, 'utf8');
    const { templates, welcome } = JSON.parse(messages);
    const account = await createAccount({ uiLocale });
    const journeyId = await createJourney(account, { targetLang: 'sv' });

    const kinds = [];
    for (const template of [templates.howToSay, templates.isPolite]) {
      const text = template.replace('{{phrase}}', welcome.starterPhrase);
      kinds.push((await callApi('POST /coach', { journeyId, text }, account)).exchange.reply.kind);
    }

    expect.soft(kinds, uiLocale).toEqual(['card', 'politeness']);
  }
});
