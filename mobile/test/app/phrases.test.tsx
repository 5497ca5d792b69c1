import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { listAllPhrases } from '@/storage/phraseQueries';
import { getStore, press, renderApp, typeText } from '@test/renderApp';

const PHRASES = [
  { target: 'ただいま', romanization: 'tadaima', meaning: "I'm home", tags: ['home'] },
  { target: '大好き', romanization: 'daisuki', meaning: 'I love you', source: 'coach' },
];

const CONFIRMED_PHRASE = {
  target: 'おやすみ',
  meaning: 'Goodnight',
  recordingId: 'recording-1',
  confirmedBy: 'Yuki',
};

async function editTarget(target) {
  await press(/Goodnight/);
  await press('Edit phrase');
  await typeText('Phrase in Japanese', target);
  await press('Save');
}

async function fillNewPhrase(target, meaning) {
  await press('Add a phrase');
  await typeText('Phrase in Japanese', target);
  await typeText('Meaning', meaning);
}

describe('the Log', () => {
  test('filters by source', async () => {
    await renderApp({ url: '/log', phrases: PHRASES });

    await press('Source');
    await press('From the coach', 'radio');

    expect(screen.getByText('大好き')).toBeOnTheScreen();
    expect(screen.queryByText('ただいま')).toBeNull();
  });

  test('filters by tag', async () => {
    await renderApp({ url: '/log', phrases: PHRASES });

    await press('Tags');
    await press('home', 'radio');

    expect(screen.getByText('ただいま')).toBeOnTheScreen();
    expect(screen.queryByText('大好き')).toBeNull();
  });

  test('offers to show all phrases when a search finds none', async () => {
    await renderApp({ url: '/log', phrases: PHRASES });

    await typeText('Search phrases', 'zzz');
    await press('Show all phrases');

    expect(await screen.findByText('大好き')).toBeOnTheScreen();
  });

  test("plays a phrase in the journey's language", async () => {
    const { services } = await renderApp({ url: '/log', phrases: PHRASES });

    await press('Play 大好き');

    expect(services.speech.speak).toHaveBeenCalledWith('大好き', 'ja', 1);
  });

  test('says how to install a missing voice', async () => {
    const { services } = await renderApp({ url: '/log', phrases: PHRASES });
    services.speech.speak.mockResolvedValue('no_voice');

    await press('Play 大好き');

    expect(screen.getByText(/no voice for Japanese.*Settings/)).toBeOnTheScreen();
  });
});

describe('Phrase Edit', () => {
  test('needs a meaning', async () => {
    await renderApp({ url: '/log' });

    await fillNewPhrase('おはよう', '  ');
    await press('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  test('refuses a target over 300 characters and keeps it', async () => {
    await renderApp({ url: '/log' });

    await fillNewPhrase('あ'.repeat(301), 'ah');
    await press('Save');

    expect(screen.getByText('Please keep this to 300 characters.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('あ'.repeat(301))).toBeOnTheScreen();
  });

  test('makes no duplicate', async () => {
    const { journeyId } = await renderApp({ url: '/log', phrases: PHRASES });

    await fillNewPhrase('大好き', 'I really like you');
    await press('Save');

    expect(await listAllPhrases(getStore(), journeyId)).toHaveLength(2);
  });

  test('asks before discarding typed text', async () => {
    await renderApp({ url: '/log' });
    await fillNewPhrase('おはよう', 'Good morning');

    await act(async () => router.back());
    await press('Keep editing');

    expect(screen.getByDisplayValue('おはよう')).toBeOnTheScreen();
  });

  test('leaves without a question once saved', async () => {
    await renderApp({ url: '/log' });

    await fillNewPhrase('おはよう', 'Good morning');
    await press('Save');

    expect(screen).toHavePathname('/log');
  });

  test('shows an edit on Phrase Detail', async () => {
    await renderApp({ url: '/log', phrases: PHRASES });
    await press(/daisuki/);

    await press('Edit phrase');
    await typeText('Meaning', 'I adore you');
    await press('Save');

    expect(await screen.findByText('I adore you')).toBeOnTheScreen();
  });

  test("drops the partner's recording and confirmation of a wording that was replaced", async () => {
    const { journeyId } = await renderApp({ url: '/log', phrases: [CONFIRMED_PHRASE] });

    await editTarget('また明日');

    expect(await listAllPhrases(getStore(), journeyId)).toMatchObject([
      { target: 'また明日', recordingId: null, confirmedBy: null },
    ]);
  });

  test("keeps the partner's recording when only the punctuation changes", async () => {
    const { journeyId } = await renderApp({ url: '/log', phrases: [CONFIRMED_PHRASE] });

    await editTarget('おやすみ！');

    expect(await listAllPhrases(getStore(), journeyId)).toMatchObject([
      { target: 'おやすみ！', recordingId: 'recording-1', confirmedBy: 'Yuki' },
    ]);
  });

  test('leads to the Paywall when the free log is full', async () => {
    const phrases = Array.from({ length: 100 }, (_, index) => ({
      target: `${index}`,
      meaning: 'n',
    }));
    await renderApp({ url: '/phrases/new?target=百&meaning=hundred', phrases });

    await press('Save');

    expect(screen).toHavePathname('/paywall');
  });
});

test("a deleted phrase's link says that it is gone", async () => {
  await renderApp({ url: '/phrases/00000000-0000-4000-8000-000000000000' });

  expect(await screen.findByText('This phrase is gone')).toBeOnTheScreen();
});
