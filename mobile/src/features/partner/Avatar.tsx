import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface AvatarProps {
  name: string;
  color: ColorName;
  size?: number;
}

export function Avatar({ name, color, size = 48 }: AvatarProps): ReactNode {
  const { colors, locale } = useTheme();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] }}
    >
      <Text variant="cardTitle" color="on-fill" isCentered maxFontSizeMultiplier={1}>
        {initial.toLocaleUpperCase(locale)}
      </Text>
    </View>
  );
}
