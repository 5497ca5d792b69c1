import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { useLocalQuery } from '@/providers/queries';
import type { Reader } from '@/storage/localStore';
import {
  listDailyPhrases,
  listPhrasesByDueTime,
  listRandomPhrases,
  listRandomPuzzlePhrases,
} from '@/storage/phraseQueries';

import type { GameMode } from './modes';

const DECK_SIZE = 20;
const QUIZ_PHRASE_COUNT = 10;
const SPEED_PHRASE_COUNT = 60;
const PUZZLE_WORD_COUNT = 3;
const CANDIDATE_COUNT = 60;

export interface Round {
  /** The phrases to ask. */
  phrases: Phrase[];
  /** A sample of the log, for distractors and puzzle keys. */
  candidates: Phrase[];
}

export interface GameProps {
  journey: Journey;
  round: Round;
}

const PHRASE_READERS: Record<GameMode, (reader: Reader, journeyId: string) => Promise<Phrase[]>> = {
  daily: listDailyPhrases,
  flashcards: (reader, journeyId) => listPhrasesByDueTime(reader, journeyId, DECK_SIZE),
  match: (reader, journeyId) => listRandomPhrases(reader, journeyId, QUIZ_PHRASE_COUNT),
  typing: (reader, journeyId) => listRandomPhrases(reader, journeyId, QUIZ_PHRASE_COUNT),
  speed: (reader, journeyId) => listRandomPhrases(reader, journeyId, SPEED_PHRASE_COUNT),
  puzzle: (reader, journeyId) => listRandomPuzzlePhrases(reader, journeyId, PUZZLE_WORD_COUNT),
};

/** Picks the phrases of a new round on each mount. Later writes do not change them. */
export function useRound(journeyId: string, mode: GameMode): UseQueryResult<Round> {
  return useLocalQuery(['round', journeyId, mode, useId()], [], async (reader) => ({
    phrases: await PHRASE_READERS[mode](reader, journeyId),
    candidates: await listRandomPhrases(reader, journeyId, CANDIDATE_COUNT),
  }));
}
