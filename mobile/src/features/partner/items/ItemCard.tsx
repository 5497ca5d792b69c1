import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Item } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ClipButton } from '@/features/recordings/ClipPlayer';

import { ITEM_TYPE_STYLES } from '../itemTypes';
import type { MailboxName } from '../mailbox/mailboxSync';
import { openChallenge, openItem } from '../routes';
import { DeliveryBadge, getDeliveryStatus } from './DeliveryBadge';
import { SaveItemButton } from './SaveItemButton';
import { MESSAGE_TEXT_STYLE, useItemText } from './useItemText';

/** The one thing to do with a received item without opening it. */
export function QuickAction({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { senderName } = useItemText(item);
  if (item.type === 'challenge' && !item.completedAt) {
    return (
      <View>
        <Button
          label={t('partner.challenge.play')}
          isCompact
          onPress={() => openChallenge(item.id)}
        />
      </View>
    );
  }
  if (item.recording) {
    const label = t('partner.item.playVoice', { name: senderName });
    return <ClipButton source={item.recording.id} label={label} tone="partner" />;
  }
  return null;
}

export function ItemCard({ item, mailbox }: { item: Item; mailbox: MailboxName }): ReactNode {
  const { t } = useTranslation();
  const { senderName, title, titleLanguage, sentTime, challengeStatus } = useItemText(item);
  const isReceived = mailbox === 'inbox';
  const isUnread = isReceived && item.readAt === null;
  const isNewWord = isUnread && item.type === 'word';
  const [phrase] = item.phrases;

  const typeLabel = t(`partner.types.${item.type}`);
  const caption =
    isNewWord && item.recording
      ? t('partner.item.inVoice', { type: typeLabel, name: senderName })
      : typeLabel;
  const meaning = isNewWord && [phrase?.romanization, phrase?.meaning].filter(Boolean).join(' · ');
  const status = isReceived
    ? isUnread && t('partner.item.unread')
    : t(`partner.status.${getDeliveryStatus(item)}`);
  const detail = meaning || challengeStatus || sentTime;

  return (
    <Card appearance={isUnread ? 'tint' : 'surface'} tone="partner" className="px-3.5">
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          aria-label={[status, caption, title, detail].filter(Boolean).join(', ')}
          onPress={() => openItem(item.id)}
          className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
        >
          {!isNewWord && (
            <IconTile
              {...ITEM_TYPE_STYLES[item.type]}
              appearance={isUnread ? 'fill' : 'tint'}
              size={44}
            />
          )}
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              {isUnread && <Icon name="circle" size={8} color="partner-text" />}
              <Text
                variant="caption"
                color={isUnread ? 'partner-text' : 'muted'}
                className="shrink uppercase"
              >
                {caption}
              </Text>
            </View>
            <Text
              variant={isNewWord ? 'phrase' : 'cardTitle'}
              language={titleLanguage}
              style={MESSAGE_TEXT_STYLE}
              numberOfLines={2}
            >
              {title}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="small" color="muted" numberOfLines={2} className="shrink">
                {detail}
              </Text>
              {!isReceived && <DeliveryBadge item={item} />}
            </View>
          </View>
        </Pressable>
        {isReceived && <QuickAction item={item} />}
      </View>
      {isNewWord && <SaveItemButton item={item} appearance="surface" className="mb-3.5" />}
    </Card>
  );
}
