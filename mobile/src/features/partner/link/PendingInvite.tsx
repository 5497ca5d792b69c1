import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InviteInfo } from '@/api/generated';
import { Button } from '@/components/Button';
import { useServices } from '@/providers/servicesContext';
import { showToast } from '@/stores/toastStore';

import { InviteCard } from './InviteCard';
import { getJoinUrl } from './inviteCodes';

export function PendingInvite({ invite }: { invite: InviteInfo }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  const { code } = invite;
  const textShare = useMutation({
    mutationFn: () =>
      sharing.shareText(t('partner.invite.message', { code, url: getJoinUrl(code) })),
  });
  const imageShare = useMutation({ mutationFn: (view: View) => sharing.shareImage(view) });
  const copy = useMutation({
    mutationFn: () => sharing.copyText(code),
    onSuccess: () => showToast('success', t('partner.invite.copied')),
  });

  return (
    <>
      <InviteCard invite={invite} ref={cardRef} />
      <Button
        label={t('partner.invite.share')}
        icon="share-nodes"
        tone="partner"
        onPress={() => textShare.mutate()}
      />
      <View className="flex-row gap-3">
        <Button
          label={t('partner.invite.copy')}
          icon="copy"
          appearance="surface"
          isCompact
          className="flex-1"
          onPress={() => copy.mutate()}
        />
        <Button
          label={t('partner.invite.shareImage')}
          icon="image"
          appearance="surface"
          isCompact
          className="flex-1"
          onPress={() => cardRef.current && imageShare.mutate(cardRef.current)}
        />
      </View>
    </>
  );
}
