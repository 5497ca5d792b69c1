import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { VoiceLine } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { SlideIn } from '@/components/SlideIn';
import type { Journey } from '@/domain/journeys';
import { QuestionBubble } from '@/features/coach/Bubbles';
import { TypingIndicator } from '@/features/coach/TypingIndicator';
import type { SituationId } from '@/features/lessons/situations';
import { bubbleTails } from '@/theme/tokens';

import { CoachTurnCard } from './CoachTurnCard';
import type { ConversationState, Exchange } from './conversationState';
import { SceneIntro } from './SceneIntro';
import { CorrectionCard, HintCard } from './Suggestions';

function LearnerTurn({ exchange, journey }: { exchange: Exchange; journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { utterance, turn } = exchange;
  if (!utterance) {
    return null;
  }
  return (
    <View className="gap-1.5 ps-7">
      <QuestionBubble text={utterance} language={journey.targetLang} />
      {turn.correction ? (
        <CorrectionCard correction={turn.correction} journey={journey} />
      ) : (
        <View className="flex-row justify-end">
          <Badge label={t('voice.turn.wellSaid')} icon="check" tone="primary" />
        </View>
      )}
    </View>
  );
}

/** The utterance that awaits its answer: a microphone until `text` is known. */
function PendingTurn({ text, language }: { text: string | null; language: string }): ReactNode {
  return (
    <View className="ps-7">
      {text ? (
        <QuestionBubble text={text} language={language} />
      ) : (
        <View className="self-end rounded-card bg-primary px-6 py-4" style={bubbleTails.end}>
          <Icon name="microphone-lines" color="on-fill" />
        </View>
      )}
    </View>
  );
}

interface TranscriptProps {
  state: ConversationState;
  journey: Journey;
  situationId: SituationId;
  hint: VoiceLine | null;
  isThinking: boolean;
  isSpeaking: boolean;
}

export function Transcript({
  state: { exchanges, pending },
  journey,
  situationId,
  hint,
  isThinking,
  isSpeaking,
}: TranscriptProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  // Only a new item scrolls. Opening an earlier translation changes the height too, and must not.
  const endKey = [exchanges.length, pending?.text, hint?.target, isThinking].join();
  const scrolledKey = useRef('');

  function scrollToNewItem(): void {
    if (scrolledKey.current !== endKey) {
      scrolledKey.current = endKey;
      scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      contentContainerClassName="gap-3 px-4 pb-4 pt-1"
      onContentSizeChange={scrollToNewItem}
      onLayout={scrollToEnd}
    >
      <SceneIntro situationId={situationId} />
      {exchanges.map((exchange, index) => {
        const isLatest = index === exchanges.length - 1;
        return (
          <Fragment key={index}>
            <LearnerTurn exchange={exchange} journey={journey} />
            <SlideIn distance={16}>
              <CoachTurnCard
                exchange={exchange}
                journey={journey}
                isLatest={isLatest}
                isSpeaking={isLatest && isSpeaking}
              />
            </SlideIn>
          </Fragment>
        );
      })}
      {hint && (
        <View className="ps-7">
          <HintCard hint={hint} journey={journey} />
        </View>
      )}
      {pending && <PendingTurn text={pending.text} language={journey.targetLang} />}
      {isThinking && <TypingIndicator />}
    </ScrollView>
  );
}
