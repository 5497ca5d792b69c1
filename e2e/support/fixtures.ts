import { randomUUID } from 'node:crypto';

import { test as base, expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { installVoices } from './browserStubs';

export { expect };
export { checkScreen } from './checkScreen';

// The tests cause these: Chromium logs each request that is refused or made offline, and a
// development bundle notes the emulated reduced-motion setting.
const EXPECTED_LOG =
  /^(Failed to load resource|WebSocket connection to|\[Reanimated\] Reduced motion)/;

interface Fixtures {
  /** Opens a page on a new device. `page` is the first device. */
  openDevice: (options?: { timezoneId: string }) => Promise<Page>;
}

/** Every test also fails if any of its devices logs a console error or warning. */
export const test = base.extend<Fixtures>({
  openDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const problems: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ permissions: ['microphone'], ...options });
      await installVoices(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !EXPECTED_LOG.test(message.text())) {
          problems.push(message.text());
        }
      });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
  page: async ({ openDevice }, provide) => provide(await openDevice()),
});

export interface AccountOptions {
  email?: string;
  displayName?: string;
  uiLocale?: string;
  hasDemoHistory?: boolean;
  hasDemoPartner?: boolean;
  isPremium?: boolean;
  questionsUsed?: number;
  voiceSecondsUsed?: number;
}

export interface TestAccount {
  token: string;
  user: { id: string; email: string };
}

/** Calls the real server, as `account` if given, and returns the JSON of its answer. */
export async function callApi(route: string, body?: unknown, account?: TestAccount) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${route} answered ${response.status}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
}

/** Creates an account, or a new session of the one with `email`. */
export function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const email = `${randomUUID()}@example.com`;
  return callApi('POST /dev/accounts', { email, displayName: 'Sam', timeZone: 'UTC', ...options });
}

/** Gives `account` a journey, by default in Japanese, with `phrases`. Returns the journey's id. */
export async function createJourney(
  account: TestAccount,
  fields: Record<string, unknown> = {},
  phrases: Record<string, unknown>[] = [],
): Promise<string> {
  const journeyId = randomUUID();
  const createdAt = new Date().toISOString();
  const buildCreate = (entity: string, entityId: string, entityFields: object) => ({
    operationId: randomUUID(),
    entity,
    entityId,
    action: 'create',
    fields: { createdAt, ...entityFields },
  });
  const operations = [
    buildCreate('journey', journeyId, {
      name: 'For Yuki',
      targetLang: 'ja',
      baseLang: 'en',
      partnerName: 'Yuki',
      dailyGoalMin: 10,
      status: 'active',
      ...fields,
    }),
    ...phrases.map((phrase) =>
      buildCreate('phrase', randomUUID(), { journeyId, tags: [], source: 'manual', ...phrase }),
    ),
  ];
  const body = { deviceId: randomUUID(), cursor: 0, operations };
  const { results } = await callApi('POST /sync', body, account);
  expect(results.filter(({ status }: { status: string }) => status !== 'applied')).toEqual([]);
  return journeyId;
}

/** Signs `page` in through the callback route, with the exchange of the code stubbed. */
export async function signIn(page: Page, account: TestAccount): Promise<void> {
  await page.route('**/auth/session', (route) => route.fulfill({ json: account }), { times: 1 });
  await page.addInitScript(() => {
    localStorage.setItem('pendingSignIn', JSON.stringify({ state: 'test' }));
  });
  await page.goto('/auth/callback?code=test&state=test');
  await page.waitForURL((url) => url.pathname === '/');
}

/** Signs in as a user does, by pressing a test login on the server's sign-in page. */
export async function signInWithTestLogin(page: Page, loginName: string): Promise<void> {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await (await popupPromise).getByRole('button', { name: loginName }).click();
}

export async function press(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Text on the visible screen. The screens under it stay mounted. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
