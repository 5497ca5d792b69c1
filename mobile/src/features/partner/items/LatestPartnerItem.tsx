import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Item } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { Avatar } from '../Avatar';
import { useCachedMailbox } from '../mailbox/queries';
import { openItem } from '../routes';
import { QuickAction } from './ItemCard';
import { MESSAGE_TEXT_STYLE, useItemText } from './useItemText';

function HomeItemCard({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { senderName, title, titleLanguage } = useItemText(item);
  return (
    <Card appearance="tint" tone="partner" className="flex-row items-center gap-3 px-3.5">
      <Pressable
        role="button"
        onPress={() => openItem(item.id)}
        className="flex-1 flex-row items-center gap-3 py-3.5 active:opacity-60"
      >
        <Avatar name={senderName} color="partner" />
        <View className="flex-1">
          <Text variant="caption" color="partner-text" className="uppercase">
            {t(`partner.from.${item.type}`, { name: senderName })}
          </Text>
          <Text
            variant="cardTitle"
            language={titleLanguage}
            style={MESSAGE_TEXT_STYLE}
            numberOfLines={2}
          >
            {title}
          </Text>
        </View>
      </Pressable>
      <QuickAction item={item} />
    </Card>
  );
}

/** The newest `count` items of the inbox, for Home. Renders nothing if there are none. */
export function LatestPartnerItem({ count = 1 }: { count?: number }): ReactNode {
  const items = useCachedMailbox('inbox')?.items ?? [];
  return items.slice(0, count).map((item) => <HomeItemCard key={item.id} item={item} />);
}
