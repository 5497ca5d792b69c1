import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** The language of `message`, when it is not the interface's. */
  language?: string;
}

/** A tinted box for a tip, a warning or an error. `children` are its actions. */
export function Notice({
  tone = 'info',
  icon = 'circle-info',
  title,
  message,
  language,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  // Neither VoiceOver nor TalkBack announces the `alert` role by itself.
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="gap-3 rounded-input p-3.5"
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      <View className="flex-row gap-2.5">
        <View className="pt-0.5">
          <Icon name={icon} size={15} color={`${tone}-text`} />
        </View>
        <View className="flex-1 gap-0.5">
          {title && (
            <Text variant="label" color={`${tone}-text`}>
              {title}
            </Text>
          )}
          <Text variant="small" language={language}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
