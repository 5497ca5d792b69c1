import { listDates } from '@/domain/localDates';
import type { PracticeMode } from '@/domain/sessions';
import { getStreakLength } from '@/domain/streak';
import { DAILY_BONUS_XP } from '@/domain/xp';

import { getNumber, getToday, type Reader } from './localStore';

export type PracticeDay = {
  date: string;
  /** Includes the daily bonus. */
  xp: number;
  activeSeconds: number;
  isPractised: boolean;
  isDailyDone: boolean;
};

export type JourneyStats = {
  xp: number;
  streak: number;
  lastPracticeDate: string | null;
  today: PracticeDay;
};

export type ModeAccuracy = { mode: PracticeMode; correct: number; total: number };

type DayRecord = { date: string; xp: number; activeSeconds: number; isDailyDone: number };

// The bonus is derived per date, so two devices that both finish daily practice earn it once.
const PRACTICE_DAYS = `
  SELECT journeyId, localDate AS date, activeSeconds, finishedDailyCount > 0 AS isDailyDone,
    answerXp + ${DAILY_BONUS_XP} * (finishedDailyCount > 0) AS xp
  FROM dayTotals WHERE answerCount > 0`;

function buildPracticeDay(date: string, record: DayRecord | undefined): PracticeDay {
  return {
    date,
    xp: record?.xp ?? 0,
    activeSeconds: record?.activeSeconds ?? 0,
    isPractised: record !== undefined,
    isDailyDone: record?.isDailyDone === 1,
  };
}

/** One entry for each of `dayCount` dates from `firstDate`, practised or not. */
export async function listPracticeDays(
  reader: Reader,
  journeyId: string,
  firstDate: string,
  dayCount: number,
): Promise<PracticeDay[]> {
  const records = await reader.getAll<DayRecord>(
    `SELECT * FROM (${PRACTICE_DAYS}) WHERE journeyId = ? AND date >= ? ORDER BY date LIMIT ?`,
    [journeyId, firstDate, dayCount],
  );
  const recordsByDate = new Map(records.map((record) => [record.date, record]));
  return listDates(firstDate, dayCount).map((date) =>
    buildPracticeDay(date, recordsByDate.get(date)),
  );
}

export async function getPracticeDay(
  reader: Reader,
  journeyId: string,
  date: string,
): Promise<PracticeDay> {
  const [record] = await reader.getAll<DayRecord>(
    `SELECT * FROM (${PRACTICE_DAYS}) WHERE journeyId = ? AND date = ?`,
    [journeyId, date],
  );
  return buildPracticeDay(date, record);
}

export async function getJourneyStats(reader: Reader, journeyId: string): Promise<JourneyStats> {
  const today = getToday(reader);
  const [totals] = await reader.getAll<{ xp: number; dates: string; lastDate: string | null }>(
    `SELECT total(xp) AS xp, json_group_array(date) AS dates, max(date) AS lastDate
     FROM (${PRACTICE_DAYS}) WHERE journeyId = ?`,
    [journeyId],
  );
  return {
    xp: totals?.xp ?? 0,
    streak: getStreakLength(JSON.parse(totals?.dates ?? '[]'), today),
    lastPracticeDate: totals?.lastDate ?? null,
    today: await getPracticeDay(reader, journeyId, today),
  };
}

/** Whether any journey was practised today. */
export async function hasPractisedToday(reader: Reader): Promise<boolean> {
  const sql = `SELECT count(*) FROM (${PRACTICE_DAYS})
    WHERE journeyId IN (SELECT id FROM journeys) AND date = ?`;
  return (await getNumber(reader, sql, [getToday(reader)])) > 0;
}

/** Answer totals of each mode that has been played. */
export function listModeAccuracy(reader: Reader, journeyId: string): Promise<ModeAccuracy[]> {
  return reader.getAll(
    'SELECT mode, correct, total FROM modeTotals WHERE journeyId = ? AND total > 0 ORDER BY mode',
    [journeyId],
  );
}

/** The most correct answers in a finished speed round; 0 if there is none. */
export function getSpeedBest(reader: Reader, journeyId: string): Promise<number> {
  const sql = `SELECT max(correct) FROM sessions WHERE journeyId = ? AND mode = 'speed' AND isFinished`;
  return getNumber(reader, sql, [journeyId]);
}
