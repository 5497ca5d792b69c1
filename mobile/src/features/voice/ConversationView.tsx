import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import { usePronunciation } from '@/features/audio/usePronunciation';
import type { SituationId } from '@/features/lessons/situations';
import { useIsForeground } from '@/providers/useIsForeground';

import { ConversationDock } from './ConversationDock';
import {
  isAwaitingServer,
  isSceneOver,
  type ConversationState,
  type Exchange,
} from './conversationState';
import { getRemainingMinutes } from './restrictions';
import { TalkControls, type Phase } from './TalkControls';
import { Transcript } from './Transcript';
import type { Conversation } from './useConversation';

/** Says each new line aloud, and returns whether one is being said. */
function useSpokenLine(exchange: Exchange | undefined, language: string): boolean {
  const { play, stop, isPlaying } = usePronunciation();
  const isForeground = useIsForeground();
  const playLine = useEffectEvent(({ turn, speech, utterance }: Exchange) => {
    // Only the opening tells the user that the device lacks a voice.
    const isAutomatic = utterance !== null;
    void play({ text: turn.line.target, language, clip: speech }, { isAutomatic });
  });
  useEffect(() => {
    if (exchange) playLine(exchange);
  }, [exchange]);
  useEffect(() => {
    if (!isForeground) stop();
  }, [isForeground, stop]);
  return isPlaying;
}

function getPhase(state: ConversationState, isSpeaking: boolean): Phase {
  if (state.connection === 'connecting') return 'connecting';
  if (isAwaitingServer(state)) return 'thinking';
  return isSpeaking ? 'speaking' : 'yourTurn';
}

interface ConversationViewProps {
  conversation: Conversation;
  journey: Journey;
  situationId: SituationId;
  onFinish: () => void;
}

export function ConversationView({
  conversation,
  journey,
  situationId,
  onFinish,
}: ConversationViewProps): ReactNode {
  const { t } = useTranslation();
  const { state, sendRecording } = conversation;
  const { exchanges, remainingSeconds } = state;
  const latestExchange = exchanges.at(-1);
  const isSpeaking = useSpokenLine(latestExchange, journey.targetLang);
  const phase = getPhase(state, isSpeaking);
  const [hintedExchange, setHintedExchange] = useState<Exchange>();
  const hint = latestExchange?.turn.hint ?? null;
  const isHintShown = hint !== null && hintedExchange === latestExchange && !state.pending;
  const canFinishEarly = exchanges.length > 1 && !isSceneOver(state);

  const header = (
    <ScreenHeader
      title={t(`lessons.situations.${situationId}`)}
      subtitle={
        remainingSeconds === null
          ? undefined
          : t('voice.minutesLeft', { count: getRemainingMinutes(remainingSeconds) })
      }
    >
      {canFinishEarly && (
        <View>
          <Button label={t('voice.finish')} appearance="surface" isCompact onPress={onFinish} />
        </View>
      )}
    </ScreenHeader>
  );
  return (
    <Screen layout="fixed" header={header}>
      <Transcript
        state={state}
        journey={journey}
        situationId={situationId}
        hint={isHintShown ? hint : null}
        isThinking={phase === 'thinking'}
        isSpeaking={isSpeaking}
      />
      <View className="gap-3 border-t-2 border-line px-4 pb-4 pt-3">
        <ConversationDock
          conversation={conversation}
          targetLang={journey.targetLang}
          onFinish={onFinish}
        >
          <TalkControls
            phase={phase}
            failure={state.failure}
            hasHint={hint !== null}
            isHintShown={isHintShown}
            onToggleHint={() => setHintedExchange(isHintShown ? undefined : latestExchange)}
            onSend={sendRecording}
          />
        </ConversationDock>
      </View>
      <LeaveGuard
        isActive={canFinishEarly}
        title={t('practice.frame.leaveTitle')}
        message={t('voice.leaveMessage')}
        confirmLabel={t('practice.frame.leave')}
        cancelLabel={t('practice.frame.stay')}
      />
    </Screen>
  );
}
