import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabBarContext } from '@/components/Screen';
import { useUnreadCount } from '@/features/partner/mailbox/queries';
import { SyncBanner } from '@/features/sync/SyncBanner';

import { TabButton } from './TabButton';

const TABS = [
  { name: 'index', icon: 'house' },
  { name: 'coach', icon: 'comments' },
  { name: 'log', icon: 'book-bookmark' },
  { name: 'practice', icon: 'dumbbell' },
  { name: 'partner', icon: 'heart' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View>
      <SyncBanner />
      <View
        role="tablist"
        className="flex-row border-t-2 border-line bg-surface px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            icon={icon}
            label={t(`tabs.${name}`)}
            isSelected={name === selectedName}
            unreadCount={name === 'partner' ? unreadCount : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <TabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </TabBarContext>
  );
}
