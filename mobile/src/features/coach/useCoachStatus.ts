import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getCoachStatus, type CoachStatus } from '@/api/generated';
import { useAccountState } from '@/providers/accountContext';
import { useCachedQuery } from '@/providers/queries';

export const COACH_STATUS_KEY = 'coachStatus';

/** The day's remaining questions as last known. Undefined before the server's first answer. */
export function useCoachStatus(): CoachStatus | undefined {
  const { data: status, refetch } = useCachedQuery(COACH_STATUS_KEY, (client) =>
    getCoachStatus({ client }),
  );
  const questionLimit = useAccountState().entitlement.limits.coachQuestionsPerDay;
  const isFocused = useIsFocused();
  const resetsAt = status?.resetsAt;

  // Another screen or device may have used questions, and a new plan changes the limit.
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, questionLimit, refetch]);

  useEffect(() => {
    if (!resetsAt) return;
    const timer = setTimeout(refetch, Date.parse(resetsAt) - Date.now());
    return () => clearTimeout(timer);
  }, [resetsAt, refetch]);

  return status;
}
