export const MAX_JOURNEY_NAME_LENGTH = 40;
export const DAILY_GOALS = [5, 10, 20] as const;

export type DailyGoal = (typeof DAILY_GOALS)[number];
export type Gender = 'female' | 'male';
export type Level = 'beginner' | 'intermediate' | 'advanced';

export type Journey = {
  id: string;
  name: string;
  targetLang: string;
  baseLang: string;
  partnerName: string | null;
  dailyGoalMin: DailyGoal;
  status: 'active' | 'archived';
  variety: string | null;
  level: Level | null;
  speakerGender: Gender | null;
  partnerGender: Gender | null;
  /** When the user last chose this journey as the one to keep usable after a downgrade. */
  keptAt: string | null;
  createdAt: string;
  /** Assigned by the server; null until the journey has synced. */
  updatedAt: string | null;
};

/** The active journeys that a plan of `journeyLimit` can add to: the last kept, then the oldest. */
export function listUsableJourneys(journeys: Journey[], journeyLimit: number): Journey[] {
  const getKeptTime = (journey: Journey): number =>
    journey.keptAt ? Date.parse(journey.keptAt) : 0;
  return journeys
    .filter((journey) => journey.status === 'active')
    .sort(
      (left, right) =>
        getKeptTime(right) - getKeptTime(left) ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    )
    .slice(0, journeyLimit);
}
