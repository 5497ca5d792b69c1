import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/providers/queries';
import { getToday } from '@/storage/localStore';
import { getPhraseCounts, type PhraseCounts } from '@/storage/phraseQueries';
import {
  getPracticeDay,
  getSpeedBest,
  listModeAccuracy,
  type ModeAccuracy,
} from '@/storage/progress';

export interface HubFigures {
  counts: PhraseCounts;
  accuracies: ModeAccuracy[];
  speedBest: number;
  isDailyDone: boolean;
}

export function useHubFigures(journeyId: string): UseQueryResult<HubFigures> {
  return useLocalQuery(['hubFigures', journeyId], ['phrases', 'sessions'], async (reader) => ({
    counts: await getPhraseCounts(reader, journeyId),
    accuracies: await listModeAccuracy(reader, journeyId),
    speedBest: await getSpeedBest(reader, journeyId),
    isDailyDone: (await getPracticeDay(reader, journeyId, getToday(reader))).isDailyDone,
  }));
}
