import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VoiceScenario } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { SITUATION_STYLES } from '@/features/lessons/situations';

import { useCharacterNames } from './useCharacterNames';
import { useMicrophoneAccess } from './useMicrophoneAccess';
import { LinkCard } from '@/components/LinkCard';
import { MascotBanner } from '@/components/MascotBanner';

interface ScenarioCardProps {
  scenario: VoiceScenario;
  journey: Journey;
  onPress: () => void;
}

function ScenarioCard({ scenario, journey, onPress }: ScenarioCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`lessons.situations.${scenario.situationId}`);
  const characterNames = useCharacterNames(journey);
  const cast = scenario.characters.map((character) => characterNames[character]).join(' · ');
  return (
    <LinkCard
      {...SITUATION_STYLES[scenario.situationId]}
      iconAppearance="tint"
      title={title}
      description={cast}
      onPress={onPress}
    />
  );
}

function Banner({ remainingMinutes }: { remainingMinutes: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <MascotBanner title={t('voice.picker.title')} message={t('voice.picker.message')}>
      <View className="flex-row items-center gap-2 self-start rounded-tile bg-white px-3 py-1.5">
        <Icon name="microphone" size={13} color="on-fill" />
        <Text variant="label" color="on-fill" className="shrink">
          {t('voice.minutesLeft', { count: remainingMinutes })}
        </Text>
      </View>
    </MascotBanner>
  );
}

interface ScenarioPickerProps {
  scenarios: VoiceScenario[];
  journey: Journey;
  remainingMinutes: number;
}

export function ScenarioPicker({
  scenarios,
  journey,
  remainingMinutes,
}: ScenarioPickerProps): ReactNode {
  const { t } = useTranslation();
  const microphoneAccess = useMicrophoneAccess();

  // Asking here keeps the system's prompt from interrupting the first press of the talk button.
  async function openScenario({ situationId }: VoiceScenario): Promise<void> {
    if (await microphoneAccess.request()) {
      router.navigate(`/voice/${situationId}`);
    }
  }

  return (
    <>
      <Banner remainingMinutes={remainingMinutes} />
      <SectionHeader title={t('voice.picker.scenes')} />
      {scenarios.map((scenario) => (
        <ScenarioCard
          key={scenario.situationId}
          scenario={scenario}
          journey={journey}
          onPress={() => void openScenario(scenario)}
        />
      ))}
      <Notice icon="shield-heart" message={t('voice.picker.privacy')} />
    </>
  );
}
