import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceCorrection, VoiceLine } from '@/api/generated';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { PlayButton } from '@/features/audio/PlayButton';
import { SaveToLogButton } from '@/features/phrases/SaveToLogButton';
import { useTheme } from '@/theme/useTheme';

import { LineText } from './LineText';

interface SuggestionProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  tone: 'streak' | 'premium';
  line: VoiceLine;
  journey: Journey;
}

/** Words that the coach offers the learner. */
function Suggestion({ title, icon, tone, line, journey, children }: SuggestionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="gap-2 rounded-card p-3.5" style={{ backgroundColor: colors[`${tone}-tint`] }}>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={12} color={`${tone}-text`} />
        <Text variant="caption" color={`${tone}-text`} className="shrink uppercase">
          {title}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <LineText line={line} languages={journey} />
        <PlayButton text={line.target} language={journey.targetLang} isProminent />
      </View>
      {children}
    </View>
  );
}

export function HintCard({ hint, journey }: { hint: VoiceLine; journey: Journey }): ReactNode {
  const { t } = useTranslation();
  return (
    <Suggestion
      title={t('voice.hint.title')}
      icon="lightbulb"
      tone="premium"
      line={hint}
      journey={journey}
    />
  );
}

interface CorrectionCardProps {
  correction: VoiceCorrection;
  journey: Journey;
}

export function CorrectionCard({ correction, journey }: CorrectionCardProps): ReactNode {
  const { t } = useTranslation();
  const { note, ...line } = correction;
  return (
    <Suggestion
      title={t('voice.turn.correction')}
      icon="wand-magic-sparkles"
      tone="streak"
      line={line}
      journey={journey}
    >
      {note && (
        <Text variant="small" color="streak-text" language={journey.baseLang}>
          {note}
        </Text>
      )}
      <View className="flex-row justify-end">
        <SaveToLogButton
          journeyId={journey.id}
          phrase={{ ...line, tip: note, source: 'coach' }}
          appearance="surface"
          isCompact
          className="shrink"
        />
      </View>
    </Suggestion>
  );
}
