import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, PressableCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useServices } from '@/providers/servicesContext';

import { ClipPlayer } from './ClipPlayer';
import { formatDuration } from './formatDuration';
import { LevelBars } from './LevelBars';
import { MAX_RECORDING_MS, type CaptureProblem } from './useAudioCapture';
import type { Recorder } from './useRecorder';

interface VoiceRecorderProps {
  recorder: Recorder;
  /** Says what the recording is for. */
  hint: string;
}

function ProblemNotice({ problem }: { problem: CaptureProblem }): ReactNode {
  const { t } = useTranslation();
  const { microphone } = useServices();
  return (
    <Notice tone="danger" icon="microphone-slash" message={t(`partner.recorder.${problem}`)}>
      {problem === 'denied' && (
        <Button
          label={t('partner.recorder.openSettings')}
          appearance="surface"
          isCompact
          onPress={() => void microphone.openSettings()}
        />
      )}
    </Notice>
  );
}

function RecorderControls({ recorder, hint }: VoiceRecorderProps): ReactNode {
  const { t } = useTranslation();
  const { clip, progress } = recorder;
  if (progress) {
    return (
      <Card appearance="outline" tone="danger" className="flex-row items-center gap-3 p-3">
        <IconButton
          icon="stop"
          label={t('partner.recorder.stop')}
          appearance="fill"
          tone="danger"
          size={48}
          onPress={() => void recorder.stop()}
        />
        <LevelBars levels={progress.levels} tone="danger" />
        <Text variant="label" color="danger-text" language="en">
          {formatDuration(progress.elapsedMs)} / {formatDuration(MAX_RECORDING_MS)}
        </Text>
      </Card>
    );
  }
  if (clip) {
    return (
      <Card appearance="tint" className="py-3 pe-1 ps-3">
        <ClipPlayer
          source={clip}
          durationMs={clip.durationMs}
          label={t('partner.recorder.playOwn')}
          tone="primary"
        >
          <View className="flex-row">
            <IconButton
              icon="rotate-right"
              label={t('partner.recorder.again')}
              onPress={() => void recorder.start()}
            />
            <IconButton
              icon="trash"
              label={t('partner.recorder.discard')}
              onPress={recorder.discard}
            />
          </View>
        </ClipPlayer>
      </Card>
    );
  }
  return (
    <PressableCard
      label={t('partner.recorder.start')}
      className="flex-row items-center gap-3 p-3"
      onPress={() => void recorder.start()}
    >
      <IconTile icon="microphone" tone="partner" appearance="fill" />
      <View className="flex-1">
        <Text variant="cardTitle">{t('partner.recorder.start')}</Text>
        <Text variant="small" color="muted">
          {hint}
        </Text>
      </View>
    </PressableCard>
  );
}

/** Record, listen and record again. */
export function VoiceRecorder({ recorder, hint }: VoiceRecorderProps): ReactNode {
  return (
    <>
      <RecorderControls recorder={recorder} hint={hint} />
      {recorder.problem && <ProblemNotice problem={recorder.problem} />}
    </>
  );
}
