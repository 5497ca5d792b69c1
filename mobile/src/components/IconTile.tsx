import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSurfaceColors, type Appearance } from '@/theme/surfaces';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  appearance?: Appearance;
  size?: number;
}

export function IconTile({ icon, tone, appearance = 'tint', size = 48 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = getSurfaceColors(appearance, tone);
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: colors[appearance === 'inset' ? 'line' : background],
      }}
    >
      <Icon name={icon} size={size * 0.42} color={content} />
    </View>
  );
}
