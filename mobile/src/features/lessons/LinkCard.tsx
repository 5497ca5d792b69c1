import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/tokens';

interface LinkCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress: () => void;
}

/** A card among the lessons that leads to something other than a lesson. */
export function LinkCard({ icon, tone, title, description, onPress }: LinkCardProps): ReactNode {
  return (
    <PressableCard
      label={`${title}, ${description}`}
      onPress={onPress}
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconTile icon={icon} tone={tone} appearance="fill" size={54} />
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
