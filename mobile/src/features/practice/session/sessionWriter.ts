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
  const pendingSessionId = startSession(store, newSession);
  let lastTask: Promise<unknown> = pendingSessionId.catch(() => undefined);
  let lastAnswer: RecordedAnswer | null = null;

  function enqueueTask<Result>(task: (sessionId: string) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(() => pendingSessionId).then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    writeAnswer: ({ isCorrect, phrase, grade = null }) =>
      enqueueTask(async (sessionId) => {
        // If this write fails, an undo must not take back the answer before it.
        lastAnswer = null;
        lastAnswer = await recordAnswer(store, sessionId, {
          isCorrect,
          activeSeconds: getActiveMs() / 1000,
          review: phrase && grade !== null ? { phraseId: phrase.id, grade } : null,
        });
      }),
    undoLastAnswer: () =>
      enqueueTask(async () => {
        if (lastAnswer) {
          await undoAnswer(store, lastAnswer);
          lastAnswer = null;
        }
      }),
    end: (isFinished) =>
      enqueueTask((sessionId) =>
        endSession(store, sessionId, { isFinished, activeSeconds: getActiveMs() / 1000 }),
      ),
  };
}
