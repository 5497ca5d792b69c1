import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LeaveGuard } from '@/components/LeaveGuard';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { navigateBack } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import type { Tone } from '@/theme/tokens';

function XpCounter({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={t('practice.frame.xp', { count: xp })}
      className="min-w-11 flex-row items-center justify-end gap-1.5"
    >
      <Icon name="bolt" size={16} color="premium-text" />
      <Text variant="button" color="premium-text" maxFontSizeMultiplier={1.3}>
        {formatNumber(xp)}
      </Text>
    </View>
  );
}

interface GameFrameProps extends PropsWithChildren {
  /** Between 0 and 1. */
  progress: number;
  progressLabel?: string;
  progressTone?: Tone;
  /** Omit where no XP is earned. */
  xp?: number;
  /** Asks before the screen is left, by any means. */
  isLeaveGuarded: boolean;
  leaveMessage?: string;
  onLeavePrompt?: () => void;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** A FeedbackPanel, which replaces `footer`. */
  feedback?: ReactNode;
  /** A new value remounts the content, scrolled to its top. */
  contentKey?: string | number;
}

/** The screen around a game's question. */
export function GameFrame({
  progress,
  progressLabel,
  progressTone,
  xp,
  isLeaveGuarded,
  leaveMessage,
  onLeavePrompt,
  footer,
  feedback,
  contentKey,
  children,
}: GameFrameProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <View className="min-h-14 flex-row items-center gap-2 pe-4 ps-1">
      <IconButton icon="xmark" label={t('practice.frame.leave')} onPress={navigateBack} />
      <View className="flex-1">
        <ProgressBar
          ratio={progress}
          label={progressLabel ?? t('practice.frame.progress')}
          tone={progressTone}
          height={14}
        />
      </View>
      {xp !== undefined && <XpCounter xp={xp} />}
    </View>
  );
  return (
    <Screen layout="fixed" header={header} footer={feedback ? undefined : footer}>
      <ScrollView
        key={contentKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        tabIndex={0}
      >
        <View className="grow gap-4 px-4 pb-3 pt-1">{children}</View>
      </ScrollView>
      {feedback}
      <LeaveGuard
        isActive={isLeaveGuarded}
        title={t('practice.frame.leaveTitle')}
        message={leaveMessage ?? t('practice.frame.leaveMessage')}
        confirmLabel={t('practice.frame.leave')}
        cancelLabel={t('practice.frame.stay')}
        onPrompt={onLeavePrompt}
      />
    </Screen>
  );
}
