import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { usePronunciation, type Pronounceable } from './usePronunciation';

interface PlayButtonProps extends Pronounceable {
  isSlow?: boolean;
  /** The main play button of a card is filled; the others are tinted. */
  isProminent?: boolean;
}

export function PlayButton({ isSlow, isProminent, ...source }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { play, isPlaying } = usePronunciation();
  const normalIcon = source.recordingId ? 'microphone-lines' : 'volume-high';
  return (
    <IconButton
      icon={isSlow ? { text: '0.6×' } : normalIcon}
      label={t(isSlow ? 'audio.playSlowly' : 'audio.play', { text: source.text })}
      tone={source.recordingId ? 'partner' : 'info'}
      appearance={Boolean(isProminent) === isPlaying ? 'tint' : 'fill'}
      size={isProminent ? 48 : 44}
      onPress={() => void play(source, { isSlow })}
    />
  );
}
