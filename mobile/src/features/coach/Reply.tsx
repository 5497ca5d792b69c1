import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CoachExchange, NoMatchReply } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';
import { PhraseRow } from '@/features/phrases/PhraseRow';

import { CoachBubble } from './Bubbles';
import { CoachCard } from './CoachCard';
import { getPhrasePrefill } from './phrasePrefill';

interface ReplyProps {
  exchange: CoachExchange;
  journey: Journey;
  /** Absent while no question can be sent. */
  onAsk?: (text: string) => void;
}

function NoMatch({ reply, onAsk }: Pick<ReplyProps, 'onAsk'> & { reply: NoMatchReply }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CoachBubble>
        <Text>{t(`coach.noMatch.${reply.reason}`)}</Text>
        <Text variant="small" color="muted">
          {t('coach.noMatch.free')}
        </Text>
      </CoachBubble>
      {reply.nearCards.length > 0 && (
        <Text variant="label" color="muted" className="px-1">
          {t('coach.noMatch.near')}
        </Text>
      )}
      {reply.nearCards.map((card) => (
        <PhraseRow
          key={`${card.origin}:${card.target}`}
          phrase={card}
          languages={{ targetLang: card.targetLang, baseLang: card.meaningLang }}
          onPress={onAsk && (() => onAsk(card.meaning))}
        >
          {onAsk && <Icon name="chevron-right" size={13} color="muted" />}
        </PhraseRow>
      ))}
      {reply.reason === 'dictionary_only' && (
        <TextButton
          label={t('coach.noMatch.openDictionary')}
          icon="image"
          onPress={() => router.push('/dictionary')}
        />
      )}
      {reply.reason === 'unsupported_language' && (
        <TextButton
          label={t('coach.noMatch.addPhrase')}
          icon="plus"
          onPress={() => router.push('/phrases/new')}
        />
      )}
    </>
  );
}

export function Reply({ exchange, journey, onAsk }: ReplyProps): ReactNode {
  const { t } = useTranslation();
  const { reply } = exchange;
  switch (reply.kind) {
    case 'card':
      return (
        <>
          {reply.remark && (
            <CoachBubble>
              <Text language={journey.baseLang} selectable>
                {reply.remark}
              </Text>
            </CoachBubble>
          )}
          <CoachCard card={reply.card} journey={journey} />
        </>
      );
    case 'politeness':
      return (
        <>
          <CoachBubble>
            <Text>{t(`coach.politeness.${reply.card.speechRegister ?? 'neutral'}`)}</Text>
          </CoachBubble>
          <CoachCard card={reply.card} journey={journey} />
        </>
      );
    case 'text': {
      const params = { ...getPhrasePrefill(exchange.text, reply.text), source: 'coach' };
      return (
        <CoachBubble>
          <Text language={journey.baseLang} selectable>
            {reply.text}
          </Text>
          <View className="flex-row pt-2">
            <Button
              label={t('phrases.saveToLog')}
              icon="bookmark"
              isCompact
              className="shrink"
              onPress={() => router.push({ pathname: '/phrases/new', params })}
            />
          </View>
        </CoachBubble>
      );
    }
    case 'no_match':
      return <NoMatch reply={reply} onAsk={onAsk} />;
  }
}
