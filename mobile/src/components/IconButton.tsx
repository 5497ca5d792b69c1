import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { getSurfaceColors, type Appearance } from '@/theme/surfaces';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconButtonProps {
  /** An icon, or a few characters that stand in for one. */
  icon: IconName | { text: string };
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Omit for a bare icon. */
  appearance?: Appearance;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  appearance,
  tone,
  size = 44,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const surface = appearance && getSurfaceColors(isDisabled ? 'inset' : appearance, tone);
  const color = surface?.content ?? (tone ? (`${tone}-text` as const) : 'muted');
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className="items-center justify-center rounded-full border-line active:opacity-60"
      style={{
        width: size,
        height: size,
        backgroundColor: surface && colors[surface.background],
        borderWidth: appearance === 'surface' ? 2 : 0,
      }}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} size={size * (surface ? 0.38 : 0.46)} color={color} />
      ) : (
        <Text variant="label" color={color} language="en" maxFontSizeMultiplier={1}>
          {icon.text}
        </Text>
      )}
    </Pressable>
  );
}
