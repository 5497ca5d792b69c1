import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/RowGroup';
import type { Recorder } from '@/features/recordings/useRecorder';
import { VoiceRecorder } from '@/features/recordings/VoiceRecorder';
import { useAccountState } from '@/providers/accountContext';

/** The recorder, or its lock on a plan without recordings. */
export function RecordingField({
  recorder,
  name,
}: {
  recorder: Recorder;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const { hasRecordings } = useAccountState().entitlement.limits;
  // A clip from before a downgrade must stay in view, so that it can be discarded.
  if (hasRecordings || recorder.clip) {
    return <VoiceRecorder recorder={recorder} hint={t('partner.recorder.hint', { name })} />;
  }
  return (
    <RowGroup>
      <Row
        icon="lock"
        tone="premium"
        label={t('partner.recorder.start')}
        detail={t('partner.recorder.locked')}
        onPress={() => router.push('/paywall')}
      />
    </RowGroup>
  );
}
