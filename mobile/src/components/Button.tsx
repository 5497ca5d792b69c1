import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { getSurfaceColors, type Appearance } from '@/theme/surfaces';
import { radii, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `fill` for a screen's main action, `surface` for the others. */
  appearance?: Appearance;
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Layout of the button within its parent, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  appearance = 'fill',
  tone,
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const shownAppearance = isDisabled ? 'inset' : appearance;
  const { content } = getSurfaceColors(shownAppearance, tone);
  const sizeClassName = isCompact ? 'min-h-[41px] px-3.5 py-1' : 'min-h-[49px] px-4 py-2';
  return (
    <PressableCard
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      appearance={shownAppearance}
      tone={tone}
      radius={radii.banner}
      containerClassName={`${isCompact ? 'min-h-11' : 'min-h-[52px]'} ${className ?? ''}`}
      className={`flex-row items-center justify-center gap-2 ${sizeClassName}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={15} color={content} />}
      <Text variant={isCompact ? 'label' : 'button'} color={content} isCentered className="shrink">
        {label}
      </Text>
    </PressableCard>
  );
}
