import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LessonPhrase, PhraseVariant } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';
import { PlayButton } from '@/features/audio/PlayButton';

function describeVariant(t: TFunction, { speakerGender, listenerGender }: PhraseVariant): string {
  if (speakerGender && listenerGender) {
    return t(`lessons.variants.between.${speakerGender}.${listenerGender}`);
  }
  if (speakerGender) {
    return t(`lessons.variants.speaker.${speakerGender}`);
  }
  return listenerGender ? t(`lessons.variants.listener.${listenerGender}`) : '';
}

interface GenderVariantsProps {
  phrase: LessonPhrase;
  journey: Journey;
}

/** The wordings of a phrase that depend on gender. Renders nothing if it has none. */
export function GenderVariants({ phrase, journey }: GenderVariantsProps): ReactNode {
  const { t } = useTranslation();
  const { variants = [], targetLang } = phrase;
  if (variants.length === 0) {
    return null;
  }
  const needsProfile = variants.some(
    ({ speakerGender, listenerGender }) =>
      (speakerGender && !journey.speakerGender) || (listenerGender && !journey.partnerGender),
  );
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t('lessons.variants.title')}
      </Text>
      {variants.map((variant, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="flex-1 items-start">
            <Text variant="caption" color="muted" className="uppercase">
              {describeVariant(t, variant)}
            </Text>
            <Text variant="button" language={targetLang}>
              {variant.target}
            </Text>
            {variant.romanization && (
              <Text variant="small" color="info-text" language="en">
                {variant.romanization}
              </Text>
            )}
          </View>
          <PlayButton text={variant.target} language={targetLang} />
        </View>
      ))}
      {needsProfile && (
        <TextButton
          label={t('lessons.variants.setProfile')}
          icon="sliders"
          onPress={() => router.push(`/journeys/${journey.id}`)}
        />
      )}
    </Card>
  );
}
