import { act, screen } from 'expo-router/testing-library';

import { createJourney, listJourneys, updateJourney } from '@/storage/journeys';
import { getPhraseCounts } from '@/storage/phraseQueries';
import { useAccountStore } from '@/stores/accountStore';
import { FREE_ENTITLEMENT, HttpRefusal, PREMIUM_ENTITLEMENT } from '@test/fakeServer';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime, getStore, press, renderApp, typeText } from '@test/renderApp';
import { addPhrase } from '@test/testStore';

import { buildFakeBilling } from '../../dev/services/fakeBilling';

const ITALIAN = { name: 'For Nonna', targetLang: 'it', baseLang: 'en', dailyGoalMin: 5 };

const findButton = (name) => screen.findByRole('button', { name });

describe('Journeys', () => {
  /** Creates a journey that is newer than the first, and so is not the default one. */
  function createLaterJourney(store, fields = {}) {
    jest.setSystemTime(Date.now() + 1000);
    return createJourney(store, { ...ITALIAN, ...fields });
  }

  const seedArchived = ({ store }) => createLaterJourney(store, { status: 'archived' });

  /** A premium user with a second journey that holds a phrase, whose plan then ends. */
  async function renderAfterDowngrade() {
    let secondJourneyId;
    const { server } = await renderApp({
      isPremium: true,
      seed: async ({ store }) => {
        secondJourneyId = (await createLaterJourney(store)).id;
        await addPhrase(store, secondJourneyId);
      },
    });
    await press(/Switch journey$/);
    await press(/^For Nonna/, 'radio');
    server.entitlement = FREE_ENTITLEMENT;
    await act(() => useAccountStore.getState().account.syncEngine.requestSync());
    await screen.findByText('This journey is read-only');
    return secondJourneyId;
  }

  test('a second journey on the free plan leads to the Paywall', async () => {
    await renderApp({ url: '/journeys' });

    await press('New journey');

    expect(screen).toHavePathname('/paywall');
  });

  test('restoring a journey beyond the free limit leads to the Paywall', async () => {
    await renderApp({ url: '/journeys', seed: seedArchived });

    await press('Restore');

    expect(screen).toHavePathname('/paywall');
  });

  test('a restored journey can be made the active one', async () => {
    await renderApp({ url: '/journeys', isPremium: true, seed: seedArchived });

    await press('Restore');
    await press('Switch to this journey');
    await press('Back');

    expect(await findButton('For Nonna. Switch journey')).toBeOnTheScreen();
  });

  test('a sixth journey on Premium asks to archive one', async () => {
    await renderApp({
      url: '/journeys/new',
      isPremium: true,
      seed: ({ store }) => Promise.all([1, 2, 3, 4].map(() => createJourney(store, ITALIAN))),
    });

    expect(await screen.findByText(/^Your plan has room for 5 journeys/)).toBeOnTheScreen();
  });

  test('a downgrade deletes no journey and no phrase', async () => {
    const journeyId = await renderAfterDowngrade();

    expect(await listJourneys(getStore())).toHaveLength(2);
    expect((await getPhraseCounts(getStore(), journeyId)).total).toBe(1);
  });

  test('keeping a read-only journey makes the other one read-only', async () => {
    await renderAfterDowngrade();

    await press('Keep this journey');
    await press('Keep it');
    await advanceTime(100);

    expect(screen.queryByText('This journey is read-only')).toBeNull();
    await press(/Switch journey$/);
    await press(/^For Yuki, /, 'radio');
    expect(await screen.findByText('This journey is read-only')).toBeOnTheScreen();
  });

  test('the form saves the name and the coach profile', async () => {
    await renderApp({ url: '/journeys' });

    await press('Edit For Yuki');
    await typeText('Journey name', ' Osaka trip ');
    await typeText('Region or dialect', 'Kansai');
    await press('Advanced', 'radio');
    await press('Save');

    await findButton('Edit Osaka trip');
    expect(await listJourneys(getStore())).toMatchObject([
      { name: 'Osaka trip', variety: 'Kansai', level: 'advanced' },
    ]);
  });

  test('saving the form keeps a field that changed elsewhere meanwhile', async () => {
    const { journeyId } = await renderApp({ url: '/journeys' });
    await press('Edit For Yuki');
    await typeText('Journey name', 'Osaka trip');

    await act(() => updateJourney(getStore(), journeyId, { dailyGoalMin: 20 }));
    await press('Save');

    await findButton('Edit Osaka trip');
    expect(await listJourneys(getStore())).toMatchObject([{ dailyGoalMin: 20 }]);
  });

  test('a name over 40 characters is refused', async () => {
    await renderApp({ url: '/journeys' });

    await press('Edit For Yuki');
    await typeText('Journey name', 'あ'.repeat(41));
    await press('Save');

    expect(await screen.findByText('Please keep this to 40 characters.')).toBeOnTheScreen();
  });

  test('an archived journey can be restored from the list', async () => {
    await renderApp({ url: '/journeys' });

    await press('Edit For Yuki');
    await press('Archive this journey');
    await press('Archive');

    expect(await findButton('Restore')).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  const CATALOG = {
    plans: [
      { id: 'monthly', periodMonths: 1 },
      { id: 'yearly', periodMonths: 12 },
    ],
    freeLimits: FREE_ENTITLEMENT.limits,
    premiumLimits: { ...PREMIUM_ENTITLEMENT.limits, coachQuestionsPerDay: 250 },
  };

  /** With no `outcome`, the Billing is the release's. */
  async function renderPaywall({ outcome = undefined, entitlement = FREE_ENTITLEMENT } = {}) {
    const promptOutcome = async () => outcome;
    const createBilling = buildFakeBilling({ ...createFakeServices(), promptOutcome });
    return renderApp({
      url: '/paywall',
      services: outcome ? { createBilling } : {},
      seed: ({ server }) => {
        server.entitlement = entitlement;
        Object.assign(server.handlers, {
          'GET /billing/plans': () => CATALOG,
          'GET /billing/entitlement': () => server.entitlement,
          'POST /billing/receipts': () => (server.entitlement = PREMIUM_ENTITLEMENT),
        });
      },
    });
  }

  test("the comparison shows the server's limits", async () => {
    await renderPaywall();

    const label = 'Coach questions a day. Free: 10. Premium: 250.';
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('the release shows the plans and says that it cannot sell them', async () => {
    await renderPaywall();

    expect(await screen.findByText("Purchases aren't available in this build.")).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
  });

  test('a purchase submits the receipt of the chosen plan', async () => {
    const { server } = await renderPaywall({ outcome: 'succeeded' });

    await press(/^Monthly/, 'radio');
    await press('Get Premium');

    await screen.findByText('Welcome to Premium!');
    expect(server.listBodies('POST /billing/receipts')).toEqual([
      { receipt: expect.stringMatching(/^fake:monthly:/) },
    ]);
  });

  test.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The store couldn't complete the purchase/],
  ])('a %s purchase says so and submits nothing', async (outcome, expectedMessage) => {
    const { server } = await renderPaywall({ outcome });

    await press('Get Premium');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.listBodies('POST /billing/receipts')).toEqual([]);
  });

  test('a receipt that the server refuses grants nothing', async () => {
    const { server } = await renderPaywall({ outcome: 'succeeded' });
    server.handlers['POST /billing/receipts'] = () => {
      throw new HttpRefusal(400, 'receipt_invalid');
    };

    await press('Get Premium');

    expect(await screen.findByText("We couldn't confirm that purchase.")).toBeOnTheScreen();
    expect(await findButton('Get Premium')).toBeOnTheScreen();
  });

  test('restore finishes a purchase whose receipt did not reach the server', async () => {
    const { server } = await renderPaywall({ outcome: 'succeeded' });
    await findButton('Get Premium');
    server.isReachable = false;
    await press('Get Premium');
    await screen.findByText(/^If you were charged/);

    server.isReachable = true;
    await press('Restore purchase');

    expect(await screen.findByText('Welcome to Premium!')).toBeOnTheScreen();
  });

  test('restore without a purchase says that there is none', async () => {
    await renderPaywall({ outcome: 'succeeded' });

    await press('Restore purchase');

    expect(await screen.findByText('We found no active purchase to restore.')).toBeOnTheScreen();
  });

  test('premium through the partner is shown instead of the plans', async () => {
    const entitlement = { ...PREMIUM_ENTITLEMENT, source: 'partner' };
    await renderPaywall({ outcome: 'succeeded', entitlement });

    await screen.findByText('What you get');

    expect(screen.getByText('Premium through your partner')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
  });
});
