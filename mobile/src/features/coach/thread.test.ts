import {
  addExchanges,
  addNewestPage,
  addOlderPage,
  addQuestion,
  EMPTY_THREAD,
  listThreadItems,
} from './thread';

/** Exchanges numbered from `newest` down to `oldest`. */
function buildExchanges(newest, oldest) {
  return Array.from({ length: newest - oldest + 1 }, (_, index) => ({
    id: `id-${newest - index}`,
    sequenceNumber: newest - index,
    reply: { kind: 'text' },
  }));
}

const buildThread = (newest, oldest) => addExchanges(EMPTY_THREAD, buildExchanges(newest, oldest));

test('a newest page that overlaps the stored exchanges keeps the older ones', () => {
  const page = { exchanges: buildExchanges(32, 13), hasMore: true };

  const thread = addNewestPage(buildThread(30, 1), page);

  expect(thread).toMatchObject({ exchanges: buildExchanges(32, 1), hasOlderExchanges: false });
});

test('a newest page that leaves a gap replaces the stored exchanges', () => {
  const page = { exchanges: buildExchanges(60, 41), hasMore: true };

  const thread = addNewestPage(buildThread(30, 1), page);

  expect(thread).toMatchObject({ exchanges: page.exchanges, hasOlderExchanges: true });
});

test('a page requested before the latest answer does not remove that answer', () => {
  const page = { exchanges: buildExchanges(30, 11), hasMore: true };

  expect(addNewestPage(buildThread(31, 1), page).exchanges).toEqual(buildExchanges(31, 1));
});

test('a refresh keeps the newest 200 exchanges', () => {
  const page = { exchanges: buildExchanges(250, 231), hasMore: true };

  const thread = addNewestPage(buildThread(250, 1), page);

  expect(thread).toMatchObject({ exchanges: buildExchanges(250, 51), hasOlderExchanges: true });
});

test('the last older page ends the paging', () => {
  const stored = { ...buildThread(30, 11), hasOlderExchanges: true };

  const thread = addOlderPage(stored, { exchanges: buildExchanges(10, 1), hasMore: false });

  expect(thread).toMatchObject({ exchanges: buildExchanges(30, 1), hasOlderExchanges: false });
});

test('history settles a question whose response was lost', () => {
  const stored = addQuestion(EMPTY_THREAD, 'id-1', 'Hello');

  const thread = addNewestPage(stored, { exchanges: buildExchanges(1, 1), hasMore: false });

  expect(thread.pendingQuestions).toEqual([]);
});

test('a failed question keeps its position between the exchanges', () => {
  const withQuestion = addQuestion(buildThread(1, 1), 'failed', 'Hello');

  const thread = addExchanges(withQuestion, buildExchanges(2, 2));

  expect(listThreadItems(thread).map(({ id }) => id)).toEqual(['id-2', 'failed', 'id-1']);
});

test('a retried question moves to the newest position', () => {
  const withQuestion = addQuestion(buildThread(1, 1), 'failed', 'Hello');

  const thread = addQuestion(addExchanges(withQuestion, buildExchanges(2, 2)), 'failed', 'Hello');

  expect(listThreadItems(thread).map(({ id }) => id)).toEqual(['failed', 'id-2', 'id-1']);
});
