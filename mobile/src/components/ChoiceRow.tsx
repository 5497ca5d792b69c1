import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme/tokens';

import { PressableCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  /** The language of `detail`, when it is not the interface's. */
  detailLanguage?: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function ChoiceRow({
  label,
  detail,
  detailLanguage,
  isSelected,
  role = 'radio',
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <PressableCard
      role={role}
      aria-checked={isSelected}
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      appearance={isSelected ? 'tint' : 'surface'}
      radius={radii.input}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
    >
      <View className="flex-1">
        <Text variant="button">{label}</Text>
        {detail && (
          <Text variant="small" color="muted" language={detailLanguage}>
            {detail}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="circle-check" size={20} color="primary-text" />}
      {!isSelected && role === 'checkbox' && (
        <View className="h-5 w-5 rounded-full border-2 border-muted" />
      )}
    </PressableCard>
  );
}
