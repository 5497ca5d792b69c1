import { screen } from 'expo-router/testing-library';

import { updateJourney } from '@/storage/journeys';
import { listLessonProgress, saveLessonProgress } from '@/storage/lessonProgress';
import { findPhraseByTarget, getPhraseCounts } from '@/storage/phraseQueries';
import { getJourneyStats } from '@/storage/progress';
import { HttpRefusal } from '@test/fakeServer';
import { advanceTime, getStore, press, pressGuarded, renderApp, typeText } from '@test/renderApp';

const LIST_ROUTE = 'GET /journeys/{journeyId}/lessons';
const LESSON_ROUTE = 'GET /journeys/{journeyId}/lessons/{lessonId}';
const CREATE_ROUTE = 'POST /journeys/{journeyId}/lessons';

const PHRASES = [
  { id: 'love', target: '愛してる', meaning: 'I love you', note: 'Said rarely.' },
  {
    id: 'love-too',
    target: '私も',
    meaning: 'Me too',
    variants: [
      { speakerGender: 'female', listenerGender: null, target: '私も', romanization: null },
      { speakerGender: 'male', listenerGender: null, target: '僕も', romanization: null },
    ],
  },
  { id: 'kiss', target: 'キスして', meaning: 'Kiss me' },
].map((phrase) => ({
  origin: 'phrasebook',
  targetLang: 'ja',
  meaningLang: 'en',
  speechRegister: 'intimate',
  ...phrase,
}));

const LESSON = {
  id: 'love',
  situationId: 'love',
  origin: 'phrasebook',
  title: 'Saying I love you',
  targetLang: 'ja',
  meaningLang: 'en',
  etiquette: 'Affection is often shown more than said.',
  etiquetteLang: 'en',
  phrases: PHRASES,
  dialogue: [{ target: '大好き', meaning: 'I adore you', replyPhraseId: 'love-too' }],
};
const OWN_LESSON = { ...LESSON, id: 'own', situationId: null, origin: 'model', title: 'Grandma' };
const DIALOGUE_STEP_INDEX = 3;
const CHECK_STEP_INDEX = 4;

function buildList(fields = {}) {
  const lessons = ['morning-night', 'love', 'missing', 'date', 'home'].map((id) => ({
    id,
    situationId: id,
    origin: 'phrasebook',
    title: id,
    phraseCount: PHRASES.length,
  }));
  return { lessons, isModelConfigured: false, hasPhrasebook: true, hasDictionary: true, ...fields };
}

function buildStatus(fields = {}) {
  const resetsAt = new Date(Date.now() + 3_600_000).toISOString();
  return { isModelConfigured: true, remainingQuestions: 5, questionLimit: 10, resetsAt, ...fields };
}

function renderLessons(url, { handlers = {}, progress = [], ...options } = {}) {
  return renderApp({
    url,
    handlers: {
      [LIST_ROUTE]: () => buildList(),
      [LESSON_ROUTE]: () => LESSON,
      'GET /coach/status': () => buildStatus(),
      ...handlers,
    },
    seed: async ({ store, journeyId }) => {
      for (const fields of progress) {
        await saveLessonProgress(store, journeyId, { isCompleted: false, ...fields });
      }
    },
    ...options,
  });
}

async function resumeLesson(completedCount, options = {}) {
  const progress = [{ lessonId: 'love', completedCount }];
  const app = await renderLessons('/lessons/love', { progress, ...options });
  await press('Continue lesson');
  return app;
}

/** The check asks for a meaning and for a target in turn, in a random order of phrases. */
async function answerCheck() {
  for (const index of PHRASES.keys()) {
    const [givenField, askedField] = index % 2 ? ['meaning', 'target'] : ['target', 'meaning'];
    await press(PHRASES.find((phrase) => screen.queryByText(phrase[givenField]))[askedField]);
    await pressGuarded('Continue');
  }
}

const buildLog = (count) =>
  Array.from({ length: count }, (_, index) => ({ target: `語${index}`, meaning: `word ${index}` }));

describe('the lesson list', () => {
  test('Home leads with a started lesson and leaves out a completed one', async () => {
    await renderLessons('/', {
      progress: [
        { lessonId: 'morning-night', completedCount: 5, isCompleted: true },
        { lessonId: 'home', completedCount: 1 },
      ],
    });

    const cards = await screen.findAllByRole('button', { name: /, \d.* phrases/ });

    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      'At home, 1 of 3 phrases',
      'Saying I love you, 3 phrases · 3 min',
      'Missing each other, 3 phrases · 3 min',
    ]);
  });

  test('it offers an own situation when the server has a model', async () => {
    const handlers = { [LIST_ROUTE]: () => buildList({ isModelConfigured: true }) };
    await renderLessons('/lessons', { handlers });

    await press(/^Your own situation/);

    expect(await screen.findByLabelText('The situation')).toBeVisible();
  });

  test('a language without lessons or a dictionary offers an import', async () => {
    const list = buildList({ lessons: [], hasPhrasebook: false, hasDictionary: false });
    await renderLessons('/lessons', { handlers: { [LIST_ROUTE]: () => list } });

    expect(await screen.findByRole('button', { name: /^Import a word list/ })).toBeVisible();
    expect(screen.queryByText('Picture dictionary')).toBeNull();
  });
});

describe('a lesson', () => {
  test('a phrase is pronounced when it appears', async () => {
    const { services } = await renderLessons('/lessons/love');

    await press('Start lesson');

    expect(services.speech.speak.mock.calls).toEqual([['愛してる', 'ja', 1]]);
  });

  test('a phrase shows its register and its gender variants', async () => {
    await resumeLesson(1);

    expect(screen.getByText('Intimate')).toBeVisible();
    expect(screen.getByText('Said by a man')).toBeVisible();
    expect(screen.getByText('僕も')).toBeVisible();
  });

  test('a change of the coach profile rewords the open lesson', async () => {
    const { server, journeyId } = await resumeLesson(0);
    const phrases = [{ ...PHRASES[0], target: '愛してるよ' }, ...PHRASES.slice(1)];
    server.handlers[LESSON_ROUTE] = () => ({ ...LESSON, phrases });

    await updateJourney(getStore(), journeyId, { speakerGender: 'male' });

    expect(await screen.findByText('愛してるよ')).toBeVisible();
  });

  test('going back a phrase loses no progress', async () => {
    const { journeyId } = await resumeLesson(2);

    await press('Previous phrase');
    await press('Previous phrase');
    await press('Next');

    expect(await listLessonProgress(getStore(), journeyId)).toMatchObject([{ completedCount: 2 }]);
  });

  test('the stage bar opens another stage', async () => {
    await resumeLesson(1);

    await press('Talk: still to come');

    expect(screen.getByRole('heading', { name: 'Pick your reply' })).toBeVisible();
  });

  test('a wrong reply in the dialogue shows the right one', async () => {
    await resumeLesson(DIALOGUE_STEP_INDEX);

    await press('キスして');

    expect(screen.getByText('Not quite')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Right answer: 私も' })).toBeVisible();
  });

  test('finishing the check completes the lesson', async () => {
    const { journeyId } = await resumeLesson(CHECK_STEP_INDEX);

    await answerCheck();

    expect(await listLessonProgress(getStore(), journeyId)).toMatchObject([{ isCompleted: true }]);
  });

  test('the check earns XP and starts a streak', async () => {
    const { journeyId } = await resumeLesson(CHECK_STEP_INDEX);

    await answerCheck();

    expect(await getJourneyStats(getStore(), journeyId)).toMatchObject({ xp: 30, streak: 1 });
  });

  test('a lesson that was opened once opens offline', async () => {
    const { setOnline } = await renderLessons('/');
    await press(/^Saying I love you/);
    await screen.findByText(LESSON.etiquette);
    await press('Back');
    await setOnline(false);
    // Unused queries leave memory after five minutes, so the lesson must come from the store.
    await advanceTime(6 * 60_000);

    await press(/^Saying I love you/);

    expect(await screen.findByText(LESSON.etiquette)).toBeVisible();
  });

  test('a lesson that was never opened says that the device is offline', async () => {
    const { setOnline } = await renderLessons('/');
    await screen.findByText('Saying I love you');
    await setOnline(false);

    await press(/^Saying I love you/);

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeVisible();
  });
});

describe('saving a lesson', () => {
  test("a phrase is saved as the coach's, with its note as the tip", async () => {
    const { journeyId } = await renderLessons('/lessons/love');

    await press('Save all to Log');

    expect(await findPhraseByTarget(getStore(), journeyId, '愛してる')).toMatchObject({
      source: 'coach',
      tip: 'Said rarely.',
    });
  });

  test('a phrase that is already in the Log is not saved again', async () => {
    const phrases = [{ target: '愛してる', meaning: 'I love you' }];
    await renderLessons('/lessons/love', { phrases });

    await press('Save all to Log');

    expect(await screen.findByText('2 phrases saved to your Log')).toBeVisible();
  });

  test('near the limit it says how many fit, and saves those', async () => {
    const { journeyId } = await renderLessons('/lessons/love', { phrases: buildLog(98) });
    expect(await screen.findByText(/^Only 2 of these 3 new phrases fit/)).toBeVisible();

    await press('Save 2 phrases to Log');

    expect((await getPhraseCounts(getStore(), journeyId)).total).toBe(100);
  });

  test('a full Log leads to the Paywall', async () => {
    await renderLessons('/lessons/love', { phrases: buildLog(100) });

    await press('Make room with Premium');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('an own situation', () => {
  const writeLesson = ({ body }) => ({ ...OWN_LESSON, id: body.lessonId });
  const refuseLesson = () => {
    throw new HttpRefusal(503, 'model_unavailable');
  };

  async function submitSituation(handler) {
    const handlers = { [CREATE_ROUTE]: handler, [LESSON_ROUTE]: () => OWN_LESSON };
    const app = await renderLessons('/lessons/new', { handlers });
    await typeText('The situation', 'We visit Grandma');
    await press('Write my lesson');
    return app;
  }

  test('the written lesson opens', async () => {
    await submitSituation(writeLesson);

    expect(await screen.findByRole('heading', { name: 'Grandma' })).toBeVisible();
  });

  test('an empty situation is not sent', async () => {
    const { server } = await renderLessons('/lessons/new', {
      handlers: { [CREATE_ROUTE]: writeLesson },
    });

    await press('Write my lesson');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
    expect(server.listBodies(CREATE_ROUTE)).toEqual([]);
  });

  test('a retry repeats the lesson id, so that it is charged once', async () => {
    const { server } = await submitSituation(refuseLesson);

    await press('Try again');

    const [firstBody, secondBody] = server.listBodies(CREATE_ROUTE);
    expect(secondBody).toEqual(firstBody);
  });

  test('a reworded situation gets a new lesson id', async () => {
    const { server } = await submitSituation(refuseLesson);

    await typeText('The situation', 'We visit Grandpa');
    await press('Try again');

    expect(new Set(server.listBodies(CREATE_ROUTE).map((body) => body.lessonId)).size).toBe(2);
  });

  test('nothing can be sent once the quota is used', async () => {
    const handlers = { 'GET /coach/status': () => buildStatus({ remainingQuestions: 0 }) };
    await renderLessons('/lessons/new', { handlers });

    expect(await screen.findByText("That's all for today")).toBeVisible();
    expect(screen.getByRole('button', { name: 'Write my lesson' })).toBeDisabled();
  });

  test('a deleted lesson leaves the list', async () => {
    let lessons = [{ ...OWN_LESSON, phraseCount: 3 }, ...buildList().lessons];
    await renderLessons('/lessons', {
      handlers: {
        [LIST_ROUTE]: () => buildList({ lessons }),
        [LESSON_ROUTE]: () => OWN_LESSON,
        'DELETE /journeys/{journeyId}/lessons/own': () => void (lessons = lessons.slice(1)),
      },
    });
    await press(/^Grandma/);

    await press('Delete lesson');
    await press('Delete');

    expect(await screen.findByText('0 of 5 lessons completed')).toBeVisible();
    expect(screen.queryByText('Grandma')).toBeNull();
  });
});
