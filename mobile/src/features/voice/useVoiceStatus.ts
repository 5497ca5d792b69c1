import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getVoiceStatus, type VoiceStatus } from '@/api/generated';
import type { QueryState } from '@/components/QueryContent';
import type { Journey } from '@/domain/journeys';
import { useIsJourneyReadOnly } from '@/features/journeys/useIsJourneyReadOnly';
import { useAccountState } from '@/providers/accountContext';
import { useCachedQuery } from '@/providers/queries';
import { useIsOnline } from '@/stores/networkStore';

import {
  getDeviceRestriction,
  getRemainingMinutes,
  getServerRestriction,
  type Restriction,
} from './restrictions';
import { useMicrophoneAccess } from './useMicrophoneAccess';

export interface VoiceAvailability {
  restriction: Restriction | null;
  /** The plan's whole allowance until the server has answered. */
  remainingMinutes: number;
  query: QueryState<VoiceStatus>;
}

export function useIsVoiceLocked(): boolean {
  return !useAccountState().entitlement.limits.practiceModes.includes('voice');
}

export function useVoiceStatus({ id, targetLang }: Journey): VoiceAvailability {
  const { voiceSecondsPerDay } = useAccountState().entitlement.limits;
  const isLocked = useIsVoiceLocked();
  const isReadOnly = useIsJourneyReadOnly(id);
  const deviceRestriction = getDeviceRestriction(useMicrophoneAccess().state, useIsOnline());
  // The allowance is part of the key, so that an upgrade never shows the free plan's 0 seconds.
  const query = useCachedQuery(`voiceStatus:${targetLang}:${voiceSecondsPerDay}`, (client) =>
    getVoiceStatus({ client, query: { targetLang } }),
  );
  const { data: status, refetch } = query;

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, refetch]);

  function getRestriction(): Restriction | null {
    if (isLocked) return 'locked';
    if (isReadOnly) return 'readOnly';
    return deviceRestriction ?? (status ? getServerRestriction(status) : null);
  }

  return {
    restriction: getRestriction(),
    remainingMinutes: getRemainingMinutes(status?.remainingSeconds ?? voiceSecondsPerDay),
    query,
  };
}
