import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { SITUATION_STYLES, type SituationId } from '@/features/lessons/situations';
import { SessionSummary } from '@/features/practice/frame/SessionSummary';
import { usePracticeSession } from '@/features/practice/session/usePracticeSession';

import { ConversationView } from './ConversationView';
import { CorrectionCard } from './Suggestions';
import { useConversation } from './useConversation';

interface VoiceSessionProps {
  journey: Journey;
  situationId: SituationId;
}

/** A practice session in which each utterance is an answer, correct unless it was corrected. */
function VoiceSession({ journey, situationId }: VoiceSessionProps): ReactNode {
  const { t } = useTranslation();
  const session = usePracticeSession({ journeyId: journey.id, mode: 'voice' });
  const { submitAnswer, isFinished } = session;
  const conversation = useConversation({ journeyId: journey.id, situationId, isEnded: isFinished });
  const { exchanges } = conversation.state;

  useEffect(() => {
    // The session ignores the answers that it already has.
    exchanges
      .filter(({ utterance }) => utterance !== null)
      .forEach(({ turn }, index) => submitAnswer(index, { isCorrect: !turn.correction }));
  }, [exchanges, submitAnswer]);

  if (!isFinished) {
    return (
      <ConversationView
        conversation={conversation}
        journey={journey}
        situationId={situationId}
        onFinish={session.finish}
      />
    );
  }
  const corrections = exchanges.flatMap(({ turn }) => turn.correction ?? []);
  return (
    <SessionSummary session={session} languages={journey} title={t('voice.summary.title')}>
      {corrections.length > 0 && <SectionHeader title={t('practice.summary.missed')} />}
      {corrections.map((correction, index) => (
        <CorrectionCard key={index} correction={correction} journey={journey} />
      ))}
    </SessionSummary>
  );
}

function isSituationId(value: string): value is SituationId {
  return Object.hasOwn(SITUATION_STYLES, value);
}

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const { situationId } = useLocalSearchParams<{ situationId: string }>();
  if (!isSituationId(situationId)) {
    return <Redirect href="/voice" />;
  }
  return (
    <RequireJourney title={t('practice.modes.voice')}>
      {(journey) => <VoiceSession key={situationId} journey={journey} situationId={situationId} />}
    </RequireJourney>
  );
}
