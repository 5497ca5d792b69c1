import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAccount } from '@/providers/accountContext';
import type { AudioClip } from '@/services/audioFiles';
import type { Tone } from '@/theme/tokens';

import { formatDuration } from './formatDuration';
import { LevelBars } from './LevelBars';
import { loadRecording } from './recordingTransfer';
import { useClipPlayback } from './useClipPlayback';

/** A motif that marks a voice clip. It is not the clip's waveform. */
const MOTIF_LEVELS = [1, 3, 6, 4, 8, 10, 6, 3, 5, 9, 7, 4, 6, 8, 5, 2, 4, 1].map((n) => n / 10);

interface ClipButtonProps {
  /** A stored recording's id, or a clip that was just recorded. */
  source: string | AudioClip;
  label: string;
  tone: Tone;
}

export function ClipButton({ source, label, tone }: ClipButtonProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { isPlaying, toggle } = useClipPlayback(() =>
    typeof source === 'string' ? loadRecording(account, source) : source,
  );
  return (
    <IconButton
      icon={isPlaying ? 'stop' : 'play'}
      label={isPlaying ? t('partner.recorder.stopPlaying') : label}
      appearance="fill"
      tone={tone}
      size={48}
      onPress={toggle}
    />
  );
}

/** A voice clip in a row. `children` stand at the trailing edge. */
export function ClipPlayer({
  durationMs,
  children,
  ...buttonProps
}: PropsWithChildren<ClipButtonProps & { durationMs: number }>): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <ClipButton {...buttonProps} />
      <LevelBars levels={MOTIF_LEVELS} tone={buttonProps.tone} />
      <Text variant="label" color={`${buttonProps.tone}-text`}>
        {formatDuration(durationMs)}
      </Text>
      {children}
    </View>
  );
}
