import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findPhraseByTarget } from '@/storage/phraseQueries';
import { useAccountStore } from '@/stores/accountStore';

import { createFakeMicrophone } from '../fakePartnerServices';
import { FREE_ENTITLEMENT, PREMIUM_ENTITLEMENT } from '../fakeServer';
import { advanceTime, getStore, press, renderApp } from '../renderApp';

const STATUS = {
  isConfigured: true,
  isLanguageSupported: true,
  remainingSeconds: 1741,
  resetsAt: '2099-01-01T00:00:00.000Z',
  scenarios: [{ situationId: 'dinner-parents', characters: ['mother'] }],
};
const OPENING = { target: 'お味はどう？', romanization: 'oaji wa dō?', meaning: 'How is it?' };
const REPLY = { target: 'よかった', romanization: 'yokatta', meaning: "I'm glad" };
const HINT = { target: 'おいしいです', romanization: 'oishii desu', meaning: "It's delicious" };

afterEach(() => focusManager.setFocused(undefined));

function renderVoice({ status = {}, microphone = {}, ...options } = {}) {
  return renderApp({
    url: '/voice',
    isPremium: true,
    handlers: { 'GET /voice/status': () => ({ ...STATUS, ...status }) },
    services: { microphone: Object.assign(createFakeMicrophone(), microphone) },
    ...options,
  });
}

function buildTurnMessage(line, turnFields = {}, messageFields = {}) {
  const turn = { character: 'mother', line, correction: null, hint: HINT, isFinal: false };
  return {
    type: 'turn',
    turn: { ...turn, ...turnFields },
    speech: null,
    remainingSeconds: 1700,
    ...messageFields,
  };
}

async function setForeground(isForeground) {
  await act(async () => focusManager.setFocused(isForeground));
  await advanceTime(10);
}

async function changeEntitlement(server, entitlement) {
  server.entitlement = entitlement;
  await act(() => useAccountStore.getState().account.syncEngine.requestSync());
  await advanceTime(10);
}

/** Opens a conversation, with the test in the role of the server. */
async function startConversation(openingFields = {}) {
  const app = await renderVoice({ url: '/voice/dinner-parents' });
  const getSocket = () =>
    app.services.createSocket.mock.results
      .map(({ value }) => value)
      .findLast(({ url }) => url.includes('/voice'));
  async function receive(message) {
    await act(async () => getSocket().onmessage({ data: JSON.stringify(message) }));
    await advanceTime(10);
  }
  async function acceptSocket() {
    await act(() => getSocket().onopen());
    await receive({ type: 'ready', remainingSeconds: 1741 });
  }
  await acceptSocket();
  await receive(buildTurnMessage(OPENING, {}, openingFields));
  const listSentFrames = () => getSocket().send.mock.calls.map(([frame]) => frame);
  return {
    ...app,
    receive,
    acceptSocket,
    getStartMessage: () => JSON.parse(listSentFrames()[0]),
    countRecordings: () => listSentFrames().filter((frame) => typeof frame !== 'string').length,
    closeSocket: (code, reason = '') => act(async () => getSocket().onclose({ code, reason })),
  };
}

async function fireOnTalkButton(eventName, nativeEvent = { pageY: 700 }) {
  const button = screen.getByRole('button', { name: /^(Hold to talk|Tap to send)$/ });
  await act(async () => button.props[eventName]({ nativeEvent }));
}

async function holdTalkButton(durationMs = 1000) {
  await fireOnTalkButton('onResponderGrant');
  await advanceTime(durationMs);
}

async function recordUtterance(durationMs = 1000) {
  await holdTalkButton(durationMs);
  await fireOnTalkButton('onResponderRelease');
}

describe('the scenario picker', () => {
  test('shows the minutes left, rounded up', async () => {
    await renderVoice();

    expect(await screen.findByText('30 min left today')).toBeVisible();
  });

  test.each([
    ['the free plan', { isPremium: false }, 'Part of Premium'],
    ['a missing microphone', { microphone: { isPresent: async () => false } }, 'No microphone'],
    ['a server without voice', { status: { isConfigured: false } }, 'Not set up yet'],
    ['an unsupported language', { status: { isLanguageSupported: false } }, /spoken Japanese/],
    ['used-up minutes', { status: { remainingSeconds: 0 } }, 'No minutes left today'],
  ])('gives way to an explanation of %s', async (_, options, expectedText) => {
    await renderVoice(options);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByText('Choose a scene')).toBeNull();
  });

  test('gives way to the offline state', async () => {
    const { setOnline } = await renderVoice();

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test('acceptance 12: a denied permission shows a notice that opens the settings', async () => {
    const { services } = await renderVoice({ microphone: { permission: 'denied' } });

    await press('Open settings');

    expect(screen.getByText('Microphone is off')).toBeVisible();
    expect(services.microphone.openSettings).toHaveBeenCalledTimes(1);
  });

  test('appears on return from the settings with the permission granted', async () => {
    const { services } = await renderVoice({ microphone: { permission: 'denied' } });

    await setForeground(false);
    services.microphone.permission = 'granted';
    await setForeground(true);

    expect(await screen.findByText('Choose a scene')).toBeVisible();
  });

  test('asks for the permission on first use, and stays put when it is refused', async () => {
    const { services } = await renderVoice({ microphone: { permission: 'undetermined' } });
    services.microphone.requestPermission = async () => (services.microphone.permission = 'denied');

    await press(/^Dinner with the parents/);

    expect(await screen.findByText('Microphone is off')).toBeVisible();
    expect(screen).toHavePathname('/voice');
  });
});

describe("a coach's line", () => {
  test("is read by the device's voice when the server sends no speech", async () => {
    const { services } = await startConversation();

    expect(services.speech.speak.mock.calls).toEqual([[OPENING.target, 'ja', 1]]);
  });

  test("is played and replayed from the server's speech", async () => {
    const { services } = await startConversation({ speech: btoa('\x01\xff') });

    await press(`Play ${OPENING.target}`);

    const expectedCall = [{ bytes: new Uint8Array([1, 255]), format: 'mp3' }, 1];
    expect(services.audioPlayer.play.mock.calls).toEqual([expectedCall, expectedCall]);
    expect(services.speech.speak).not.toHaveBeenCalled();
  });

  test('hides its translation until it is tapped', async () => {
    await startConversation();
    expect(screen.queryByText(OPENING.meaning)).toBeNull();

    fireEvent.press(screen.getByText(OPENING.target));

    expect(screen.getByText(OPENING.meaning)).toBeVisible();
  });

  test('can be saved to the log', async () => {
    const { journeyId } = await startConversation();

    await press('Save to Log');

    const phrase = await findPhraseByTarget(getStore(), journeyId, OPENING.target);
    expect(phrase).toMatchObject({ ...OPENING, source: 'coach' });
  });
});

describe('a recording', () => {
  test('is not sent when the tap is too short', async () => {
    const { countRecordings } = await startConversation();

    await recordUtterance(100);

    expect(screen.getByText(/too short/)).toBeVisible();
    expect(countRecordings()).toBe(0);
  });

  test('is sent by itself after 30 seconds', async () => {
    const { countRecordings } = await startConversation();

    await holdTalkButton(30_200);

    expect(countRecordings()).toBe(1);
  });

  test('is discarded when the 30 seconds end in the cancel area', async () => {
    const { countRecordings } = await startConversation();
    await holdTalkButton();

    await fireOnTalkButton('onResponderMove', { pageY: 400 });
    await advanceTime(30_000);

    expect(countRecordings()).toBe(0);
  });

  test('is started and sent by two taps in tap mode', async () => {
    const { countRecordings } = await startConversation();
    await press('Tap mode');

    await press('Tap to talk');
    await advanceTime(1000);
    await press('Tap to send');

    expect(countRecordings()).toBe(1);
  });

  test('is started and sent by two activations of a screen reader', async () => {
    const { countRecordings } = await startConversation();

    await fireOnTalkButton('onAccessibilityAction');
    await advanceTime(1000);
    await fireOnTalkButton('onAccessibilityAction');

    expect(countRecordings()).toBe(1);
  });

  test('is discarded when a call takes the microphone', async () => {
    const { services, countRecordings } = await startConversation();
    await holdTalkButton();

    services.microphone.isInterrupted = true;
    await advanceTime(200);

    expect(screen.getByText(/was interrupted/)).toBeVisible();
    expect(countRecordings()).toBe(0);
  });

  test('is discarded, and the microphone released, in the background', async () => {
    const { services, acceptSocket, countRecordings } = await startConversation();
    await holdTalkButton();

    await setForeground(false);
    expect(services.microphone.isRecording).toBe(false);
    await setForeground(true);
    await acceptSocket();

    expect(screen.getByText(/was interrupted/)).toBeVisible();
    expect(countRecordings()).toBe(0);
  });

  test('of silence is explained, and not offered for sending again', async () => {
    const { receive } = await startConversation();
    await recordUtterance();

    await receive({ type: 'turn_failed', code: 'voice_no_speech' });

    expect(screen.getByText(/didn't hear any words/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });

  test('can be sent again after an upstream timeout', async () => {
    const { receive, countRecordings } = await startConversation();
    await recordUtterance();
    await receive({ type: 'turn_failed', code: 'voice_timeout' });

    await press('Send again');

    expect(countRecordings()).toBe(2);
  });
});

describe('the connection', () => {
  test('resumes with the transcript when the device is online again', async () => {
    const { receive, setOnline, acceptSocket, getStartMessage } = await startConversation();
    await recordUtterance();
    await receive({ type: 'heard', text: HINT.target });
    await receive(buildTurnMessage(REPLY));

    await setOnline(false);
    expect(screen.getByText("You're offline")).toBeVisible();
    await setOnline(true);
    await acceptSocket();

    expect(getStartMessage().transcript).toEqual([
      { speaker: 'mother', text: OPENING.target },
      { speaker: 'learner', text: HINT.target },
      { speaker: 'mother', text: REPLY.target },
    ]);
  });

  test('resumes when Premium is renewed', async () => {
    const { server, acceptSocket } = await startConversation();
    await changeEntitlement(server, FREE_ENTITLEMENT);
    expect(screen.getByText('Part of Premium')).toBeVisible();

    await changeEntitlement(server, PREMIUM_ENTITLEMENT);
    await acceptSocket();

    expect(screen.getByText('Your turn')).toBeVisible();
  });

  test('counts as lost when an answer never comes', async () => {
    await startConversation();
    await recordUtterance();

    await advanceTime(65_000);

    expect(screen.getByText('Connection lost')).toBeVisible();
    expect(screen.getByText(OPENING.target)).toBeVisible();
  });

  test("shows the server's reason for closing", async () => {
    const { closeSocket } = await startConversation();

    await closeSocket(4400, 'voice_replaced');

    expect(screen.getByText('You started a conversation on another device.')).toBeVisible();
  });

  test('gives way to the summary after the final line', async () => {
    const { receive } = await startConversation();
    await recordUtterance();
    await receive({ type: 'heard', text: HINT.target });
    await receive(buildTurnMessage(REPLY, { isFinal: true }));

    await press('See how you did');

    expect(screen.getByText('Lovely chat!')).toBeVisible();
  });
});
