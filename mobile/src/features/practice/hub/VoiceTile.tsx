import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Journey } from '@/domain/journeys';
import { useVoiceStatus } from '@/features/voice/useVoiceStatus';

import { ModeTile } from './ModeTile';

/** It is never disabled, because the voice screen explains each restriction and its remedy. */
export function VoiceTile({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { restriction, remainingMinutes } = useVoiceStatus(journey);
  if (restriction === 'locked') {
    return (
      <ModeTile
        mode="voice"
        status="locked"
        detail={t('practice.restriction.premium')}
        onPress={() => router.navigate('/paywall')}
      />
    );
  }
  return (
    <ModeTile
      mode="voice"
      status={restriction === 'noMicrophone' ? 'locked' : 'available'}
      detail={
        restriction
          ? t(`voice.restrictions.${restriction}.title`)
          : t('voice.minutesLeft', { count: remainingMinutes })
      }
      onPress={() => router.navigate('/voice')}
    />
  );
}
