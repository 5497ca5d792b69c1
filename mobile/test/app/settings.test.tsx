import { getCalendars } from 'expo-localization';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { changeItem } from '@/features/partner/mailbox/mailboxSync';
import { i18n } from '@/i18n';
import { setDocument } from '@/storage/documents';
import { openLocalStore } from '@/storage/openLocalStore';
import { getPhraseCounts } from '@/storage/phraseQueries';
import { useAccountStore } from '@/stores/accountStore';
import { HttpRefusal } from '@test/fakeServer';
import { advanceTime, getStore, press, renderApp, typeText } from '@test/renderApp';
import { addPhrase, playSession } from '@test/testStore';

beforeEach(() => {
  getCalendars.mockReturnValue([{ timeZone: 'UTC' }]);
});

const MINUTE_MS = 60_000;

/** Opens the app at 09:00 UTC on 10 May 2040, with one phrase and a reminder at 19:00. */
async function renderSettings({ url = '/settings', reminderTime = '19:00', ...options } = {}) {
  const app = await renderApp({
    url,
    user: { reminderTime },
    phrases: [{ target: 'おやすみ', meaning: 'goodnight' }],
    handlers: { 'DELETE /auth/session': () => null, 'DELETE /me': () => null },
    seed: ({ services }) => {
      jest.setSystemTime(new Date('2040-05-10T09:00Z'));
      services.push.device.permission = reminderTime ? 'granted' : 'askable';
    },
    ...options,
  });
  await advanceTime(100);
  return { ...app, device: app.services.push.device };
}

/** Counts the phrases that the signed-out account left on the device. */
async function countLocalPhrases({ services, server, journeyId }) {
  const store = await openLocalStore({
    ...services,
    userId: server.user.id,
    getNow: () => new Date(),
    getTimeZone: () => 'UTC',
  });
  const { total } = await getPhraseCounts(store, journeyId);
  await store.close();
  return total;
}

async function waitForWelcome() {
  await screen.findByRole('button', { name: 'Sign in' });
  await advanceTime(100);
}

describe('preferences', () => {
  test('a new name is sent to the server', async () => {
    const { server } = await renderSettings();

    await press(/^Edit your name/);
    await typeText('Your first name', 'Samira');
    await press('Save');

    await screen.findByText('Samira');
    expect(server.user.displayName).toBe('Samira');
  });

  test('the dark theme applies at once', async () => {
    const { services } = await renderSettings();

    await press(/^Theme/);
    await press('Dark', 'radio');

    expect(services.applySystemAppearance).toHaveBeenLastCalledWith(
      expect.objectContaining({ colorScheme: 'dark' }),
    );
  });

  test('the subscription says until when it lasts', async () => {
    await renderSettings({ isPremium: true });

    expect(await screen.findByLabelText(/^You have Premium, Until .*209[89]$/)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const REMINDERS_OFF = { url: '/settings/reminders', reminderTime: null };

  async function toggleReminders(isOn) {
    fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', isOn);
    await advanceTime(100);
  }

  async function pickTime(hour, minute) {
    await press(/^Time, /);
    fireEvent(screen.getByLabelText('Time'), 'change', new Date(2040, 4, 10, hour, minute));
    await advanceTime(100);
  }

  test('permission is not asked while reminders are off', async () => {
    const { device } = await renderSettings(REMINDERS_OFF);

    expect(device.permission).toBe('askable');
  });

  test('turning them on schedules one for this evening', async () => {
    const { device } = await renderSettings(REMINDERS_OFF);

    await toggleReminders(true);

    expect(device.reminders[0]).toMatchObject({
      instant: new Date('2040-05-10T19:00Z'),
      title: 'Time to practise',
    });
  });

  test('turning them off cancels all of them', async () => {
    const { device } = await renderSettings({ url: '/settings/reminders' });
    expect(device.reminders).not.toEqual([]);

    await toggleReminders(false);

    expect(device.reminders).toEqual([]);
  });

  test('a denial leads to the system settings', async () => {
    const { device, services } = await renderSettings(REMINDERS_OFF);
    device.promptAnswer = 'blocked';

    await toggleReminders(true);
    await press('Open phone settings');

    expect(services.push.openSettings).toHaveBeenCalled();
  });

  test('a picked time moves them', async () => {
    const { device } = await renderSettings({ url: '/settings/reminders' });

    await pickTime(21, 45);

    expect(device.reminders[0].time).toBe('21:45');
  });

  test('a time picked during a slow upload is the one that the server keeps', async () => {
    const { server } = await renderSettings(REMINDERS_OFF);
    const updateProfile = server.handlers['PATCH /me'];
    server.handlers['PATCH /me'] = async (request) => {
      server.handlers['PATCH /me'] = updateProfile;
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return updateProfile(request);
    };

    await toggleReminders(true);
    await pickTime(21, 45);
    await advanceTime(5000);

    expect(server.user.reminderTime).toBe('21:45');
  });

  test('a change made offline applies at once and reaches the server later', async () => {
    const { device, server, setOnline } = await renderSettings(REMINDERS_OFF);
    await setOnline(false);

    await toggleReminders(true);
    expect(device.reminders).not.toEqual([]);
    await setOnline(true);
    await advanceTime(100);

    expect(server.user.reminderTime).toBe('19:00');
  });

  test("practising removes today's reminder", async () => {
    const { device, journeyId } = await renderSettings();

    await act(() => playSession(getStore(), journeyId));
    await advanceTime(100);

    expect(device.reminders[0].date).toBe('2040-05-11');
  });

  test('they follow the phone into another time zone', async () => {
    const { device } = await renderSettings();

    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
    await advanceTime(MINUTE_MS);

    expect(device.reminders[0].instant).toEqual(new Date('2040-05-10T10:00Z'));
  });

  test('they follow the interface language', async () => {
    const titleKey = 'settings.reminders.notificationTitle';
    i18n.addResource('de', 'translation', titleKey, 'Zeit zum Üben');
    const { device } = await renderSettings();

    await press(/^App language/);
    await press('Deutsch', 'radio');

    expect(device.reminders[0].title).toBe(i18n.getResource('de', 'translation', titleKey));
  });

  test('a refused token cancels them', async () => {
    const { device, server } = await renderSettings();
    server.handlers['POST /sync'] = () => {
      throw new HttpRefusal(401, 'session_expired');
    };

    await act(() => useAccountStore.getState().account.syncEngine.requestSync());

    await waitForWelcome();
    expect(device.reminders).toEqual([]);
  });
});

describe('sign-out', () => {
  async function signOut(expectedMessage = /^Your phrases and progress are saved/) {
    await press('Sign out');
    await screen.findByText(expectedMessage);
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await waitForWelcome();
  }

  async function signOutOfflineWithNewPhrase() {
    const app = await renderSettings();
    await app.setOnline(false);
    await act(() => addPhrase(getStore(), app.journeyId));
    await signOut(/^1 change hasn't synced/);
    return app;
  }

  test('a synced account leaves no data on the device', async () => {
    const app = await renderSettings();

    await signOut();

    expect(await countLocalPhrases(app)).toBe(0);
  });

  test('a queued write is sent before the session is revoked', async () => {
    const { server, journeyId } = await renderSettings();
    server.requests = [];
    await act(() => addPhrase(getStore(), journeyId));

    await signOut();

    expect(server.listBodies('POST /sync')[0].operations).toHaveLength(1);
    expect(server.requests.at(-1).line).toBe('DELETE /auth/session');
  });

  test('reminders are cancelled', async () => {
    const { device } = await renderSettings();

    await signOut();

    expect(device.reminders).toEqual([]);
  });

  test('a write that could not be sent stays on the device', async () => {
    const app = await signOutOfflineWithNewPhrase();

    expect(await countLocalPhrases(app)).toBe(2);
  });

  test('a challenge result that could not be sent keeps the data on the device', async () => {
    const app = await renderSettings();
    await app.setOnline(false);
    const { account } = useAccountStore.getState();
    await act(() => changeItem(account, 'challenge-id', { kind: 'result', correctCount: 3 }));

    await signOut(/^1 change hasn't synced/);

    expect(await countLocalPhrases(app)).toBe(1);
  });

  test('a session left offline is revoked once, when the connection returns', async () => {
    const { server, setOnline } = await signOutOfflineWithNewPhrase();

    for (const isOnline of [true, false, true]) {
      await setOnline(isOnline);
      await advanceTime(100);
    }

    expect(server.listBodies('DELETE /auth/session')).toHaveLength(1);
  });
});

describe('account deletion', () => {
  const DELETE_SCREEN = { url: '/settings/delete' };

  async function confirmDeletion() {
    await press('Delete my account');
    await press('Delete for good');
  }

  test('an export is offered first', async () => {
    await renderSettings(DELETE_SCREEN);

    await press('Export first');

    expect(screen).toHavePathname('/settings/export');
  });

  test('it removes the data and the reminders from the device', async () => {
    const app = await renderSettings(DELETE_SCREEN);

    await confirmDeletion();

    await waitForWelcome();
    expect(await countLocalPhrases(app)).toBe(0);
    expect(app.device.reminders).toEqual([]);
  });

  test('it needs a connection', async () => {
    const { setOnline } = await renderSettings(DELETE_SCREEN);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a failure is shown and removes nothing', async () => {
    const { server, journeyId } = await renderSettings(DELETE_SCREEN);
    server.handlers['DELETE /me'] = () => {
      throw new HttpRefusal(500, 'internal_error');
    };

    await confirmDeletion();

    expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
    expect((await getPhraseCounts(getStore(), journeyId)).total).toBe(1);
  });
});

test('a failure of the local database during a sync is reported', async () => {
  const { services } = await renderSettings();
  const error = new Error('database or disk is full');
  jest.spyOn(getStore(), 'write').mockRejectedValueOnce(error);

  await act(() => useAccountStore.getState().account.syncEngine.requestSync());

  expect(services.reportError).toHaveBeenCalledWith(error);
});

test('an error that reaches the crash screen is reported', async () => {
  const { services } = await renderSettings();
  const error = new Error('database disk image is malformed');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(getStore(), 'read').mockRejectedValue(error);

  await act(() => setDocument(getStore(), 'anyKey', true));

  await screen.findByText(/^Pairakeet hit a snag/);
  expect(services.reportError).toHaveBeenCalledWith(error);
});
