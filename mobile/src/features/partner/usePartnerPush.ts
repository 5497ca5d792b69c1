import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePushToken } from '@/api/generated';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';

import { useLinkState } from './link/queries';
import { refetchItems } from './mailbox/mailboxSync';
import { openItem } from './routes';

/** Registers the device for pushes, and opens the item of a tapped one. Needs the navigator. */
export function usePartnerPush(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const account = useAccount();
  const hasPartner = Boolean(useLinkState().data?.link);

  // Asking only once there is a partner gives the permission prompt a reason. A query runs again
  // on each return to the app, which picks up a new token or a permission changed in settings.
  useQuery({
    queryKey: ['pushRegistration'],
    enabled: hasPartner,
    queryFn: async () => {
      const pushToken = await push.register(t('partner.title'));
      await updatePushToken({ client: account.apiClient, body: { pushToken } });
      return null;
    },
  });

  useEffect(() => push.onReceive(() => refetchItems(account)), [account, push]);
  useEffect(() => push.onOpen(openItem), [push]);
}
