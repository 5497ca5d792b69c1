import { router } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Mascot } from '@/components/mascot/Mascot';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { usePhrase } from '@/features/phrases/queries';
import { ReviewStatus } from '@/features/phrases/ReviewStatus';
import { useJourneyStats } from '@/features/progress/queries';
import { useFormat } from '@/i18n/useFormat';

import { listMissedPhrases, type GamePhrase } from '../session/sessionAnswers';
import type { Session } from '../session/usePracticeSession';
import { Confetti } from './Confetti';
import { DoubleTapGuard } from './DoubleTapGuard';
import { playHaptic } from './haptics';
import { TellPartnerButton } from './TellPartnerButton';
import { useAnnouncement } from '@/components/useAnnouncement';

const GOOD_ACCURACY = 0.7;

function getTitleKey(accuracy: number): 'perfect' | 'good' | 'effort' {
  if (accuracy === 1) {
    return 'perfect';
  }
  return accuracy >= GOOD_ACCURACY ? 'good' : 'effort';
}

function JourneyFigures({ journeyId, xp }: { journeyId: string; xp: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const streak = useJourneyStats(journeyId).data?.streak ?? 0;
  return (
    <>
      <StatTile
        icon="bolt"
        tone="premium"
        label={t('practice.summary.xp')}
        value={xp}
        formatValue={(value) => `+${formatNumber(value)}`}
      />
      <StatTile
        icon="fire"
        tone="streak"
        label={t('practice.summary.streak')}
        value={streak}
        formatValue={formatNumber}
      />
    </>
  );
}

interface MissedPhraseProps {
  phrase: GamePhrase;
  languages: PhraseLanguages;
}

function MissedPhrase({ phrase, languages }: MissedPhraseProps): ReactNode {
  const { data: storedPhrase } = usePhrase(phrase.id);
  return (
    <PhraseRow phrase={phrase} languages={languages}>
      {storedPhrase && <ReviewStatus schedule={storedPhrase} />}
    </PhraseRow>
  );
}

interface SessionSummaryProps extends PropsWithChildren {
  session: Session;
  languages: PhraseLanguages;
  /** Replaces the title that is chosen by accuracy. */
  title?: string;
  /** Replace the buttons that lead to the Hub and to the partner. */
  actions?: ReactNode;
}

/** The screen after a finished session. `children` stand below its figures. */
export function SessionSummary({
  session,
  languages,
  title,
  actions,
  children,
}: SessionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { answers, correctCount, journeyId, xp } = session;
  const accuracy = answers.length > 0 ? correctCount / answers.length : 0;
  const missedPhrases = listMissedPhrases(answers);
  const shownTitle = title ?? t(`practice.summary.${getTitleKey(accuracy)}`);
  const score = t('practice.summary.score', { correct: correctCount, count: answers.length });

  useAnnouncement(`${shownTitle} ${score}`);
  useEffect(() => playHaptic('success'), []);

  const footer = (
    <DoubleTapGuard>
      {actions ?? (
        <>
          <Button label={t('practice.backToHub')} onPress={() => router.dismissTo('/practice')} />
          <TellPartnerButton session={session} targetLang={languages.targetLang} />
        </>
      )}
    </DoubleTapGuard>
  );
  return (
    <Screen footer={footer}>
      <View className="mt-auto items-center gap-1 pt-5">
        <Mascot pose={correctCount > 0 ? 'celebrating' : 'together'} width={210} />
        <Text role="heading" variant="title" isCentered>
          {shownTitle}
        </Text>
        <Text color="muted" isCentered>
          {score}
        </Text>
      </View>
      <View className="flex-row gap-3 pt-1">
        <StatTile
          icon="bullseye"
          tone="primary"
          label={t('practice.summary.accuracy')}
          value={Math.round(accuracy * 100)}
          formatValue={(percent) => formatPercent(percent / 100)}
        />
        {journeyId !== null && <JourneyFigures journeyId={journeyId} xp={xp} />}
      </View>
      <View className="mb-auto gap-3">
        {children}
        {missedPhrases.length > 0 && <SectionHeader title={t('practice.summary.missed')} />}
        {missedPhrases.map((phrase) => (
          <MissedPhrase key={phrase.id} phrase={phrase} languages={languages} />
        ))}
      </View>
      {correctCount > 0 && <Confetti />}
    </Screen>
  );
}
