import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/providers/accountContext';

import { TypeTiles } from './compose/TypeTiles';
import { ItemCard } from './items/ItemCard';
import { CoupleBanner } from './link/CoupleBanner';
import { InviteContent } from './link/InviteContent';
import { LinkMenu } from './link/LinkMenu';
import { refetchLink, useLinkState, usePartnerLink, type PartnerLink } from './link/queries';
import { useMailbox } from './mailbox/queries';
import { openCompose } from './routes';

const PREVIEW_ITEM_COUNT = 5;

function LinkedContent({ link }: { link: PartnerLink }): ReactNode {
  const { t } = useTranslation();
  const inbox = useMailbox('inbox');
  const unreadCount = inbox.data?.unreadCount ?? 0;
  return (
    <>
      <CoupleBanner link={link} />
      <TypeTiles onPress={(type) => openCompose({ type })} />
      <View className="-my-2 flex-row items-center gap-2">
        <Text role="heading" variant="cardTitle" className="shrink">
          {t('partner.mailbox.inbox')}
        </Text>
        {unreadCount > 0 && (
          <Badge tone="partner" label={t('partner.mailbox.unreadCount', { count: unreadCount })} />
        )}
        <View className="grow" />
        <TextButton label={t('common.seeAll')} onPress={() => router.push('/inbox')} />
      </View>
      <QueryContent query={inbox}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              pose="together"
              message={t('partner.mailbox.emptyLinked', { name: link.partnerName })}
            />
          ) : (
            items
              .slice(0, PREVIEW_ITEM_COUNT)
              .map((item) => <ItemCard key={item.id} item={item} mailbox="inbox" />)
          )
        }
      </QueryContent>
    </>
  );
}

export function PartnerScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const linkState = useLinkState();
  const link = usePartnerLink();
  // Practice extends the couple streak without an event, and only once its session has synced.
  useFocusEffect(
    useCallback(() => {
      void account.syncEngine.requestSync().then(() => refetchLink(account));
    }, [account]),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('partner.title')}>{link && <LinkMenu link={link} />}</ScreenHeader>
      }
    >
      <QueryContent query={linkState} skeletonHeights={[96, 88, 140, 88]}>
        {({ invite }) => (link ? <LinkedContent link={link} /> : <InviteContent invite={invite} />)}
      </QueryContent>
    </Screen>
  );
}
