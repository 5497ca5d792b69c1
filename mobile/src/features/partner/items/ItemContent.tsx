import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, ItemDetail } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { PhraseContent } from '@/features/phrases/PhraseContent';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { ClipPlayer } from '@/features/recordings/ClipPlayer';
import { radii } from '@/theme/tokens';

import { ITEM_TYPE_STYLES } from '../itemTypes';
import { getPronunciationId } from './receivedPhrases';
import { useItemLanguages } from './useItemLanguages';
import { useItemText } from './useItemText';

const MAX_HEADLINE_LENGTH = 80;

/** Who sent what, with their words and their voice. */
function MessageCard({ item, mailbox }: ItemDetail): ReactNode {
  const { t } = useTranslation();
  const { senderName: name, challengeStatus } = useItemText(item);
  const isReceived = mailbox === 'inbox';
  const tone = isReceived ? 'partner' : 'primary';
  return (
    <Card appearance="tint" tone={tone} radius={radii.banner} className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...ITEM_TYPE_STYLES[item.type]} appearance="fill" />
        <View className="flex-1">
          <Text variant="cardTitle" color={`${tone}-text`}>
            {isReceived ? t(`partner.from.${item.type}`, { name }) : t('partner.item.fromYou')}
          </Text>
          {challengeStatus && <Text variant="label">{challengeStatus}</Text>}
        </View>
      </View>
      {item.text !== '' && (
        <Text variant={item.text.length > MAX_HEADLINE_LENGTH ? 'body' : 'heading'} selectable>
          {item.text}
        </Text>
      )}
      {item.recording && (
        <View className="rounded-card bg-surface py-2.5 pe-4 ps-2.5">
          <ClipPlayer
            source={item.recording.id}
            durationMs={item.recording.durationMs}
            label={
              isReceived ? t('partner.item.playVoice', { name }) : t('partner.recorder.playOwn')
            }
            tone={tone}
          />
        </View>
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
  return (
    <>
      <MessageCard item={item} mailbox={mailbox} />
      <ItemPhrases item={item} />
    </>
  );
}
