import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSurfaceColors } from '@/theme/surfaces';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Omit for a neutral badge. */
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = getSurfaceColors(tone ? 'tint' : 'inset', tone);
  return (
    <View
      className="shrink flex-row items-center gap-1.5 rounded-tile px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={11} color={content} />}
      <Text variant="caption" color={content} className="shrink">
        {label}
      </Text>
    </View>
  );
}
