import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProfile, updateProfile, type UpdateProfileData } from '@/api/generated';
import { useAccount } from '@/providers/accountContext';
import { useCachedQuery } from '@/providers/queries';
import { setDocument } from '@/storage/documents';
import { useIsOnline } from '@/stores/networkStore';
import { useTheme } from '@/theme/useTheme';

import { PROFILE_KEY } from './accountState';

type ProfileChanges = UpdateProfileData['body'];

export function useUpdateProfile(meta?: {
  isErrorShown: boolean;
}): UseMutationResult<void, Error, ProfileChanges> {
  const { apiClient, store, queryClient } = useAccount();
  return useMutation({
    meta,
    // Updates run one at a time, so that the last one is the one that stays.
    scope: { id: PROFILE_KEY },
    mutationFn: async (body: ProfileChanges) => {
      const { data } = await updateProfile({ client: apiClient, body });
      await queryClient.cancelQueries({ queryKey: [PROFILE_KEY] });
      await setDocument(store, PROFILE_KEY, data);
    },
  });
}

/** Keeps the cached profile fresh, and tells the server which language to write pushes in. */
export function useProfileSync(): void {
  const { locale } = useTheme();
  const isOnline = useIsOnline();
  const profile = useCachedQuery(PROFILE_KEY, (client) => getProfile({ client }));
  const { mutate } = useUpdateProfile({ isErrorShown: true });
  const serverLocale = profile.data?.uiLocale;
  useEffect(() => {
    if (isOnline && serverLocale && serverLocale !== locale) {
      mutate({ uiLocale: locale });
    }
  }, [isOnline, locale, mutate, serverLocale]);
}
