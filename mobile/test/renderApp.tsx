import { randomUUID } from 'node:crypto';

import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { closeAccount, openAccount } from '@/features/account/accountLifecycle';
import { ServicesContext } from '@/providers/servicesContext';
import { createJourney } from '@/storage/journeys';
import { createPhrases } from '@/storage/phrases';
import { useAccountStore } from '@/stores/accountStore';
import { dismissToast } from '@/stores/toastStore';

import { FREE_ENTITLEMENT, installFakeServer, PREMIUM_ENTITLEMENT } from './fakeServer';
import { createFakeServices } from './fakeServices';

const JOURNEY = {
  name: 'For Yuki',
  targetLang: 'ja',
  baseLang: 'en',
  partnerName: 'Yuki',
  dailyGoalMin: 10,
};

const DOUBLE_TAP_TIMEOUT_MS = 300;

let activeServices;

afterEach(async () => {
  cleanup();
  dismissToast();
  const { account } = useAccountStore.getState();
  if (account) await closeAccount(activeServices, account, 'delete');
});

/** The signed-in account's local store. */
export const getStore = () => useAccountStore.getState().account.store;

/** Signs in and writes the account's data, then leaves the device as after closing the app. */
async function seedAccount(services, server, { journey, phrases, seed }) {
  await openAccount(services, { token: 'test-token', user: server.user });
  const { store, syncEngine, queryClient } = useAccountStore.getState().account;
  await syncEngine.requestSync();
  const journeyId = journey && (await createJourney(store, { ...JOURNEY, ...journey })).id;
  if (phrases.length > 0) {
    const newPhrases = phrases.map((phrase) => ({ source: 'manual', ...phrase }));
    await createPhrases(store, journeyId, newPhrases);
  }
  await seed?.({ store, journeyId, server, services });
  await syncEngine.requestSync();
  await syncEngine.stop();
  await store.close();
  queryClient.clear();
  useAccountStore.setState({ account: null });
  server.requests = [];
  return journeyId;
}

/**
 * Launches the whole app at `url`, on real SQLite and a fake server. By default a free user is
 * signed in and has a Japanese journey. Timers are fake.
 *
 * `journey` overrides that journey's fields, or is null for none. `seed` writes further data.
 */
export async function renderApp({
  url = '/',
  isSignedIn = true,
  isPremium = false,
  user = {},
  journey = {},
  phrases = [],
  seed = undefined,
  handlers = {},
  services: serviceOverrides = {},
} = {}) {
  jest.useFakeTimers();
  const services = { ...createFakeServices(), ...serviceOverrides };
  activeServices = services;
  const server = installFakeServer({
    user: {
      id: randomUUID(),
      email: 'sam@example.com',
      displayName: 'Sam',
      uiLocale: 'en',
      ...user,
    },
    entitlement: isPremium ? PREMIUM_ENTITLEMENT : FREE_ENTITLEMENT,
  });
  Object.assign(server.handlers, handlers);
  const journeyId = isSignedIn
    ? await seedAccount(services, server, { journey, phrases, seed })
    : null;

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(100);

  async function setOnline(isOnline) {
    server.isReachable = isOnline;
    await act(async () => services.network.setOnline(isOnline));
  }
  return { services, server, journeyId, setOnline };
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

/** Presses a button that ignores taps just after it appears. */
export async function pressGuarded(name) {
  await screen.findByRole('button', { name });
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await press(name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}
