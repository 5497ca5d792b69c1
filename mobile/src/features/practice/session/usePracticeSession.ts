import { useCallback, useEffect, useRef, useState } from 'react';

import type { PracticeMode } from '@/domain/sessions';
import { getAnswerXp } from '@/domain/xp';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/providers/accountContext';
import { showToast } from '@/stores/toastStore';

import { countCorrectAnswers, type SessionAnswer } from './sessionAnswers';
import { openSessionWriter, type SessionWriter } from './sessionWriter';
import { useStopwatch } from './useStopwatch';

export interface SessionOptions {
  /** Null for a player without a journey: nothing is stored and no XP is earned. */
  journeyId: string | null;
  mode: PracticeMode;
  challengeId?: string;
  /** Stops the active time, as the background does. */
  isPaused?: boolean;
}

export interface Session {
  journeyId: string | null;
  answers: SessionAnswer[];
  correctCount: number;
  /** Includes `bonusXp`. */
  xp: number;
  /** The daily bonus, known once the session is finished and stored. */
  bonusXp: number;
  isFinished: boolean;
  getActiveMs: () => number;
  /** Ignored unless `questionIndex` is the first unanswered one, so a double tap counts once. */
  submitAnswer: (questionIndex: number, answer: SessionAnswer) => void;
  /** Ignored unless `questionIndex` is the last answered one. */
  undoAnswer: (questionIndex: number) => void;
  finish: () => void;
}

function showError(error: Error): void {
  showToast('error', getErrorMessage(error));
}

/**
 * A practice session that lasts from mount to `finish`, or to unmount if it is left early. Its
 * state changes at once; each answer is stored in the background.
 */
export function usePracticeSession({
  journeyId,
  mode,
  challengeId,
  isPaused = false,
}: SessionOptions): Session {
  const { store } = useAccount();
  const [answers, setAnswers] = useState<SessionAnswer[]>([]);
  const [isFinished, setIsFinished] = useState(false);
  const [bonusXp, setBonusXp] = useState(0);
  const getActiveMs = useStopwatch(!isPaused && !isFinished);
  const writer = useRef<SessionWriter | null>(null);
  // Null after `finish`. Unlike state, it is current for two presses within one render.
  const nextQuestionIndex = useRef<number | null>(0);

  useEffect(() => {
    if (journeyId === null) {
      return;
    }
    const opened = openSessionWriter(store, { journeyId, mode, challengeId }, getActiveMs);
    writer.current = opened;
    // After a sign-out the store is closed. The next launch ends a session that was left open.
    return () => void opened.end(false).catch(() => undefined);
  }, [challengeId, getActiveMs, journeyId, mode, store]);

  const submitAnswer = useCallback((questionIndex: number, answer: SessionAnswer) => {
    if (questionIndex === nextQuestionIndex.current) {
      nextQuestionIndex.current = questionIndex + 1;
      setAnswers((earlierAnswers) => [...earlierAnswers, answer]);
      writer.current?.writeAnswer(answer).catch(showError);
    }
  }, []);

  const undoAnswer = useCallback((questionIndex: number) => {
    if (questionIndex + 1 === nextQuestionIndex.current) {
      nextQuestionIndex.current = questionIndex;
      setAnswers((earlierAnswers) => earlierAnswers.slice(0, questionIndex));
      writer.current?.undoLastAnswer().catch(showError);
    }
  }, []);

  const finish = useCallback(() => {
    if (nextQuestionIndex.current !== null) {
      nextQuestionIndex.current = null;
      setIsFinished(true);
      writer.current?.end(true).then((ended) => setBonusXp(ended?.bonusXp ?? 0), showError);
    }
  }, []);

  const correctCount = countCorrectAnswers(answers);
  return {
    journeyId,
    answers,
    correctCount,
    xp: journeyId === null ? 0 : getAnswerXp(correctCount) + bonusXp,
    bonusXp,
    isFinished,
    getActiveMs,
    submitAnswer,
    undoAnswer,
    finish,
  };
}
