import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/partner/Avatar';
import { usePlanStatus } from '@/features/paywall/usePlanStatus';
import { useAccountState } from '@/providers/accountContext';

import { NameSheet } from './NameSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useAccountState().profile;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PressableCard
        label={`${t('settings.editName')}: ${displayName}, ${email}`}
        onPress={() => setIsEditing(true)}
        className="flex-row items-center gap-3 p-3.5"
      >
        <Avatar name={displayName ?? email} color="primary" size={52} />
        <View className="flex-1">
          <Text variant="heading">{displayName}</Text>
          <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
        <Icon name="pen" size={14} color="muted" />
      </PressableCard>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function SubscriptionCard(): ReactNode {
  const { title, detail } = usePlanStatus();
  return (
    <PressableCard
      label={`${title}, ${detail}`}
      onPress={() => router.push('/paywall')}
      appearance="tint"
      tone="premium"
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconTile icon="crown" tone="premium" appearance="fill" size={40} />
      <View className="flex-1">
        <Text variant="button">{title}</Text>
        <Text variant="small" color="premium-text">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={14} color="premium-text" />
    </PressableCard>
  );
}
