import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SlideIn } from '@/components/SlideIn';
import { Text } from '@/components/Text';
import { PlayButton } from '@/features/audio/PlayButton';
import { usePronunciation } from '@/features/audio/usePronunciation';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';

import type { GamePhrase } from '../session/sessionAnswers';
import { DoubleTapGuard } from './DoubleTapGuard';
import { playHaptic } from './haptics';
import { useAnnouncement } from '@/components/useAnnouncement';

interface FeedbackPanelProps extends PropsWithChildren {
  isCorrect: boolean;
  /** The XP of a correct answer. Omit where none is earned. */
  xp?: number;
  /** The right answer, which is shown and pronounced. */
  phrase: Omit<GamePhrase, 'id'>;
  languages: PhraseLanguages;
  onContinue: () => void;
}

/**
 * The result of an answer, for GameFrame's `feedback`. On mount it gives the haptic, the
 * announcement and the pronunciation. `children` replace the line with the phrase's target.
 */
export function FeedbackPanel({
  isCorrect,
  xp,
  phrase,
  languages,
  onContinue,
  children,
}: FeedbackPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { play } = usePronunciation();
  const { target, romanization, meaning, recordingId } = phrase;
  const source = { text: target, language: languages.targetLang, recordingId };
  const tone = isCorrect ? 'primary' : 'danger';
  const correctTitle = xp
    ? t('practice.feedback.correctXp', { count: xp })
    : t('practice.feedback.correct');
  const title = isCorrect ? correctTitle : t('practice.feedback.wrong');

  useAnnouncement(
    isCorrect ? title : t('practice.feedback.wrongAnnouncement', { target, meaning }),
  );
  const signalResult = useEffectEvent(() => {
    playHaptic(isCorrect ? 'success' : 'failure');
    void play(source, { isAutomatic: true });
  });
  useEffect(() => signalResult(), []);

  return (
    // The negative margin extends the panel under the home indicator.
    <SlideIn distance={200} style={{ maxHeight: '60%', marginBottom: -insets.bottom }}>
      <View
        className={`shrink gap-3 rounded-t-banner px-4 pt-4 ${isCorrect ? 'bg-primary-tint' : 'bg-danger-tint'}`}
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <ScrollView style={{ flexGrow: 0 }} contentContainerClassName="flex-row gap-3">
          <View
            className={`h-11 w-11 items-center justify-center rounded-full ${isCorrect ? 'bg-primary' : 'bg-danger'}`}
          >
            <Icon name={isCorrect ? 'check' : 'xmark'} color="on-fill" />
          </View>
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="heading" color={`${tone}-text`}>
              {title}
            </Text>
            {children ?? (
              <Text variant="cardTitle" language={languages.targetLang}>
                {target}
              </Text>
            )}
            <View className="flex-row flex-wrap gap-x-2">
              {romanization && (
                <Text variant="label" color={`${tone}-text`} language="en" className="shrink">
                  {romanization}
                </Text>
              )}
              <Text variant="small" language={languages.baseLang} className="shrink">
                {meaning}
              </Text>
            </View>
          </View>
          <PlayButton {...source} isProminent />
        </ScrollView>
        <DoubleTapGuard>
          <Button label={t('common.continue')} tone={tone} onPress={onContinue} />
        </DoubleTapGuard>
      </View>
    </SlideIn>
  );
}
