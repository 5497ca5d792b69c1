import { fireEvent, screen } from 'expo-router/testing-library';

import { createPhrase, createPhrases, updatePhrase } from '@/storage/phrases';
import { HttpRefusal } from '@test/fakeServer';
import { advanceTime, getStore, press, renderApp, typeText } from '@test/renderApp';
import { listAllPhrases } from '@/storage/phraseQueries';

const PHRASE = { target: 'おやすみ', meaning: 'Goodnight', source: 'manual' };

async function addPhraseAndSync(journeyId) {
  await createPhrase(getStore(), journeyId, PHRASE);
  await advanceTime(1000);
}

async function importPhrasesAndSync(journeyId) {
  await createPhrases(getStore(), journeyId, [PHRASE, { ...PHRASE, target: 'おやすみなさい' }]);
  await advanceTime(1000);
}

/** Makes the server refuse every sync with `code`, and returns the function that ends that. */
function refuseToken(server, code) {
  const acceptSync = server.handlers['POST /sync'];
  server.handlers['POST /sync'] = () => {
    throw new HttpRefusal(401, code);
  };
  return () => {
    server.handlers['POST /sync'] = acceptSync;
    server.requests = [];
  };
}

/** Makes the server reject every operation, and returns the function that ends that. */
function rejectOperations(server, code = 'phrase_limit_reached') {
  const acceptSync = server.handlers['POST /sync'];
  server.handlers['POST /sync'] = (request) => {
    const response = acceptSync(request);
    const rejection = { status: 'rejected', code };
    return {
      ...response,
      results: response.results.map((result) => ({ ...result, ...rejection })),
    };
  };
  return () => (server.handlers['POST /sync'] = acceptSync);
}

test('the app opens from local data when the server is unreachable', async () => {
  const seed = ({ server }) => (server.isReachable = false);
  await renderApp({ url: '/log', phrases: [PHRASE], seed });

  expect(await screen.findByText('おやすみ')).toBeOnTheScreen();
});

test('the offline indicator counts the waiting writes', async () => {
  const { journeyId, setOnline } = await renderApp({ url: '/log' });

  await setOnline(false);
  await addPhraseAndSync(journeyId);

  expect(screen.getByText("You're offline · 1 change will sync later")).toBeOnTheScreen();
});

test('a write made with a refused token is sent after signing in again', async () => {
  const { server, journeyId } = await renderApp({ url: '/log' });
  const acceptToken = refuseToken(server, 'session_expired');
  await addPhraseAndSync(journeyId);

  acceptToken();
  await press('Sign in');
  await advanceTime(1000);

  const operations = server.listBodies('POST /sync').flatMap((body) => body.operations);
  expect(operations).toMatchObject([{ fields: { target: 'おやすみ' } }]);
});

test('an account deleted elsewhere is removed from the device', async () => {
  const { server, services, journeyId } = await renderApp({ url: '/log' });

  refuseToken(server, 'account_deleted');
  await addPhraseAndSync(journeyId);

  expect(services.databaseFiles.listNames()).toEqual([]);
});

test('a token that outlived its database signs nobody in', async () => {
  const seed = ({ services }) =>
    services.secureStorage.write('credentials', { token: 'old', userId: 'reinstalled' });
  await renderApp({ seed });

  expect(screen).toHavePathname('/welcome');
});

test('a rejected write is listed with its text and its cause', async () => {
  const { server, journeyId } = await renderApp({ url: '/log' });
  rejectOperations(server);
  await addPhraseAndSync(journeyId);

  await press(/1 change needs your attention/);

  expect(await screen.findByText(/おやすみ\s+Goodnight/)).toBeOnTheScreen();
  expect(screen.getByText('Your log is full on the free plan.')).toBeOnTheScreen();
});

test('a rejected write can be retried', async () => {
  const { server, journeyId } = await renderApp({ url: '/settings/unsynced' });
  const acceptOperations = rejectOperations(server);
  await addPhraseAndSync(journeyId);

  acceptOperations();
  await press('Try again');
  await advanceTime(1000);

  expect(screen.getByText('All synced')).toBeOnTheScreen();
});

test('all rejected writes can be retried at once', async () => {
  const { server, journeyId } = await renderApp({ url: '/settings/unsynced' });
  const acceptOperations = rejectOperations(server);
  await importPhrasesAndSync(journeyId);

  acceptOperations();
  await press('Retry all');
  await advanceTime(1000);

  expect(await listAllPhrases(getStore(), journeyId)).toHaveLength(2);
});

test('all rejected writes can be discarded at once', async () => {
  const { server, journeyId } = await renderApp({ url: '/settings/unsynced' });
  rejectOperations(server);
  await importPhrasesAndSync(journeyId);

  await press('Discard all');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard all' }).at(-1));

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
});

test('a conflicting edit is shown beside the version that it would replace', async () => {
  const { server, journeyId } = await renderApp({ url: '/settings/unsynced', phrases: [PHRASE] });
  const [phrase] = await listAllPhrases(getStore(), journeyId);
  rejectOperations(server, 'edit_conflict');

  await updatePhrase(getStore(), phrase.id, { meaning: 'Sleep well' });
  await advanceTime(1000);

  expect(await screen.findByText('Sleep well')).toBeOnTheScreen();
  expect(await screen.findByText('Goodnight')).toBeOnTheScreen();
});

test('a slow response with the old profile does not undo a saved name', async () => {
  const user = { id: 'user-1', displayName: null };
  let sendOldProfile;
  const oldProfile = new Promise((resolve) => (sendOldProfile = () => resolve(user)));
  await renderApp({ user, handlers: { 'GET /me': () => oldProfile } });
  await typeText('Your first name', 'Sam');
  await press('Continue');

  sendOldProfile();
  await advanceTime(100);

  expect(screen.getByText('For Yuki')).toBeOnTheScreen();
});

test('an unknown link leads back to Home', async () => {
  await renderApp({ url: '/no/such/screen' });

  await press('Go to Home');

  expect(screen).toHavePathname('/');
});

test('closing an account deletes the temporary files', async () => {
  const { server, services, journeyId } = await renderApp({ url: '/log' });
  refuseToken(server, 'account_deleted');

  await addPhraseAndSync(journeyId);

  expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
