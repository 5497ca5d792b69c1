import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createInvite, type InviteInfo } from '@/api/generated';
import { Button } from '@/components/Button';
import { Mascot } from '@/components/mascot/Mascot';
import { Row, RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useAccount } from '@/providers/accountContext';

import { useCachedMailbox } from '../mailbox/queries';
import { requestJoin } from './inviteCodes';
import { PendingInvite } from './PendingInvite';
import { useLinkMutation } from './queries';

const BENEFITS = [
  { key: 'notes', icon: 'envelope', tone: 'partner' },
  { key: 'voice', icon: 'microphone-lines', tone: 'info' },
  { key: 'plan', icon: 'crown', tone: 'premium' },
] as const;

/** The Partner tab of someone without a partner. */
export function InviteContent({ invite }: { invite?: InviteInfo | null }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const hasItems = Boolean(useCachedMailbox('inbox')?.items.length);
  const creation = useLinkMutation(async (client) => (await createInvite({ client })).data);
  const inboxRow = hasItems && (
    <Row
      icon="inbox"
      label={t('partner.mailbox.inbox')}
      detail={t('partner.invite.earlierItems')}
      onPress={() => router.push('/inbox')}
    />
  );

  if (invite && new Date(invite.expiresAt) > store.getNow()) {
    return (
      <>
        <PendingInvite invite={invite} />
        <RowGroup>
          <Row
            icon="key"
            tone="primary"
            label={t('partner.join.open')}
            onPress={() => requestJoin()}
          />
          <Row
            icon="rotate-right"
            tone="streak"
            label={t('partner.invite.replace')}
            detail={t('partner.invite.replaceDetail')}
            onPress={() => creation.mutate()}
          />
          {inboxRow}
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <View className="grow items-center justify-center gap-1 pb-1">
        <Mascot width={200} />
        <Text role="heading" variant="heading" isCentered className="max-w-72">
          {t('partner.invite.title')}
        </Text>
      </View>
      <RowGroup>
        {BENEFITS.map(({ key, ...rowProps }) => (
          <Row key={key} {...rowProps} label={t(`partner.invite.benefits.${key}`)} />
        ))}
      </RowGroup>
      <Button
        label={t('partner.invite.create')}
        icon="heart"
        tone="partner"
        isBusy={creation.isPending}
        onPress={() => creation.mutate()}
      />
      <Button label={t('partner.join.open')} appearance="surface" onPress={() => requestJoin()} />
      {inboxRow && <RowGroup>{inboxRow}</RowGroup>}
    </>
  );
}
