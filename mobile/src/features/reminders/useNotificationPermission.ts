import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/servicesContext';
import type { NotificationPermission } from '@/services/reminders';

const QUERY_KEY = ['notificationPermission'];

interface PermissionControl {
  /** Read again on each return to the app, which may be from the system settings. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): PermissionControl {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: () => push.getPermission() });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return { permission: data, requestPermission: () => mutate() };
}
