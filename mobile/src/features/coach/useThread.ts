import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getErrorCode } from '@/api/errors';
import { askCoach, getCoachHistory } from '@/api/generated';
import type { QueryState } from '@/components/QueryContent';
import { useAccount } from '@/providers/accountContext';
import { useLocalQuery } from '@/providers/queries';
import { getDocument, setDocument, updateDocument } from '@/storage/documents';
import type { Account } from '@/stores/accountStore';

import {
  addExchanges,
  addNewestPage,
  addOlderPage,
  addQuestion,
  EMPTY_THREAD,
  markQuestionFailed,
  removeQuestion,
  type Thread,
} from './thread';
import { COACH_STATUS_KEY } from './useCoachStatus';

// The server gives up on the model at 30 s. The margin lets its refusal, and refund, arrive first.
const ASK_TIMEOUT_MS = 32_000;

interface Question {
  id: string;
  text: string;
}

const getThreadKey = (journeyId: string): string => `coachThread:${journeyId}`;

/** Stores the change, and shows it before the caller's mutation settles. */
async function updateThread(
  { store, queryClient }: Account,
  journeyId: string,
  update: (thread: Thread) => Thread,
): Promise<void> {
  const key = getThreadKey(journeyId);
  const thread = await updateDocument<Thread>(store, key, (value) => update(value ?? EMPTY_THREAD));
  queryClient.setQueryData([key], thread);
}

/** The stored conversation, refreshed from the server whenever the screen gains focus. */
export function useThread(journeyId: string): QueryState<Thread> {
  const account = useAccount();
  const key = getThreadKey(journeyId);
  const stored = useLocalQuery([key], [], (reader) => getDocument<Thread>(reader, key));
  const refresh = useQuery({
    queryKey: [key, 'refresh'],
    queryFn: async () => {
      // The server knows a new journey only after a sync.
      await account.syncEngine.requestSync();
      const { data: page } = await getCoachHistory({
        client: account.apiClient,
        path: { journeyId },
      });
      await updateThread(account, journeyId, (thread) => addNewestPage(thread, page));
      return page;
    },
    subscribed: useIsFocused(),
  });
  return {
    data: stored.data ?? undefined,
    error: stored.isPending ? null : (stored.error ?? refresh.error),
    refetch: refresh.refetch,
  };
}

export interface OlderExchangeLoader {
  load: () => void;
  hasFailed: boolean;
}

export function useOlderExchanges(journeyId: string, thread: Thread): OlderExchangeLoader {
  const account = useAccount();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async () => {
      const { data: page } = await getCoachHistory({
        client: account.apiClient,
        path: { journeyId },
        query: { before: thread.exchanges.at(-1)?.sequenceNumber },
      });
      await updateThread(account, journeyId, (current) => addOlderPage(current, page));
    },
    meta: { isErrorShown: true },
  });
  return {
    load: () => {
      if (thread.hasOlderExchanges && !isPending) mutate();
    },
    hasFailed: isError,
  };
}

export interface QuestionActions {
  ask: (text: string) => void;
  /** Sends the same id again, so the server answers and charges at most once. */
  retry: (question: Question) => void;
  remove: (questionId: string) => void;
  /** The question whose request is running, if any. */
  sendingId: string | undefined;
}

export function useQuestionActions(journeyId: string): QuestionActions {
  const account = useAccount();
  const { apiClient, queryClient, store, syncEngine } = account;
  const mutationKey = ['askCoach', journeyId];
  const update = (change: (thread: Thread) => Thread): Promise<void> =>
    updateThread(account, journeyId, change);

  const send = useMutation({
    mutationKey,
    mutationFn: async ({ id, text }: Question) => {
      await update((thread) => addQuestion(thread, id, text));
      // The server answers for the coach profile of the synced journey.
      await syncEngine.requestSync();
      const body = { messageId: id, journeyId, text };
      try {
        const { data } = await askCoach({ client: apiClient, body, timeout: ASK_TIMEOUT_MS });
        await update((thread) => addExchanges(thread, [data.exchange]));
        await setDocument(store, COACH_STATUS_KEY, data.status);
      } catch (error) {
        await update((thread) => markQuestionFailed(thread, id, getErrorCode(error)));
        void queryClient.invalidateQueries({ queryKey: [COACH_STATUS_KEY] });
      }
    },
  });
  const removal = useMutation({
    mutationFn: (questionId: string) => update((thread) => removeQuestion(thread, questionId)),
  });
  // Read from the cache, because a request outlives the screen when the user switches journeys.
  const [sendingId] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as Question).id,
  });

  return {
    ask: (text) => send.mutate({ id: store.createUuid(), text }),
    retry: send.mutate,
    remove: removal.mutate,
    sendingId,
  };
}
