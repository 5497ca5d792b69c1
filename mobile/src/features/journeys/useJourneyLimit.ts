import { useAccountState } from '@/providers/accountContext';

interface JourneyLimit {
  /** Unarchived journeys. After a downgrade there can be more than `limit`. */
  usedCount: number;
  limit: number;
  isReached: boolean;
  canUpgrade: boolean;
}

export function useJourneyLimit(): JourneyLimit {
  const { journeys, entitlement } = useAccountState();
  const usedCount = journeys.filter(({ status }) => status === 'active').length;
  const limit = entitlement.limits.journeys;
  return {
    usedCount,
    limit,
    isReached: usedCount >= limit,
    canUpgrade: entitlement.tier === 'free',
  };
}
