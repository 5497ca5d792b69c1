import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { UserProfile } from '@/api/generated';
import { PROFILE_KEY } from '@/features/account/accountState';
import { useUpdateProfile } from '@/features/account/useProfile';
import { useAccount } from '@/providers/accountContext';
import { useDocument } from '@/providers/queries';
import { setDocument, updateDocument } from '@/storage/documents';
import type { LocalStore } from '@/storage/localStore';
import { useIsOnline } from '@/stores/networkStore';

// The time belongs to the profile. A change waits here for a connection, and applies meanwhile.
const PENDING_CHANGE_KEY = 'pendingReminderChange';

type ReminderChange = Pick<UserProfile, 'reminderTime'>;

/** The time as HH:mm; null when reminders are off, and undefined while it loads. */
export function useReminderTime(): string | null | undefined {
  const pendingChange = useDocument<ReminderChange>(PENDING_CHANGE_KEY);
  const profile = useDocument<UserProfile>(PROFILE_KEY);
  return pendingChange.isPending ? undefined : (pendingChange.data ?? profile.data)?.reminderTime;
}

export function useSaveReminderTime(): (reminderTime: string | null) => void {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (reminderTime: string | null) =>
      setDocument(store, PENDING_CHANGE_KEY, { reminderTime } satisfies ReminderChange),
  }).mutate;
}

/** Keeps a change that was made while `sentChange` was being uploaded. */
async function clearPendingChange(store: LocalStore, sentChange: ReminderChange): Promise<void> {
  await updateDocument<ReminderChange | null>(store, PENDING_CHANGE_KEY, (change) =>
    change?.reminderTime === sentChange.reminderTime ? null : change,
  );
}

export function useReminderTimeUpload(): void {
  const { store } = useAccount();
  const isOnline = useIsOnline();
  const pendingChange = useDocument<ReminderChange>(PENDING_CHANGE_KEY).data;
  const { mutate: updateProfile } = useUpdateProfile({ isErrorShown: true });
  useEffect(() => {
    if (isOnline && pendingChange) {
      updateProfile(pendingChange, {
        onSuccess: () => void clearPendingChange(store, pendingChange),
      });
    }
  }, [isOnline, pendingChange, store, updateProfile]);
}
