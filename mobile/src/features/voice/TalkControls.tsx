import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatDuration } from '@/features/recordings/formatDuration';
import { LevelBars } from '@/features/recordings/LevelBars';
import { useAudioCapture, type CaptureProgress } from '@/features/recordings/useAudioCapture';
import { useAccount } from '@/providers/accountContext';
import { useDocument } from '@/providers/queries';
import type { AudioClip } from '@/services/audioFiles';
import { setDocument } from '@/storage/documents';

import type { TurnFailure } from './conversationState';
import { SideButton } from './SideButton';
import { TalkButton } from './TalkButton';
import { TurnProblem } from './TurnProblem';

const TAP_MODE_KEY = 'voiceTapMode';

export type Phase = 'connecting' | 'thinking' | 'speaking' | 'yourTurn';

function useTapMode(): [boolean, (isTapMode: boolean) => void] {
  const { store } = useAccount();
  const { mutate } = useMutation({
    mutationFn: (isTapMode: boolean) => setDocument(store, TAP_MODE_KEY, isTapMode),
  });
  return [useDocument<boolean>(TAP_MODE_KEY).data ?? false, mutate];
}

interface MeterProps {
  progress: CaptureProgress;
  tone: 'primary' | 'danger';
}

function Meter({ progress: { levels, elapsedMs }, tone }: MeterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="w-full flex-row items-center gap-3 px-1">
      <Text variant="button" color={`${tone}-text`} maxFontSizeMultiplier={1.3}>
        {t('voice.phase.listening')}
      </Text>
      <LevelBars levels={levels} tone={tone} />
      <Text variant="button" color={`${tone}-text`} language="en" maxFontSizeMultiplier={1.3}>
        {formatDuration(elapsedMs)}
      </Text>
    </View>
  );
}

interface TalkControlsProps {
  phase: Phase;
  failure: TurnFailure | null;
  hasHint: boolean;
  isHintShown: boolean;
  onToggleHint: () => void;
  onSend: (clip: AudioClip) => void;
}

export function TalkControls({
  phase,
  failure,
  hasHint,
  isHintShown,
  onToggleHint,
  onSend,
}: TalkControlsProps): ReactNode {
  const { t } = useTranslation();
  const [isTapMode, setTapMode] = useTapMode();
  const [isCancelling, setIsCancelling] = useState(false);
  const capture = useAudioCapture({
    onRecorded: (clip) => {
      // The length limit can end a recording while the finger is in the cancel area.
      if (!isCancelling) onSend(clip);
    },
    keepsInterrupted: false,
  });
  const { progress, problem } = capture;
  const isBusy = phase === 'connecting' || phase === 'thinking';
  // A screen reader must not talk over the coach, nor into the recording.
  useAnnouncement(phase === 'speaking' || progress ? null : t(`voice.phase.${phase}`));

  function getInstruction(): string {
    if (!progress) return t(isTapMode ? 'voice.talk.tap' : 'voice.talk.hold');
    if (isTapMode) return t('voice.talk.send');
    return t(isCancelling ? 'voice.talk.releaseToCancel' : 'voice.talk.slideToCancel');
  }

  return (
    <>
      {!progress && !isBusy && <TurnProblem problem={problem} failure={failure} onSend={onSend} />}
      <View className="items-center">
        <View className="min-h-8 w-full items-center justify-center">
          {progress ? (
            <Meter progress={progress} tone={isCancelling ? 'danger' : 'primary'} />
          ) : (
            <Text variant="cardTitle" color={phase === 'speaking' ? 'partner-text' : 'ink'}>
              {t(`voice.phase.${phase}`)}
            </Text>
          )}
        </View>
        <Text
          variant="small"
          color={isCancelling ? 'danger-text' : 'muted'}
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {isBusy ? ' ' : getInstruction()}
        </Text>
      </View>
      <View className="flex-row items-center justify-center gap-3 pt-1">
        <SideButton
          icon="lightbulb"
          label={t(isHintShown ? 'voice.hint.hide' : 'voice.hint.show')}
          isActive={isHintShown}
          tone="premium"
          isDisabled={isBusy || !hasHint}
          onPress={onToggleHint}
        />
        <TalkButton
          capture={capture}
          isTapMode={isTapMode}
          isDisabled={isBusy}
          isCancelling={isCancelling}
          onCancellingChange={setIsCancelling}
        />
        {progress ? (
          <SideButton
            icon="xmark"
            label={t('common.cancel')}
            tone="danger"
            onPress={() => void capture.cancel()}
          />
        ) : (
          <SideButton
            icon={isTapMode ? 'fingerprint' : 'hand-pointer'}
            label={t(isTapMode ? 'voice.talk.holdMode' : 'voice.talk.tapMode')}
            tone="info"
            onPress={() => setTapMode(!isTapMode)}
          />
        )}
      </View>
    </>
  );
}
