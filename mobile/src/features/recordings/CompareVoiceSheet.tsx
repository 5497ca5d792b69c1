import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Phrase } from '@/domain/phrases';
import { usePronunciation } from '@/features/audio/usePronunciation';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { useServices } from '@/providers/servicesContext';
import type { AudioClip } from '@/services/audioFiles';

import { useRecorder } from './useRecorder';
import { VoiceRecorder } from './VoiceRecorder';

interface CompareVoiceSheetProps {
  phrase: Phrase;
  languages: PhraseLanguages;
  onClose: () => void;
}

/** The learner's recording stays in memory: it is never stored or uploaded. */
export function CompareVoiceSheet({
  phrase,
  languages,
  onClose,
}: CompareVoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { audioPlayer } = useServices();
  const { play } = usePronunciation();
  const recorder = useRecorder();
  const { clip, progress } = recorder;
  const { target: text, recordingId } = phrase;
  const ownPlayback = useMutation({
    mutationFn: (ownClip: AudioClip) => audioPlayer.play(ownClip),
  });
  const modelPlayback = useMutation({
    mutationFn: () => play({ text, language: languages.targetLang, recordingId }),
  });

  function playBoth(): void {
    // A callback of `mutate` does not run after the sheet has closed.
    modelPlayback.mutate(undefined, { onSuccess: () => clip && ownPlayback.mutate(clip) });
  }

  return (
    <Sheet isOpen title={t('partner.compare.title')} onClose={onClose}>
      <PhraseRow phrase={phrase} languages={languages} />
      <VoiceRecorder recorder={recorder} hint={t('partner.compare.hint')} />
      <Button
        label={t('partner.compare.playBoth')}
        icon="headphones"
        isDisabled={!clip || progress !== null}
        isBusy={modelPlayback.isPending || ownPlayback.isPending}
        onPress={playBoth}
      />
    </Sheet>
  );
}
