import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from '@/theme/tokens';

interface LinkCardProps {
  icon: IconName;
  tone: Tone;
  iconAppearance?: 'fill' | 'tint';
  title: string;
  description: string;
  onPress: () => void;
}

/** A card that opens another screen. */
export function LinkCard({
  icon,
  tone,
  iconAppearance = 'fill',
  title,
  description,
  onPress,
}: LinkCardProps): ReactNode {
  return (
    <PressableCard
      label={`${title}, ${description}`}
      onPress={onPress}
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconTile icon={icon} tone={tone} appearance={iconAppearance} size={54} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" size={14} color="muted" />
    </PressableCard>
  );
}
