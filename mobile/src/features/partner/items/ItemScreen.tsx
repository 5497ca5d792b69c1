import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, ItemDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader';

import { AnswerForm } from '../compose/AnswerForm';
import { usePartnerLink } from '../link/queries';
import { useChangeItem } from '../mailbox/queries';
import { openChallenge, openCompose } from '../routes';
import { DeliveryBadge } from './DeliveryBadge';
import { ItemContent } from './ItemContent';
import { RouteItem } from './RouteItem';
import { SaveItemButton } from './SaveItemButton';
import { useItemText } from './useItemText';

function RemoveItemButton({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useChangeItem(itemId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash"
        label={t('partner.remove.open')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('partner.remove.title')}
        message={t('partner.remove.message')}
        confirmLabel={t('partner.remove.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          mutate({ kind: 'remove' });
          navigateBack();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function ReceivedItemActions({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const link = usePartnerLink();
  if (item.type === 'challenge') {
    const label = t(item.completedAt ? 'partner.challenge.playAgain' : 'partner.challenge.start');
    return <Button label={label} icon="play" onPress={() => openChallenge(item.id)} />;
  }
  return (
    <>
      <SaveItemButton item={item} />
      {link?.id === item.linkId && (
        <Button
          label={t('partner.item.reply', { name: link.partnerName })}
          icon="heart"
          appearance={item.phrases.length > 0 ? 'surface' : 'fill'}
          tone="partner"
          onPress={() => openCompose({ type: 'note' })}
        />
      )}
    </>
  );
}

function OpenItem({ item, mailbox }: ItemDetail): ReactNode {
  const { t } = useTranslation();
  const { sentTime } = useItemText(item);
  const { mutate } = useChangeItem(item.id);
  const isReceived = mailbox === 'inbox';
  const isUnread = isReceived && item.readAt === null;
  const isCheck = item.type === 'check';

  useEffect(() => {
    if (isUnread) {
      mutate({ kind: 'read' });
    }
  }, [isUnread, mutate]);

  const header = (
    <ScreenHeader title={t(`partner.types.${item.type}`)} subtitle={sentTime}>
      {isReceived ? <RemoveItemButton itemId={item.id} /> : <DeliveryBadge item={item} />}
    </ScreenHeader>
  );
  return (
    <Screen
      layout="form"
      header={header}
      footer={isReceived && !isCheck && <ReceivedItemActions item={item} />}
    >
      <ItemContent item={item} mailbox={mailbox} />
      {isReceived && isCheck && <AnswerForm check={item} />}
    </Screen>
  );
}

export function ItemScreen(): ReactNode {
  return <RouteItem>{(detail) => <OpenItem {...detail} />}</RouteItem>;
}
