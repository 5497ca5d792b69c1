import { router } from 'expo-router';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '@/theme/tokens';

import { PressableCard } from './Card';
import { Icon } from './Icon';
import { TabBarContext } from './Screen';
import { Text } from './Text';

/** Leaves the current screen. One that a link opened has nothing under it, so it leads Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack?: () => void;
}

/** A large title on a tab, or a back button and a title elsewhere. `children` are its actions. */
export function ScreenHeader({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isTab = use(TabBarContext);
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      {!isTab && (
        <PressableCard
          label={t('common.back')}
          onPress={onBack}
          radius={radii.tile}
          containerClassName="h-11 w-11"
          className="items-center justify-center"
        >
          <Icon name="chevron-left" size={15} />
        </PressableCard>
      )}
      <View className="flex-1">
        <Text
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
