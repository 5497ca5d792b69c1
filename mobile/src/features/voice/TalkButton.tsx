import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { playHaptic } from '@/features/practice/frame/haptics';
import type { AudioCapture } from '@/features/recordings/useAudioCapture';
import { useTheme } from '@/theme/useTheme';

const BUTTON_SIZE = 88;
const CANCEL_DISTANCE = 70;

/** A ring behind the button that grows with the input `level`. */
function Halo({ level, tone }: { level: number; tone: 'primary' | 'danger' }): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => scale.set(withTiming(1.15 + level * 0.2, { duration: 100 })), [level, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const circleStyle = {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors[tone],
    opacity: 0.25,
  } as const;
  return <Animated.View style={[circleStyle, scaleStyle]} />;
}

export interface TalkButtonProps {
  capture: AudioCapture;
  isTapMode: boolean;
  isDisabled: boolean;
  /** The finger has slid far enough that lifting it discards the recording. */
  isCancelling: boolean;
  onCancellingChange: (isCancelling: boolean) => void;
}

function ButtonFace({ capture, isTapMode, isDisabled, isCancelling }: TalkButtonProps): ReactNode {
  const { progress } = capture;
  const tone = isCancelling ? 'danger' : 'primary';
  const idleIcon = progress && isTapMode ? 'arrow-up' : 'microphone';
  return (
    <View style={{ width: BUTTON_SIZE, height: BUTTON_SIZE, pointerEvents: 'none' }}>
      {progress && <Halo level={progress.levels.at(-1) ?? 0} tone={tone} />}
      <Card
        appearance={isDisabled ? 'inset' : 'fill'}
        tone={tone}
        radius={BUTTON_SIZE / 2}
        isPressed={progress !== null}
        className="flex-1 items-center justify-center"
      >
        <Icon
          name={isCancelling ? 'trash' : idleIcon}
          size={32}
          color={isDisabled ? 'muted' : 'on-fill'}
        />
      </Card>
    </View>
  );
}

/** Records while it is held. In tap mode, and for a screen reader, each activation toggles it. */
export function TalkButton(props: TalkButtonProps): ReactNode {
  const { capture, isTapMode, isDisabled, isCancelling, onCancellingChange } = props;
  const { t } = useTranslation();
  const pressY = useRef(0);
  const isRecording = capture.progress !== null;

  function startRecording(): void {
    playHaptic('selection');
    void capture.start();
  }

  function toggleRecording(): void {
    if (isRecording) {
      void capture.stop();
    } else if (!isDisabled) {
      startRecording();
    }
  }

  function endHold(isDiscarded: boolean): void {
    onCancellingChange(false);
    void (isDiscarded ? capture.cancel() : capture.stop());
  }

  if (isTapMode) {
    return (
      <Pressable
        role="button"
        aria-label={t(isRecording ? 'voice.talk.send' : 'voice.talk.tap')}
        disabled={isDisabled}
        onPress={toggleRecording}
      >
        <ButtonFace {...props} />
      </Pressable>
    );
  }
  return (
    <View
      accessible
      role="button"
      aria-label={t(isRecording ? 'voice.talk.send' : 'voice.talk.hold')}
      aria-disabled={isDisabled}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      className="select-none"
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={({ nativeEvent }: GestureResponderEvent) => {
        pressY.current = nativeEvent.pageY;
        startRecording();
      }}
      onResponderMove={({ nativeEvent }) =>
        onCancellingChange(pressY.current - nativeEvent.pageY > CANCEL_DISTANCE)
      }
      onResponderRelease={() => endHold(isCancelling)}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => endHold(true)}
    >
      <ButtonFace {...props} />
    </View>
  );
}
