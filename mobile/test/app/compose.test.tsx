import { fireEvent, screen } from 'expo-router/testing-library';

import { HttpRefusal } from '../fakeServer';
import { buildItem, createPartnerHandlers, WORD } from '../partnerFixtures';
import { advanceTime, press, renderApp, typeText } from '../renderApp';

const PHRASES = [WORD, { target: '猫', meaning: 'Cat' }, { target: '花', meaning: 'Flower' }];

function renderCompose(type, options = {}) {
  const handlers = createPartnerHandlers();
  return renderApp({ url: `/compose?type=${type}`, isPremium: true, handlers, ...options });
}

function failNextSend(server) {
  const handleSend = server.handlers['POST /items'];
  server.handlers['POST /items'] = () => {
    server.handlers['POST /items'] = handleSend;
    throw new HttpRefusal(503, 'service_unavailable');
  };
}

async function recordFor(milliseconds) {
  await press('Record your voice');
  await advanceTime(milliseconds);
  await press('Stop recording');
}

describe('Compose', () => {
  test('a suggestion fills in an encouragement', async () => {
    const { server } = await renderCompose('encouragement');

    await press('So proud of you!');
    await press('Send');

    expect(server.listBodies('POST /items')).toMatchObject([
      { type: 'encouragement', text: 'So proud of you!' },
    ]);
  });

  test.each([
    ['note', 'Write something first.'],
    ['word', 'Add 1 phrase.'],
    ['challenge', 'Add at least 3 phrases.'],
  ])('an empty %s says what it lacks', async (type, expectedError) => {
    await renderCompose(type);

    await press('Send');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('a challenge carries its phrases, their language and the chosen due date', async () => {
    const { server } = await renderCompose('challenge', { phrases: PHRASES });
    await press('From my Log');
    for (const { meaning } of PHRASES) await press(new RegExp(meaning), 'checkbox');
    await press('Done · 3 selected');
    await press(/^Due date/);

    fireEvent(screen.getByLabelText('Due date'), 'change', new Date(2099, 4, 17, 12));
    await press('Send');

    expect(server.listBodies('POST /items')).toMatchObject([
      { type: 'challenge', language: 'ja', phrases: PHRASES, dueDate: '2099-05-17' },
    ]);
  });

  test('a retry sends the same item id and uploads the recording once', async () => {
    const { server } = await renderCompose('note');
    await recordFor(1000);
    failNextSend(server);

    await press('Send');
    await press('Try again');

    const [firstBody, secondBody] = server.listBodies('POST /items');
    expect(secondBody).toEqual({ ...firstBody, recordingId: 'uploaded-recording' });
    expect(server.listBodies('POST /recordings')).toHaveLength(1);
  });

  test('a failed send keeps the draft', async () => {
    const { server } = await renderCompose('note');
    await typeText('Your note', 'See you soon');
    failNextSend(server);

    await press('Send');

    expect(await screen.findByText("That didn't send")).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('See you soon');
  });

  test('offline, it says so and cannot send', async () => {
    const { setOnline } = await renderCompose('note');
    await screen.findByLabelText('Your note');

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('on the free plan, a word leads to the Paywall', async () => {
    await renderCompose('word', { isPremium: false });

    await press('See Premium');

    expect(screen).toHavePathname('/paywall');
  });

  test('leaving a draft asks first', async () => {
    await renderCompose('note', { url: '/partner' });
    await press('Love note');
    await typeText('Your note', 'See you soon');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaving asks first when a phrase is typed but not added yet', async () => {
    await renderCompose('note', { url: '/partner' });
    await press('Word');
    await press('Type a phrase');
    await typeText('Meaning', 'Welcome home');
    await press('Close');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('without a partner, it offers the invite', async () => {
    await renderApp({ url: '/compose' });

    expect(await screen.findByRole('button', { name: 'Invite your partner' })).toBeOnTheScreen();
  });
});

describe('the recorder', () => {
  test('stops by itself after 30 seconds', async () => {
    const { services } = await renderCompose('note');

    await press('Record your voice');
    await advanceTime(31_000);

    expect(services.microphone.isRecording).toBe(false);
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  test('discards a clip that is too short', async () => {
    await renderCompose('note');

    await recordFor(100);

    expect(screen.getByText(/That was too short/)).toBeOnTheScreen();
  });

  test('offers the system settings when permission is denied', async () => {
    const { services } = await renderCompose('note');
    services.microphone.permission = 'denied';

    await press('Record your voice');
    await press('Open settings');

    expect(services.microphone.openSettings).toHaveBeenCalled();
  });
});

describe('Phrase Detail', () => {
  async function openPhrase(options) {
    const app = await renderCompose('note', { url: '/log', phrases: [WORD], ...options });
    await press(/^おかえり/);
    return app;
  }

  test('on the free plan, sends the phrase attached to a note', async () => {
    const { server } = await openPhrase({ isPremium: false });

    await press('Send to Yuki');
    await press('Send');

    expect(server.listBodies('POST /items')).toMatchObject([
      { type: 'note', language: 'ja', phrases: [WORD] },
    ]);
  });

  test('asking about a phrase again sends a new item', async () => {
    const { server } = await openPhrase();

    await press('Ask Yuki');
    await press('Send');
    await press('Ask Yuki');
    await press('Send');

    const [firstItem, secondItem] = server.listBodies('POST /items');
    expect(secondItem.id).not.toBe(firstItem.id);
  });

  test("plays the model voice and the learner's own, and uploads nothing", async () => {
    const { server, services } = await openPhrase();
    await press('Say it and compare');
    await recordFor(1000);

    await press('Play both');

    expect(services.speech.speak).toHaveBeenCalledTimes(1);
    expect(services.audioPlayer.play).toHaveBeenCalledTimes(1);
    expect(server.listBodies('POST /recordings')).toEqual([]);
  });

  test('releases the microphone when the comparison closes', async () => {
    const { services } = await openPhrase();
    await press('Say it and compare');
    await press('Record your voice');

    await press('Close');

    expect(services.microphone.isRecording).toBe(false);
  });
});

describe('a phrase check', () => {
  function renderCheck(fields) {
    const check = buildItem({ type: 'check', phrases: [WORD], ...fields });
    const handlers = { ...createPartnerHandlers([check]), 'POST /items/{id}/answer': () => ({}) };
    return renderApp({ url: `/items/${check.id}`, handlers });
  }

  test('is confirmed with one tap', async () => {
    const { server } = await renderCheck();

    await press('Send answer');

    expect(server.listBodies('POST /items/{id}/answer')).toMatchObject([{ correction: null }]);
  });

  test('from an earlier partner cannot be answered', async () => {
    await renderCheck({ linkId: null });

    expect(await screen.findByText(/no longer linked/)).toBeOnTheScreen();
  });
});
