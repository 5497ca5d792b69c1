import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/providers/queries';
import { getSpeedBest } from '@/storage/progress';

export function useSpeedBest(journeyId: string): UseQueryResult<number> {
  return useLocalQuery(['speedBest', journeyId], ['sessions'], (reader) =>
    getSpeedBest(reader, journeyId),
  );
}
