import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/providers/queries';
import { getReviewForecast, type ForecastDay } from '@/storage/phraseQueries';
import {
  getJourneyStats,
  listModeAccuracy,
  listPracticeDays,
  type JourneyStats,
  type ModeAccuracy,
  type PracticeDay,
} from '@/storage/progress';

export function useJourneyStats(journeyId: string): UseQueryResult<JourneyStats> {
  return useLocalQuery(['journeyStats', journeyId], ['sessions'], (reader) =>
    getJourneyStats(reader, journeyId),
  );
}

export function usePracticeDays(
  journeyId: string,
  firstDate: string,
  dayCount: number,
): UseQueryResult<PracticeDay[]> {
  return useLocalQuery(['practiceDays', journeyId, firstDate, dayCount], ['sessions'], (reader) =>
    listPracticeDays(reader, journeyId, firstDate, dayCount),
  );
}

export function useModeAccuracy(journeyId: string): UseQueryResult<ModeAccuracy[]> {
  return useLocalQuery(['modeAccuracy', journeyId], ['sessions'], (reader) =>
    listModeAccuracy(reader, journeyId),
  );
}

export function useReviewForecast(journeyId: string): UseQueryResult<ForecastDay[]> {
  return useLocalQuery(['reviewForecast', journeyId], ['phrases'], (reader) =>
    getReviewForecast(reader, journeyId),
  );
}
