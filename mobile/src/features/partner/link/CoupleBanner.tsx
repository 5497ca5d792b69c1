import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAccountState } from '@/providers/accountContext';
import { radii } from '@/theme/tokens';

import { Avatar } from '../Avatar';
import type { PartnerLink } from './queries';

export function CoupleBanner({ link }: { link: PartnerLink }): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccountState();
  return (
    <Card
      appearance="fill"
      tone="partner"
      radius={radii.banner}
      className="flex-row items-center gap-3 p-4"
    >
      <View className="flex-row items-center">
        <View className="rounded-full bg-white p-[3px]">
          <Avatar name={profile.displayName ?? ''} color="primary" size={50} />
        </View>
        <View className="-ms-3.5">
          <Avatar name={link.partnerName} color="white" size={56} />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" color="on-fill">
          {t('partner.couple.title', { name: link.partnerName })}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="fire" size={14} color="on-fill" />
          <Text variant="label" color="on-fill" className="shrink">
            {link.coupleStreak > 0
              ? t('partner.couple.streak', { count: link.coupleStreak })
              : t('partner.couple.noStreak')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
