import { fireEvent, screen } from 'expo-router/testing-library';

import { HttpRefusal } from '@test/fakeServer';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime, press, renderApp, typeText } from '@test/renderApp';

test('a new user is asked for their name after signing in', async () => {
  await renderApp({ isSignedIn: false, user: { displayName: null } });

  await press('Sign in');

  expect(await screen.findByLabelText('Your first name')).toBeOnTheScreen();
});

test('a refused sign-in says so and stays on the welcome screen', async () => {
  const refuse = () => {
    throw new HttpRefusal(400, 'sign_in_failed');
  };
  await renderApp({ isSignedIn: false, handlers: { 'POST /auth/session': refuse } });

  await press('Sign in');

  expect(await screen.findByText("Signing in didn't work. Please try again.")).toBeOnTheScreen();
  expect(screen).toHavePathname('/welcome');
});

test('the callback route finishes a sign-in whose browser reported a dismissal', async () => {
  const secureStorage = createPendingSignIn();
  const { server } = await renderApp({
    isSignedIn: false,
    url: '/auth/callback?code=redirected-code&state=pending-state',
    services: { secureStorage },
  });

  await screen.findByRole('button', { name: 'Start learning' });

  expect(server.listBodies('POST /auth/session')).toEqual([
    { code: 'redirected-code', codeVerifier: 'pending-verifier', redirectUri: 'pairakeet://cb' },
  ]);
});

test('a callback with another state exchanges no code', async () => {
  const { server } = await renderApp({
    isSignedIn: false,
    url: '/auth/callback?code=forged-code&state=other-state',
    services: { secureStorage: createPendingSignIn() },
  });

  await screen.findByRole('button', { name: 'Sign in' });

  expect(server.listBodies('POST /auth/session')).toEqual([]);
});

test('the journey form needs a target language', async () => {
  await renderApp({ journey: null });

  await press('Start learning');

  expect(await screen.findByText('Choose the language you want to learn.')).toBeOnTheScreen();
});

test('a journey is named after the partner', async () => {
  await renderApp({ journey: null });

  await press(/^I want to learn/);
  await typeText('Search languages', 'japan');
  await press(/^Japanese/, 'radio');
  await typeText("Your partner's first name", 'Yuki');
  await press('Start learning');

  expect(await screen.findByText('For Yuki')).toBeOnTheScreen();
});

function createPendingSignIn() {
  const { secureStorage } = createFakeServices();
  secureStorage.write('pendingSignIn', {
    state: 'pending-state',
    codeVerifier: 'pending-verifier',
    redirectUri: 'pairakeet://cb',
  });
  return secureStorage;
}

test('a user can sign out during onboarding', async () => {
  await renderApp({ journey: null });

  await press('Sign out');
  await advanceTime(1000);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a user can sign out while the first sync fails', async () => {
  const refuse = () => {
    throw new HttpRefusal(503, 'unexpected');
  };
  await renderApp({ isSignedIn: false, handlers: { 'POST /sync': refuse } });
  await press('Sign in');

  await press('Sign out');
  await advanceTime(1000);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
