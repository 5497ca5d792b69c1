import type { LocalStore } from '@/storage/localStore';
import {
  endSession,
  recordAnswer,
  startSession,
  undoAnswer,
  type EndedSession,
  type NewSession,
  type RecordedAnswer,
} from '@/storage/sessions';

import type { SessionAnswer } from './sessionAnswers';
import { createTaskQueue } from '@/domain/taskQueue';

/** Stores one session. A call need not wait for the previous one: they are applied in order. */
export interface SessionWriter {
  writeAnswer: (answer: SessionAnswer) => Promise<void>;
  undoLastAnswer: () => Promise<void>;
  end: (isFinished: boolean) => Promise<EndedSession | null>;
}

export function openSessionWriter(
  store: LocalStore,
  newSession: NewSession,
  getActiveMs: () => number,
): SessionWriter {
  const enqueueTask = createTaskQueue();
  const pendingSessionId = enqueueTask(() => startSession(store, newSession));
  let lastAnswer: RecordedAnswer | null = null;

  function enqueueWrite<Result>(write: (sessionId: string) => Promise<Result>): Promise<Result> {
    return enqueueTask(() => pendingSessionId.then(write));
  }

  return {
    writeAnswer: ({ isCorrect, phrase, grade = null }) =>
      enqueueWrite(async (sessionId) => {
        // If this write fails, an undo must not take back the answer before it.
        lastAnswer = null;
        lastAnswer = await recordAnswer(store, sessionId, {
          isCorrect,
          activeSeconds: getActiveMs() / 1000,
          review: phrase && grade !== null ? { phraseId: phrase.id, grade } : null,
        });
      }),
    undoLastAnswer: () =>
      enqueueWrite(async () => {
        if (lastAnswer) {
          await undoAnswer(store, lastAnswer);
          lastAnswer = null;
        }
      }),
    end: (isFinished) =>
      enqueueWrite((sessionId) =>
        endSession(store, sessionId, { isFinished, activeSeconds: getActiveMs() / 1000 }),
      ),
  };
}
