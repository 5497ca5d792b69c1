import { screen } from 'expo-router/testing-library';

import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { createJourney } from '@/storage/journeys';
import { listAllPhrases } from '@/storage/phraseQueries';
import { createPhrase } from '@/storage/phrases';
import { HttpRefusal } from '@test/fakeServer';
import { getStore, press, renderApp, typeText } from '@test/renderApp';

const CAT = { target: '猫', meaning: 'cat' };

async function listPairs(journeyId) {
  const phrases = await listAllPhrases(getStore(), journeyId);
  return phrases.map((phrase) => [phrase.target, phrase.meaning]);
}

async function previewText(text, options = {}) {
  const app = await renderApp({ url: '/settings/import', ...options });
  await typeText('Or paste your phrases', text);
  await press('Preview');
  return app;
}

async function chooseFile(bytes, byteCount = bytes.length) {
  const app = await renderApp({ url: '/settings/import' });
  const readBytes = jest.fn(async () => bytes);
  app.services.files.pickFile.mockResolvedValue({ name: 'words.csv', byteCount, readBytes });
  await press(/Choose a file/);
  return { ...app, readBytes };
}

describe('import', () => {
  test("a file headed with the journey's languages is imported", async () => {
    const { journeyId } = await chooseFile(Buffer.from('English;Japanese\r\ncat;猫\r\ndog;犬\r\n'));
    await press('Import 2 phrases');
    expect(await screen.findByText('2 phrases added')).toBeOnTheScreen();
    expect(await listPairs(journeyId)).toEqual([
      ['猫', 'cat'],
      ['犬', 'dog'],
    ]);
  });

  test('the preview lists duplicates and unreadable rows', async () => {
    await previewText('犬,dog\n猫,kitty\n鳥,', { phrases: [CAT] });
    expect(await screen.findByText('kitty')).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('“Meaning” is empty.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 phrase' })).toBeEnabled();
  });

  test('the preview says how many phrases fit the free plan', async () => {
    await previewText(Array.from({ length: 103 }, (_, index) => `語${index},word`).join('\n'), {
      phrases: [CAT],
    });
    expect(await screen.findByText('Your plan has room for 99 more phrases')).toBeOnTheScreen();
    expect(screen.getByText(/^4 phrases will be left out/)).toBeOnTheScreen();
  });

  test('columns can be swapped', async () => {
    const { journeyId } = await previewText('dog,犬');
    await press(/^Column 1/);
    await press('Meaning', 'radio');
    await press('Import 1 phrase');
    expect(await listPairs(journeyId)).toEqual([['犬', 'dog']]);
  });

  test('a header that was not recognized can be marked', async () => {
    await previewText('Hers,Mine\n犬,dog');
    await press('The first row names the columns', 'checkbox');
    expect(await screen.findByRole('button', { name: 'Import 1 phrase' })).toBeEnabled();
  });

  test('going back from the preview keeps the pasted text', async () => {
    await previewText('犬,dog');
    await press('Back');
    expect(screen.getByLabelText('Or paste your phrases')).toHaveDisplayValue('犬,dog');
  });

  test('a file that is not UTF-8 gets a message that says how to save it', async () => {
    await chooseFile(Buffer.from('café,coffee', 'latin1'));
    expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  });

  test('a file past the size limit is refused without being read', async () => {
    const { readBytes } = await chooseFile(Buffer.from(''), 10_000_001);
    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  test('a journey is shared as CSV while offline', async () => {
    const journey = { name: 'Yuki / me ❤️' };
    const { services, setOnline } = await renderApp({
      url: '/settings/export',
      journey,
      phrases: [CAT],
    });
    await setOnline(false);
    await press(/Spreadsheet/);
    expect(services.files.shareFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^Pairakeet-Yuki-me-[\d-]{10}\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringContaining('猫,cat'),
    });
  });

  test('an archived journey can be chosen', async () => {
    async function seed({ store }) {
      const fields = { name: 'Paris', targetLang: 'fr', baseLang: 'en', dailyGoalMin: 5 } as const;
      const { id } = await createJourney(store, { ...fields, status: 'archived' });
      await createPhrase(store, id, { target: 'chat', meaning: 'cat', source: 'manual' });
    }
    const { services } = await renderApp({ url: '/settings/export', seed });
    await press(/^Journey:/);
    await press(/Paris/, 'radio');
    await press(/^Anki/);
    expect(services.files.shareFile.mock.calls[0][0].text).toContain('"chat","cat"');
  });

  test('an account export that fails says so and shares nothing', async () => {
    const refuse = () => {
      throw new HttpRefusal(503, 'service_unavailable');
    };
    const { services } = await renderApp({
      url: '/settings/export',
      handlers: { 'GET /me/export': refuse },
    });
    await press(/All your data/);
    expect(await screen.findByText(getErrorCodeMessage('service_unavailable'))).toBeOnTheScreen();
    expect(services.files.shareFile).not.toHaveBeenCalled();
  });
});
