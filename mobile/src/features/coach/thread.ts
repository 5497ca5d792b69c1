import type { AppErrorCode } from '@/api/errors';
import type { CoachExchange, CoachHistoryPage } from '@/api/generated';

/** Older exchanges are dropped from the device at each refresh, and paged in again on demand. */
const MAX_CACHED_EXCHANGE_COUNT = 200;

/** A question without a reply. It is being sent while its request runs, and has failed otherwise. */
export interface PendingQuestion {
  id: string;
  text: string;
  /** The newest exchange's number when the question was last sent, which keeps its position. */
  afterSequenceNumber: number;
  /** Null until a request fails, so also after the app was closed during one. */
  errorCode: AppErrorCode | null;
}

/** A journey's conversation, as stored on the device. */
export interface Thread {
  /** Newest first. */
  exchanges: CoachExchange[];
  hasOlderExchanges: boolean;
  /** Newest first. */
  pendingQuestions: PendingQuestion[];
}

export type ThreadItem = CoachExchange | PendingQuestion;

export const EMPTY_THREAD: Thread = {
  exchanges: [],
  hasOlderExchanges: false,
  pendingQuestions: [],
};

/** Newest first. */
export function listThreadItems({ exchanges, pendingQuestions }: Thread): ThreadItem[] {
  const getPosition = (item: ThreadItem): number =>
    'reply' in item ? item.sequenceNumber : item.afterSequenceNumber + 0.5;
  return [...pendingQuestions, ...exchanges].sort((a, b) => getPosition(b) - getPosition(a));
}

export function getLatestPhrase({ exchanges }: Thread): string | undefined {
  const reply = exchanges[0]?.reply;
  return reply && 'card' in reply ? reply.card.target : undefined;
}

export function addQuestion(thread: Thread, id: string, text: string): Thread {
  const afterSequenceNumber = thread.exchanges[0]?.sequenceNumber ?? 0;
  const question = { id, text, afterSequenceNumber, errorCode: null };
  const { pendingQuestions } = removeQuestion(thread, id);
  return { ...thread, pendingQuestions: [question, ...pendingQuestions] };
}

export function markQuestionFailed(thread: Thread, id: string, errorCode: AppErrorCode): Thread {
  const pendingQuestions = thread.pendingQuestions.map((question) =>
    question.id === id ? { ...question, errorCode } : question,
  );
  return { ...thread, pendingQuestions };
}

export function removeQuestion(thread: Thread, id: string): Thread {
  const pendingQuestions = thread.pendingQuestions.filter((question) => question.id !== id);
  return { ...thread, pendingQuestions };
}

/** An exchange also settles the pending question with its id, whose response may have been lost. */
export function addExchanges(thread: Thread, exchanges: CoachExchange[]): Thread {
  const addedIds = new Set(exchanges.map(({ id }) => id));
  const isNotAdded = ({ id }: ThreadItem): boolean => !addedIds.has(id);
  return {
    ...thread,
    exchanges: [...thread.exchanges.filter(isNotAdded), ...exchanges].sort(
      (a, b) => b.sequenceNumber - a.sequenceNumber,
    ),
    pendingQuestions: thread.pendingQuestions.filter(isNotAdded),
  };
}

export function addOlderPage(thread: Thread, page: CoachHistoryPage): Thread {
  return { ...addExchanges(thread, page.exchanges), hasOlderExchanges: page.hasMore };
}

export function addNewestPage(thread: Thread, page: CoachHistoryPage): Thread {
  const oldest = page.exchanges.at(-1);
  const merged = addExchanges(thread, page.exchanges);
  if (!oldest || !page.hasMore) {
    return { ...merged, hasOlderExchanges: false };
  }
  // A page that does not reach the stored exchanges leaves a gap, so those are dropped.
  const hasGap = !thread.exchanges.some(({ id }) => id === oldest.id);
  const keptCount = hasGap ? merged.exchanges.indexOf(oldest) + 1 : MAX_CACHED_EXCHANGE_COUNT;
  return {
    ...merged,
    exchanges: merged.exchanges.slice(0, keptCount),
    hasOlderExchanges: hasGap || thread.hasOlderExchanges || merged.exchanges.length > keptCount,
  };
}
