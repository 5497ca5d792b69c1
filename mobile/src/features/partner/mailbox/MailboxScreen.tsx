import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemPage } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/providers/accountContext';

import { ItemCard } from '../items/ItemCard';
import { usePartnerLink } from '../link/queries';
import { openCompose } from '../routes';
import { fetchOlderItems, MAILBOX_NAMES, type MailboxName } from './mailboxSync';
import { useMailbox } from './queries';
import { ChipGroup } from '@/components/ChoiceChips';

const MAILBOX_ICONS = { inbox: 'inbox', sent: 'paper-plane' };

function ItemList({ name, page }: { name: MailboxName; page: ItemPage }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const link = usePartnerLink();
  const older = useMutation({
    mutationFn: () => fetchOlderItems(account, name),
    meta: { isErrorShown: true },
  });

  if (page.items.length === 0) {
    return (
      <EmptyState pose="together" message={t(`partner.mailbox.empty.${name}`)}>
        {link && (
          <Button
            label={t('partner.mailbox.write', { name: link.partnerName })}
            tone="partner"
            onPress={() => openCompose({ type: 'note' })}
          />
        )}
      </EmptyState>
    );
  }
  const footer = older.error ? (
    <Notice message={getErrorMessage(older.error)}>
      <Button
        label={t('common.retry')}
        appearance="surface"
        isCompact
        onPress={() => older.mutate()}
      />
    </Notice>
  ) : (
    <Skeleton heights={[88]} />
  );
  return (
    <FlashList
      data={page.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="pb-3">
          {/* The key keeps a recycled row from inheriting another item's playback. */}
          <ItemCard key={item.id} item={item} mailbox={name} />
        </View>
      )}
      onEndReached={() => {
        if (page.hasMore && !older.isPending) older.mutate();
      }}
      ListFooterComponent={page.hasMore ? footer : null}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function MailboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { mailbox } = useLocalSearchParams<{ mailbox?: string }>();
  const name = mailbox === 'sent' ? 'sent' : 'inbox';
  const query = useMailbox(name);
  return (
    <Screen layout="fixed" header={<ScreenHeader title={t('partner.mailbox.title')} />}>
      <View className="flex-1 gap-3 px-4">
        <ChipGroup
          label={t('partner.mailbox.title')}
          choices={MAILBOX_NAMES.map((value) => ({
            value,
            icon: MAILBOX_ICONS[value],
            label: t(`partner.mailbox.${value}`),
          }))}
          value={name}
          onChange={(value) => router.setParams({ mailbox: value })}
        />
        <QueryContent query={query}>
          {(page) => <ItemList key={name} name={name} page={page} />}
        </QueryContent>
      </View>
    </Screen>
  );
}
