import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { CaptureProblem } from '@/features/recordings/useAudioCapture';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import type { AudioClip } from '@/services/audioFiles';

import type { TurnFailure } from './conversationState';

interface TurnProblemProps {
  /** Of the latest recording, which was therefore not sent. */
  problem: CaptureProblem | null;
  /** Of the latest recording that was sent. */
  failure: TurnFailure | null;
  onSend: (clip: AudioClip) => void;
}

/** Says why the learner's last attempt got no answer. */
export function TurnProblem({ problem, failure, onSend }: TurnProblemProps): ReactNode {
  const { t } = useTranslation();

  function getMessage(): string | null {
    if (problem) return t(`partner.recorder.${problem}`);
    if (!failure) return null;
    return failure.code ? getErrorCodeMessage(failure.code) : t('voice.unsent');
  }

  const message = getMessage();
  const clip = problem ? null : failure?.clip;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Notice tone="streak" icon="ear-listen" message={message}>
      {clip && (
        <Button
          label={t('voice.sendAgain')}
          icon="rotate-right"
          appearance="surface"
          isCompact
          onPress={() => onSend(clip)}
        />
      )}
    </Notice>
  );
}
