import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  hasMenu = false,
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary-text' : 'ink';
  const colorClassName = isSelected ? 'border-primary bg-primary-tint' : 'border-line bg-surface';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-card border-2 px-3.5 active:opacity-60 ${colorClassName}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={11} color={color} />}
    </Pressable>
  );
}

/** One line of chips that scrolls sideways. Place it outside the page's horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
