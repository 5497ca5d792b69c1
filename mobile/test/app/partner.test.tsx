import { act, screen } from 'expo-router/testing-library';

import { dismissJoinRequest } from '@/features/partner/link/inviteCodes';
import { listAllPhrases } from '@/storage/phraseQueries';

import { FREE_ENTITLEMENT, HttpRefusal } from '../fakeServer';
import { buildItem, createPartnerHandlers, LINK, WORD } from '../partnerFixtures';
import { advanceTime, getStore, press, renderApp, typeText } from '../renderApp';
import { getCachedRecording } from '@/storage/recordings';
import { playSession } from '../testStore';

const INVITE = { code: 'K7M2QP', expiresAt: '2099-01-01T00:00:00.000Z' };
const RECORDING = { id: 'recording-1', durationMs: 1500 };

afterEach(dismissJoinRequest);

function renderLinkedApp({ inbox = [], ...options } = {}) {
  return renderApp({ url: '/partner', handlers: createPartnerHandlers(inbox), ...options });
}

/** Handlers of a server on which any code links the user with Yuki. */
function createJoinHandlers() {
  let state = {};
  return { 'GET /link': () => state, 'POST /link/join': () => (state = { link: LINK }) };
}

async function emitEvent(services, type) {
  const socket = services.createSocket.mock.results.at(-1).value;
  await act(async () => socket.onmessage({ data: JSON.stringify({ type }) }));
  await advanceTime(100);
}

describe('linking', () => {
  test('the shared invite holds the code and its link', async () => {
    const handlers = { 'GET /link': () => ({ invite: INVITE }) };
    const { services } = await renderApp({ url: '/partner', handlers });

    await press('Share invite');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/code K7M2QP .* pairakeet:\/\/join\/K7M2QP$/),
    );
  });

  test('an expired invite is not shown', async () => {
    const invite = { ...INVITE, expiresAt: '2020-01-01T00:00:00.000Z' };

    await renderApp({ url: '/partner', handlers: { 'GET /link': () => ({ invite }) } });

    expect(await screen.findByText('Invite your partner')).toBeOnTheScreen();
  });

  test('an invite link fills in the code and does not join by itself', async () => {
    const { server } = await renderApp({ url: '/join/K7M2QP', handlers: createJoinHandlers() });

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7M2QP');
    expect(server.listBodies('POST /link/join')).toEqual([]);
  });

  test('an invite link survives sign-in and skips the journey form', async () => {
    await renderApp({ url: '/join/K7M2QP', isSignedIn: false, handlers: createJoinHandlers() });

    await press('Sign in');
    await press('Link up');

    expect(await screen.findByText('Ready to learn too?')).toBeOnTheScreen();
  });

  test('a typed code is normalized', async () => {
    const { server } = await renderApp({ url: '/partner', handlers: createJoinHandlers() });

    await press('I have an invite code');
    await typeText('Invite code', 'ｋ7m-2 qp');
    await press('Link up');

    expect(server.listBodies('POST /link/join')).toEqual([{ code: 'K7M2QP' }]);
  });

  test('a refused code is explained beside its field', async () => {
    const refuse = () => {
      throw new HttpRefusal(409, 'own_invite');
    };
    await renderApp({ url: '/join/K7M2QP', handlers: { 'POST /link/join': refuse } });

    await press('Link up');

    expect(await screen.findByText(/That's your own code/)).toBeOnTheScreen();
  });

  test('no notification permission is asked without a partner', async () => {
    const { services } = await renderApp({ url: '/partner' });

    await screen.findByText('Invite your partner');

    expect(services.push.register).not.toHaveBeenCalled();
  });

  test('the unlink confirmation says that shared premium ends', async () => {
    const { server, services } = await renderLinkedApp({ isPremium: true });
    server.entitlement = { ...server.entitlement, source: 'partner' };
    await emitEvent(services, 'entitlement.changed');

    await press('Partner options');
    await press('Unlink from Yuki');

    expect(screen.getByText('You lose the Premium that Yuki shares with you')).toBeOnTheScreen();
  });

  test('the couple streak includes a session that was still waiting to sync', async () => {
    const { server, journeyId } = await renderLinkedApp({ url: '/practice' });
    server.handlers['GET /link'] = () => {
      const operations = server.listBodies('POST /sync').flatMap((body) => body.operations);
      return { link: { ...LINK, coupleStreak: operations.length } };
    };
    await playSession(getStore(), journeyId);

    await press('Partner', 'tab');

    expect(await screen.findByText('1-day couple streak')).toBeOnTheScreen();
  });

  test('premium tools lock as soon as the entitlement changes', async () => {
    const { server, services } = await renderLinkedApp({ isPremium: true });
    await screen.findByRole('button', { name: 'Word' });

    server.entitlement = FREE_ENTITLEMENT;
    await emitEvent(services, 'entitlement.changed');

    expect(await screen.findByRole('button', { name: 'Word, needs Premium' })).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  test('an item sent while the socket was down appears when it reconnects', async () => {
    const inbox = [];
    const { services } = await renderLinkedApp({ inbox });
    await screen.findByText(/Nothing from Yuki yet/);

    inbox.push(buildItem({ text: 'Still here' }));
    await emitEvent(services, 'resync');

    expect(await screen.findByText('Still here')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Partner, 1 unread' })).toBeOnTheScreen();
  });

  test('an item read offline is reported after reconnecting', async () => {
    const inbox = [buildItem({ text: 'Good morning' })];
    const { setOnline } = await renderLinkedApp({ inbox });
    await screen.findByText('Good morning');
    await setOnline(false);

    await press(/Good morning/);
    await screen.findByText('Love note from Yuki');
    expect(inbox[0].readAt).toBeNull();
    await setOnline(true);
    await advanceTime(100);

    expect(inbox[0].readAt).not.toBeNull();
  });

  test('a tapped push opens an item that is not cached yet', async () => {
    const inbox = [];
    const { services } = await renderLinkedApp({ inbox });
    await screen.findByText('You & Yuki');
    inbox.push(buildItem({ text: 'Surprise' }));

    await act(async () => services.push.simulate('open', inbox[0].id));

    expect(await screen.findByText('Love note from Yuki')).toBeOnTheScreen();
  });

  test('an item that no longer exists says so', async () => {
    await renderLinkedApp({ url: '/items/unknown' });

    expect(await screen.findByText('This message is no longer here.')).toBeOnTheScreen();
  });

  test('a removed item leaves the inbox', async () => {
    const inbox = [buildItem({ text: 'Old news' })];
    await renderLinkedApp({ inbox });

    await press(/Old news/);
    await press('Remove from Inbox');
    await press('Remove');

    expect(await screen.findByText(/Nothing from Yuki yet/)).toBeOnTheScreen();
    expect(inbox).toEqual([]);
  });

  test('the end of the list loads older items', async () => {
    const inbox = ['Third', 'Second', 'First'].map((text) => buildItem({ text }));

    await renderApp({ url: '/inbox', handlers: createPartnerHandlers(inbox, 2) });

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });
});

describe('a received word', () => {
  const buildWord = (fields) => buildItem({ type: 'word', phrases: [WORD], ...fields });

  test('is saved with its recording', async () => {
    const { journeyId } = await renderLinkedApp({ inbox: [buildWord({ recording: RECORDING })] });

    await press('Save to Log');

    expect(await listAllPhrases(getStore(), journeyId)).toMatchObject([
      { ...WORD, source: 'partner', recordingId: RECORDING.id },
    ]);
  });

  test('asks where to go when no journey has its language', async () => {
    await renderLinkedApp({ inbox: [buildWord({ language: 'ko' })] });

    await press('Save to Log');

    expect(screen.getByText(/This phrase is in Korean/)).toBeOnTheScreen();
  });

  test("replaces the synthetic voice with the partner's, offline too", async () => {
    const phrases = [{ ...WORD, recordingId: RECORDING.id }];
    const { services, setOnline } = await renderLinkedApp({ url: '/log', phrases });
    await screen.findByText(WORD.target);
    await setOnline(false);

    await press('Play おかえり');

    expect([...services.audioPlayer.play.mock.calls[0][0].bytes]).toEqual([7, 8, 9]);
    expect(services.speech.speak).not.toHaveBeenCalled();
  });

  test('has its recording downloaded although an earlier one no longer exists', async () => {
    const inbox = [
      buildWord({ recording: { ...RECORDING, id: 'deleted-recording' } }),
      buildWord({ recording: RECORDING }),
    ];
    const handlers = {
      'GET /recordings/deleted-recording': () => {
        throw new HttpRefusal(404, 'not_found');
      },
      ...createPartnerHandlers(inbox),
    };

    await renderApp({ url: '/partner', handlers });
    await advanceTime(1000);

    expect(await getCachedRecording(getStore(), RECORDING.id)).not.toBeNull();
  });

  test('falls back to the synthetic voice while its recording is unreachable', async () => {
    const phrases = [{ ...WORD, recordingId: RECORDING.id }];
    const { services } = await renderApp({ url: '/log', phrases });

    await press('Play おかえり');

    expect(services.speech.speak).toHaveBeenCalledWith(WORD.target, 'ja', 1);
  });
});
