import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, ItemDetail } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import { PhraseContent } from '@/features/phrases/PhraseContent';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { ClipPlayer } from '@/features/recordings/ClipPlayer';
import { radii } from '@/theme/tokens';

import { ITEM_TYPE_STYLES } from '../itemTypes';
import { getPronunciationId } from './receivedPhrases';
import { useItemLanguages } from './useItemLanguages';
import { MESSAGE_TEXT_STYLE, useItemText } from './useItemText';

const MAX_HEADLINE_LENGTH = 80;

/** Who sent what. A type that asks for work leaves out the mascot, to keep that work in view. */
function ItemHeading({ item, mailbox }: ItemDetail): ReactNode {
  const { t } = useTranslation();
  const { senderName: name, challengeStatus } = useItemText(item);
  const title =
    mailbox === 'inbox' ? t(`partner.from.${item.type}`, { name }) : t('partner.item.fromYou');
  if (item.type === 'challenge' || item.type === 'check') {
    return (
      <View className="flex-row items-center gap-3 py-1">
        <IconTile {...ITEM_TYPE_STYLES[item.type]} appearance="fill" size={56} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          {challengeStatus && <Text color="muted">{challengeStatus}</Text>}
        </View>
      </View>
    );
  }
  return (
    <View className="items-center gap-1">
      <Mascot
        pose={item.type === 'encouragement' ? 'celebrating' : 'together'}
        width={item.phrases.length > 0 ? 140 : 220}
      />
      <Text variant="heading" isCentered>
        {title}
      </Text>
    </View>
  );
}

/** The sender's words and voice. */
function MessageCard({ item, mailbox }: ItemDetail): ReactNode {
  const { t } = useTranslation();
  const { senderName: name } = useItemText(item);
  const isReceived = mailbox === 'inbox';
  const tone = isReceived ? 'partner' : 'primary';
  const isHeadline = item.phrases.length === 0 && item.text.length <= MAX_HEADLINE_LENGTH;
  return (
    <Card appearance="tint" tone={tone} radius={radii.banner}>
      {item.text !== '' && (
        <Text
          variant={isHeadline ? 'phrase' : 'cardTitle'}
          isCentered={isHeadline}
          style={MESSAGE_TEXT_STYLE}
          selectable
          className={isHeadline ? 'py-4' : ''}
        >
          {item.text}
        </Text>
      )}
      {item.recording && (
        <ClipPlayer
          source={item.recording.id}
          durationMs={item.recording.durationMs}
          label={isReceived ? t('partner.item.playVoice', { name }) : t('partner.recorder.playOwn')}
          tone={tone}
        />
      )}
    </Card>
  );
}

function AnswerBadge({ answer }: { answer: Item }): ReactNode {
  const { t } = useTranslation();
  const target = answer.checkedTarget;
  return target === answer.phrases[0]?.target ? (
    <Badge tone="primary" icon="check" label={t('partner.check.confirmed')} />
  ) : (
    <Badge tone="streak" icon="pen" label={t('partner.check.insteadOf', { target })} />
  );
}

function ItemPhrases({ item }: { item: Item }): ReactNode {
  const languages = useItemLanguages(item);
  return item.phrases.map((phrase, index) =>
    item.type === 'challenge' ? (
      <PhraseRow key={index} phrase={phrase} languages={languages} />
    ) : (
      <Card key={index}>
        {item.type === 'answer' && (
          <View className="flex-row">
            <AnswerBadge answer={item} />
          </View>
        )}
        <PhraseContent
          phrase={{ ...phrase, recordingId: getPronunciationId(item) }}
          languages={languages}
        />
      </Card>
    ),
  );
}

export function ItemContent({ item, mailbox }: ItemDetail): ReactNode {
  const isMessageOnly = item.phrases.length === 0;
  return (
    <View className={`gap-3 ${isMessageOnly ? 'my-auto pb-10' : ''}`}>
      <ItemHeading item={item} mailbox={mailbox} />
      {(item.text !== '' || item.recording) && <MessageCard item={item} mailbox={mailbox} />}
      <ItemPhrases item={item} />
    </View>
  );
}
