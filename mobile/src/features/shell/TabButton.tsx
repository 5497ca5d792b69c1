import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

const MAX_BADGE_COUNT = 9;

interface TabButtonProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export function TabButton({
  icon,
  label,
  isSelected,
  unreadCount = 0,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = isSelected ? 'primary-text' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={unreadCount > 0 ? t('tabs.unread', { label, count: unreadCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
    >
      <View
        className={`h-9 w-14 items-center justify-center rounded-tile ${isSelected ? 'bg-primary-tint' : 'bg-transparent'}`}
      >
        <Icon name={icon} size={19} color={color} />
        {unreadCount > 0 && (
          <View className="absolute -top-1 end-1 min-w-5 rounded-full border-2 border-surface bg-partner px-1">
            <Text variant="caption" color="on-fill" isCentered maxFontSizeMultiplier={1}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}
