import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

/** A card of Rows with dividers between them. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title && <SectionHeader title={title} />}
      <Card className="px-3.5">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface RowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  /** Makes the whole row a button. Without it, `children` may hold a control. */
  onPress?: () => void;
}

export function Row({
  icon,
  tone = 'info',
  label,
  detail,
  onPress,
  children,
}: RowProps): ReactNode {
  const content = (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5">
      <IconTile icon={icon} tone={tone} size={40} />
      <View className="flex-1">
        <Text variant="button" color={tone === 'danger' ? 'danger-text' : 'ink'}>
          {label}
        </Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {onPress && <Icon name="chevron-right" size={14} color="muted" />}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
