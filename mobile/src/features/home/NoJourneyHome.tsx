import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/mascot/Mascot';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { LatestPartnerItem } from '@/features/partner/items/LatestPartnerItem';
import { useAccountState } from '@/providers/accountContext';
import { radii } from '@/theme/tokens';

import { SettingsButton } from './SettingsButton';

/** Home for a partner who does not study, or a learner who archived every journey. */
export function NoJourneyHome(): ReactNode {
  const { t } = useTranslation();
  const { profile, journeys } = useAccountState();
  return (
    <Screen
      header={
        <ScreenHeader title={t('home.greeting', { name: profile.displayName })}>
          <SettingsButton />
        </ScreenHeader>
      }
    >
      <LatestPartnerItem count={3} />
      <Card appearance="fill" radius={radii.banner} className="gap-4 p-4">
        <View className="items-center gap-1">
          <Mascot pose="togetherOnFill" width={150} />
          <Text role="heading" variant="heading" color="on-fill" isCentered>
            {t('common.noJourney.title')}
          </Text>
          <Text color="on-fill" isCentered>
            {t('common.noJourney.message')}
          </Text>
        </View>
        <Button
          label={t('common.noJourney.action')}
          appearance="surface"
          onPress={() => router.push('/journeys/new')}
        />
      </Card>
      {journeys.length > 0 && (
        <TextButton
          label={t('home.archivedJourneys')}
          icon="box-archive"
          onPress={() => router.push('/journeys')}
        />
      )}
    </Screen>
  );
}
