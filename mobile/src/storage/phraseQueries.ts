import { addDaysToDate, getEndOfDate } from '@/domain/localDates';
import { normalizeText } from '@/domain/normalization';
import { getDuplicateKey, type Phrase, type PhraseSource } from '@/domain/phrases';
import { DAILY_PRACTICE_PHRASE_COUNT } from '@/domain/sessions';

import { getNumber, getToday, type Reader } from './localStore';
import { selectRows } from './rows';
import type { SqlValue } from './sqlDatabase';

export type PhraseFilter = {
  query?: string;
  tag?: string | null;
  source?: PhraseSource | null;
  /** True for due phrases only, false for those not yet due; null or absent for both. */
  isDue?: boolean | null;
};
export type PhrasePage = { phrases: Phrase[]; nextOffset: number | null };
export type PhraseCounts = { total: number; due: number; learned: number; puzzle: number };
export type ForecastDay = { date: string; dueCount: number };

const PAGE_SIZE = 50;
const FORECAST_DAY_COUNT = 7;
const MIN_SAMPLE_WINDOW = 200;

export async function getPhrase(reader: Reader, phraseId: string): Promise<Phrase | null> {
  const [phrase] = await selectRows(reader, 'phrases', 'WHERE id = ?', [phraseId]);
  return phrase ?? null;
}

/** The journey's phrase that saving `target` would duplicate. */
export async function findPhraseByTarget(
  reader: Reader,
  journeyId: string,
  target: string,
): Promise<Phrase | null> {
  const clauses = 'WHERE journeyId = ? AND duplicateKey = ? LIMIT 1';
  const parameters = [journeyId, getDuplicateKey(target)];
  const [phrase] = await selectRows(reader, 'phrases', clauses, parameters);
  return phrase ?? null;
}

/** Every phrase of the journey, oldest first. */
export function listAllPhrases(reader: Reader, journeyId: string): Promise<Phrase[]> {
  return selectRows(reader, 'phrases', 'WHERE journeyId = ? ORDER BY createdAt', [journeyId]);
}

/** One page of the phrases that match `filter`, newest first. */
export async function searchPhrases(
  reader: Reader,
  journeyId: string,
  filter: PhraseFilter = {},
  offset = 0,
): Promise<PhrasePage> {
  const conditions = new Map<string, SqlValue>([['journeyId = ?', journeyId]]);
  const query = filter.query?.trim() ?? '';
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery !== '') conditions.set('instr(searchText, ?)', normalizedQuery);
  // An emoji or a punctuation mark normalizes to nothing, so it is searched for as typed.
  else if (query !== '') conditions.set('instr(target || meaning, ?)', query);
  if (filter.tag) conditions.set('? IN (SELECT value FROM json_each(tags))', filter.tag);
  if (filter.source) conditions.set('source = ?', filter.source);
  if (typeof filter.isDue === 'boolean') {
    // The unary plus keeps SQLite on the index that is already in the result's order.
    conditions.set(filter.isDue ? '+dueAt <= ?' : '+dueAt > ?', reader.getNow().toISOString());
  }

  const phrases = await selectRows(
    reader,
    'phrases',
    `WHERE ${[...conditions.keys()].join(' AND ')}
     ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...conditions.values(), PAGE_SIZE + 1, offset],
  );
  const nextOffset = phrases.length > PAGE_SIZE ? offset + PAGE_SIZE : null;
  return { phrases: phrases.slice(0, PAGE_SIZE), nextOffset };
}

/** The journey's tags, the most used first. */
export async function listTags(reader: Reader, journeyId: string): Promise<string[]> {
  const records = await reader.getAll<{ tag: string }>(
    `SELECT value AS tag FROM phrases, json_each(tags) WHERE journeyId = ? AND tags != '[]'
     GROUP BY value ORDER BY count(*) DESC, value`,
    [journeyId],
  );
  return records.map((record) => record.tag);
}

export async function getPhraseCounts(reader: Reader, journeyId: string): Promise<PhraseCounts> {
  const [counts] = await reader.getAll<PhraseCounts>(
    `SELECT total, learned, puzzle,
       (SELECT count(*) FROM phrases WHERE journeyId = ?1 AND dueAt <= ?2) AS due
     FROM phraseTotals WHERE journeyId = ?1`,
    [journeyId, reader.getNow().toISOString()],
  );
  return counts ?? { total: 0, due: 0, learned: 0, puzzle: 0 };
}

/** Phrases that are due now, the longest overdue first. */
function listDuePhrases(reader: Reader, journeyId: string, limit: number): Promise<Phrase[]> {
  const clauses = 'WHERE journeyId = ? AND dueAt <= ? ORDER BY dueAt LIMIT ?';
  return selectRows(reader, 'phrases', clauses, [journeyId, reader.getNow().toISOString(), limit]);
}

/** Phrases in the order in which they fall due, whether or not they are due yet. */
export function listPhrasesByDueTime(
  reader: Reader,
  journeyId: string,
  limit: number,
): Promise<Phrase[]> {
  const clauses = 'WHERE journeyId = ? ORDER BY dueAt LIMIT ?';
  return selectRows(reader, 'phrases', clauses, [journeyId, limit]);
}

/** The phrases of daily practice: first those due, then the oldest. */
export async function listDailyPhrases(reader: Reader, journeyId: string): Promise<Phrase[]> {
  const count = DAILY_PRACTICE_PHRASE_COUNT;
  const duePhrases = await listDuePhrases(reader, journeyId, count);
  const clauses = 'WHERE journeyId = ? ORDER BY createdAt LIMIT ?';
  const oldestPhrases = await selectRows(reader, 'phrases', clauses, [journeyId, count]);
  const dueIds = new Set(duePhrases.map((phrase) => phrase.id));
  const otherPhrases = oldestPhrases.filter((phrase) => !dueIds.has(phrase.id));
  return [...duePhrases, ...otherPhrases].slice(0, count);
}

export function listRandomPhrases(
  reader: Reader,
  journeyId: string,
  count: number,
): Promise<Phrase[]> {
  return samplePhrases(reader, 'journeyId = ?1', journeyId, count);
}

export function listRandomPuzzlePhrases(
  reader: Reader,
  journeyId: string,
  count: number,
): Promise<Phrase[]> {
  return samplePhrases(reader, 'journeyId = ?1 AND isPuzzleWord', journeyId, count);
}

/**
 * Ids are random, so the ids that follow a new UUID (wrapping around) are a random window of the
 * journey. Shuffling only that window costs the same however many phrases there are.
 */
function samplePhrases(
  reader: Reader,
  condition: string,
  journeyId: string,
  count: number,
): Promise<Phrase[]> {
  const selectIds = (range: string): string =>
    `SELECT id FROM (SELECT id FROM phrases WHERE ${condition} AND ${range} ORDER BY id LIMIT ?3)`;
  const window = `${selectIds('id >= ?2')} UNION ALL ${selectIds('id < ?2')} LIMIT ?3`;
  return selectRows(reader, 'phrases', `WHERE id IN (${window}) ORDER BY random() LIMIT ?4`, [
    journeyId,
    reader.createUuid(),
    Math.max(count, MIN_SAMPLE_WINDOW),
    count,
  ]);
}

/** How many phrases fall due on each of seven local dates. Today includes the overdue ones. */
export async function getReviewForecast(reader: Reader, journeyId: string): Promise<ForecastDay[]> {
  const today = getToday(reader);
  const forecast: ForecastDay[] = [];
  let startTime = '';
  for (let dayOffset = 0; dayOffset < FORECAST_DAY_COUNT; dayOffset += 1) {
    const date = addDaysToDate(today, dayOffset);
    const endTime = getEndOfDate(date, reader.getTimeZone()).toISOString();
    const dueCount = await getNumber(
      reader,
      'SELECT count(*) FROM phrases WHERE journeyId = ? AND dueAt >= ? AND dueAt < ?',
      [journeyId, startTime, endTime],
    );
    forecast.push({ date, dueCount });
    startTime = endTime;
  }
  return forecast;
}
