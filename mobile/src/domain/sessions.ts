export type PracticeMode =
  'flashcards' | 'match' | 'speed' | 'typing' | 'puzzle' | 'daily' | 'voice' | 'challenge';

export type PracticeSession = {
  id: string;
  journeyId: string;
  mode: PracticeMode;
  startedAt: string;
  endedAt: string;
  /** The date in the device's time zone at `endedAt`. */
  localDate: string;
  activeSeconds: number;
  correct: number;
  total: number;
  /** XP of the answers, without the daily bonus. */
  xp: number;
  isFinished: boolean;
  challengeId: string | null;
};

export const DAILY_PRACTICE_PHRASE_COUNT = 10;
