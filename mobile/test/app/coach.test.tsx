import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { addExchanges, addQuestion, EMPTY_THREAD } from '@/features/coach/thread';
import { setDocument } from '@/storage/documents';
import { findPhraseByTarget } from '@/storage/phraseQueries';
import { HttpRefusal } from '@test/fakeServer';
import { advanceTime, getStore, press, renderApp, typeText } from '@test/renderApp';

const HOUR_MS = 3_600_000;
const QUESTION = 'How do I say I miss you?';
const HISTORY_ROUTE = 'GET /journeys/{journeyId}/coach-history';
const CARD = {
  origin: 'phrasebook',
  target: '会いたい',
  targetLang: 'ja',
  reading: 'あいたい',
  romanization: 'aitai',
  meaning: 'I miss you',
  meaningLang: 'en',
  example: '早く会いたいな。',
  exampleMeaning: 'I want to see you soon.',
  note: 'Literally, I want to meet you.',
  noteLang: 'en',
  speechRegister: 'intimate',
};

function buildStatus(remainingQuestions) {
  const resetsAt = new Date(Date.now() + HOUR_MS).toISOString();
  return { isModelConfigured: false, questionLimit: 10, remainingQuestions, resetsAt };
}

function buildExchange(sequenceNumber, fields = {}) {
  const reply = { kind: 'text', text: `Reply ${sequenceNumber}` };
  return { id: `id-${sequenceNumber}`, sequenceNumber, text: 'Question', reply, ...fields };
}

function answerWith(reply) {
  return ({ body }) => ({
    exchange: buildExchange(100, { id: body.messageId, text: body.text, reply }),
    status: buildStatus(9),
  });
}

function refuseWith(status, code) {
  return () => {
    throw new HttpRefusal(status, code);
  };
}

async function renderCoach({ reply = { kind: 'card', card: CARD }, handlers, ...options } = {}) {
  const app = await renderApp({
    url: '/coach',
    handlers: {
      'GET /coach/status': () => buildStatus(10),
      [HISTORY_ROUTE]: () => ({ exchanges: [], hasMore: false }),
      'GET /journeys/{journeyId}/lessons': () => ({
        lessons: [{ id: 'dinner-parents', situationId: 'dinner-parents', phraseCount: 8 }],
        hasPhrasebook: true,
      }),
      'POST /coach': answerWith(reply),
      ...handlers,
    },
    ...options,
  });
  await screen.findByLabelText('Your question');
  return app;
}

async function askQuestion(text = QUESTION) {
  await typeText('Your question', text);
  await press('Send');
}

const storeThread =
  (thread) =>
  ({ store, journeyId }) =>
    setDocument(store, `coachThread:${journeyId}`, thread);

describe('a card', () => {
  test('acceptance 5: Save to Log stores a coach phrase with every field of the card', async () => {
    const { journeyId } = await renderCoach();
    await askQuestion();

    await press('Save to Log');

    expect(await findPhraseByTarget(getStore(), journeyId, '会いたい')).toMatchObject({
      source: 'coach',
      reading: 'あいたい',
      romanization: 'aitai',
      example: '早く会いたいな。',
      tip: 'Literally, I want to meet you.',
    });
  });

  test('of the picture dictionary is saved with that source', async () => {
    const card = { ...CARD, origin: 'dictionary' };
    const { journeyId } = await renderCoach({ reply: { kind: 'card', card } });
    await askQuestion();

    await press('Save to Log');

    expect((await findPhraseByTarget(getStore(), journeyId, '会いたい')).source).toBe('dictionary');
  });

  test('shows its register and its origin', async () => {
    await renderCoach();

    await askQuestion();

    expect(await screen.findByText('Intimate')).toBeVisible();
    expect(screen.getByText('Phrasebook')).toBeVisible();
  });

  test('can be played slowly', async () => {
    const { services } = await renderCoach();
    await askQuestion();

    await press('Play 会いたい slowly');

    expect(services.speech.speak).toHaveBeenCalledWith('会いたい', 'ja', 0.6);
  });
});

describe('another reply', () => {
  test('in plain text opens Phrase Edit prefilled', async () => {
    const text = 'Say "会いたい" softly.';
    await renderCoach({ reply: { kind: 'text', text } });
    await askQuestion();

    await press('Save to Log');

    expect(await screen.findByDisplayValue('会いたい')).toBeVisible();
    expect(screen.getByDisplayValue(text)).toBeVisible();
  });

  test('about politeness is worded from the register', async () => {
    await renderCoach({ reply: { kind: 'politeness', card: CARD } });

    await askQuestion('Is this polite?');

    expect(await screen.findByText(/is intimate. Keep it for the two of you/)).toBeVisible();
  });

  test('without a match offers near phrases, which can be asked for', async () => {
    const reply = { kind: 'no_match', reason: 'unknown_phrase', nearCards: [CARD] };
    const { server } = await renderCoach({ reply });
    await askQuestion("I don't miss you");

    fireEvent.press(await screen.findByText('会いたい'));
    await advanceTime(10);

    expect(server.listBodies('POST /coach')[1].text).toBe('I miss you');
  });
});

describe('the quota', () => {
  test('acceptance 4: with 10 questions used, the input is disabled and the button opens the Paywall', async () => {
    await renderCoach({ handlers: { 'GET /coach/status': () => buildStatus(0) } });
    await screen.findByText('0 questions left');
    expect(screen.getByLabelText('Your question')).toBeDisabled();

    await press('Get more questions');

    expect(screen).toHavePathname('/paywall');
  });

  test('is counted down by an answer', async () => {
    await renderCoach();

    await askQuestion();

    expect(await screen.findByText('9 questions left')).toBeVisible();
  });

  test('disables the input after a 429', async () => {
    const { server } = await renderCoach();
    server.handlers['POST /coach'] = refuseWith(429, 'coach_quota_exceeded');
    server.handlers['GET /coach/status'] = () => buildStatus(0);

    await askQuestion();

    await screen.findByText('0 questions left');
    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });

  test('returns at its reset time while the screen stays open', async () => {
    const status = { ...buildStatus(0), resetsAt: new Date(Date.now() + 30_000).toISOString() };
    const { server } = await renderCoach({ handlers: { 'GET /coach/status': () => status } });
    await screen.findByText('0 questions left');
    server.handlers['GET /coach/status'] = () => buildStatus(10);

    await advanceTime(30_000);

    expect(await screen.findByText('10 questions left')).toBeVisible();
  });
});

describe('a question', () => {
  test('shows the typing state until its reply arrives', async () => {
    let releaseResponse;
    const release = new Promise((resolve) => (releaseResponse = resolve));
    const answer = answerWith({ kind: 'card', card: CARD });
    const respondLater = (request) => release.then(() => answer(request));
    await renderCoach({ handlers: { 'POST /coach': respondLater } });
    await askQuestion();
    expect(await screen.findByLabelText('The coach is thinking')).toBeVisible();

    releaseResponse();

    await screen.findByText('会いたい');
    expect(screen.queryByLabelText('The coach is thinking')).toBeNull();
  });

  test('that failed says why', async () => {
    await renderCoach({ handlers: { 'POST /coach': refuseWith(504, 'model_timeout') } });

    await askQuestion();

    expect(await screen.findByText(/The coach took too long/)).toBeVisible();
  });

  test('that failed is retried with the same message id', async () => {
    const { server } = await renderCoach({
      handlers: { 'POST /coach': refuseWith(502, 'model_unavailable') },
    });
    await askQuestion();
    server.handlers['POST /coach'] = answerWith({ kind: 'card', card: CARD });

    await press('Try again');

    await screen.findByText('会いたい');
    const [first, second] = server.listBodies('POST /coach');
    expect(second).toEqual(first);
  });

  test('that failed can be removed', async () => {
    await renderCoach({ handlers: { 'POST /coach': refuseWith(502, 'model_unavailable') } });
    await askQuestion();

    await press('Remove');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('that was being sent when the app closed shows as failed', async () => {
    await renderCoach({ seed: storeThread(addQuestion(EMPTY_THREAD, 'id-1', QUESTION)) });

    expect(await screen.findByText('The app closed before the answer arrived.')).toBeVisible();
  });

  test('over 1,000 characters stays in the input with an error', async () => {
    await renderCoach();

    await askQuestion('a'.repeat(1001));

    expect(screen.getByText('Please keep this to 1,000 characters.')).toBeVisible();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('a'.repeat(1001));
  });

  test('cannot be sent offline', async () => {
    const { setOnline } = await renderCoach();
    await setOnline(false);

    await typeText('Your question', QUESTION);

    expect(screen.getByText(/The coach needs a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the chip', () => {
  test('"How do I say…" wraps what is already typed', async () => {
    await renderCoach();
    await typeText('Your question', 'goodnight');

    await press('How do I say…');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('How do I say “goodnight”?');
  });

  test('"Is this polite?" asks about the latest card', async () => {
    await renderCoach();
    await askQuestion();

    await press('Is this polite?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is “会いたい” polite?');
  });

  test('of a scenario opens its lesson', async () => {
    await renderCoach();

    await press('Dinner with the parents');

    expect(screen).toHavePathname('/lessons/dinner-parents');
  });
});

describe('the history', () => {
  test('is readable while the server is unreachable', async () => {
    await renderCoach({
      seed: storeThread(addExchanges(EMPTY_THREAD, [buildExchange(1)])),
      handlers: { [HISTORY_ROUTE]: refuseWith(503, 'service_unavailable') },
    });

    expect(await screen.findByText('Reply 1')).toBeVisible();
  });

  test('loads the older page at the end of the list', async () => {
    const getPage = ({ url }) =>
      url.searchParams.get('before') === '2'
        ? { exchanges: [buildExchange(1)], hasMore: false }
        : { exchanges: [buildExchange(2)], hasMore: true };
    await renderCoach({ handlers: { [HISTORY_ROUTE]: getPage } });
    await screen.findByText('Reply 2');

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('Reply 1')).toBeVisible();
  });

  test("shows another device's questions on return to the tab", async () => {
    const { server } = await renderCoach();
    await act(async () => router.navigate('/log'));
    server.handlers[HISTORY_ROUTE] = () => ({ exchanges: [buildExchange(1)], hasMore: false });

    await act(async () => router.navigate('/coach'));

    expect(await screen.findByText('Reply 1')).toBeVisible();
  });
});

test("the header opens the journey's coach profile", async () => {
  const { journeyId } = await renderCoach();

  await press('Coach profile');

  expect(screen).toHavePathname(`/journeys/${journeyId}`);
});
