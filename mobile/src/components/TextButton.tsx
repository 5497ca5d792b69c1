import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
}

/** A quiet action, such as "See all". */
export function TextButton({ label, onPress, tone = 'info', icon }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink flex-row items-center justify-center gap-2 active:opacity-60"
    >
      {icon && <Icon name={icon} size={14} color={`${tone}-text`} />}
      <Text variant="label" color={`${tone}-text`} isCentered className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
