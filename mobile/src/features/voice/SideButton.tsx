import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/tokens';

interface SideButtonProps {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A captioned icon beside the talk button. */
export function SideButton({
  icon,
  label,
  tone,
  onPress,
  isActive = false,
  isDisabled = false,
}: SideButtonProps): ReactNode {
  const enabledAppearance = isActive ? 'fill' : 'tint';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="max-w-28 flex-1 items-center gap-1 active:opacity-60"
    >
      <IconTile icon={icon} tone={tone} appearance={isDisabled ? 'inset' : enabledAppearance} />
      <Text variant="caption" color="muted" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}
