import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import type { MascotPose } from '@/components/mascot/Mascot';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/providers/servicesContext';
import type { Tone } from '@/theme/tokens';

import type { Restriction } from './restrictions';
import { useMicrophoneAccess } from './useMicrophoneAccess';

const STYLES: Record<Restriction, { pose: MascotPose; icon: IconName; tone: Tone }> = {
  locked: { pose: 'together', icon: 'lock', tone: 'premium' },
  readOnly: { pose: 'asleep', icon: 'lock', tone: 'premium' },
  noMicrophone: { pose: 'curious', icon: 'microphone-slash', tone: 'streak' },
  permissionDenied: { pose: 'curious', icon: 'microphone-slash', tone: 'streak' },
  offline: { pose: 'asleep', icon: 'cloud', tone: 'info' },
  notConfigured: { pose: 'asleep', icon: 'plug', tone: 'info' },
  languageUnsupported: { pose: 'curious', icon: 'language', tone: 'info' },
  minutesUsed: { pose: 'asleep', icon: 'moon', tone: 'premium' },
};

interface RestrictionProps {
  restriction: Restriction;
  targetLang: string;
}

function useWording({ restriction, targetLang }: RestrictionProps): {
  title: string;
  message: string;
} {
  const { t } = useTranslation();
  const language = useFormat().formatLanguageName(targetLang);
  return {
    title: t(`voice.restrictions.${restriction}.title`),
    message: t(`voice.restrictions.${restriction}.message`, { language }),
  };
}

/** The button that lifts `restriction`, if the user can. */
function RemedyButton({ restriction }: { restriction: Restriction }): ReactNode {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const { recheck } = useMicrophoneAccess();
  switch (restriction) {
    case 'locked':
      return (
        <Button
          label={t('paywall.open')}
          icon="crown"
          tone="premium"
          onPress={() => router.push('/paywall')}
        />
      );
    case 'permissionDenied':
      return (
        <Button
          label={t('voice.openSettings')}
          icon="gear"
          onPress={() => void microphone.openSettings()}
        />
      );
    case 'noMicrophone':
      return <Button label={t('voice.checkAgain')} icon="rotate-right" onPress={recheck} />;
    default:
      return null;
  }
}

/** Stands in place of the scenario picker. */
export function RestrictionState(props: RestrictionProps): ReactNode {
  const { t } = useTranslation();
  const { restriction } = props;
  return (
    <EmptyState pose={STYLES[restriction].pose} {...useWording(props)}>
      <RemedyButton restriction={restriction} />
      {restriction === 'notConfigured' && (
        <Button label={t('voice.openLessons')} onPress={() => router.push('/lessons')} />
      )}
      <Button
        label={t('practice.backToHub')}
        appearance="surface"
        onPress={() => router.dismissTo('/practice')}
      />
    </EmptyState>
  );
}

/** Stands in place of the talk button, below the transcript. */
export function RestrictionNotice(props: RestrictionProps): ReactNode {
  const { icon, tone } = STYLES[props.restriction];
  return (
    <Notice icon={icon} tone={tone} {...useWording(props)}>
      <RemedyButton restriction={props.restriction} />
    </Notice>
  );
}
