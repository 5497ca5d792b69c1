import Constants from 'expo-constants';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Mascot } from '@/components/mascot/Mascot';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

const SECTIONS = [
  {
    name: 'privacy',
    topics: [
      { name: 'stored', icon: 'database', tone: 'info' },
      { name: 'coach', icon: 'comments', tone: 'primary' },
      { name: 'partner', icon: 'heart', tone: 'partner' },
      { name: 'crashes', icon: 'bug', tone: 'streak' },
    ],
  },
  {
    name: 'credits',
    topics: [
      { name: 'content', icon: 'robot', tone: 'premium' },
      { name: 'cldr', icon: 'globe', tone: 'info' },
      { name: 'font', icon: 'font', tone: 'primary' },
      { name: 'icons', icon: 'icons', tone: 'streak' },
    ],
  },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <View className="items-center">
        <Mascot width={150} />
        <Text variant="title">Pairakeet</Text>
        <Text variant="small" color="muted">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      {SECTIONS.map((section) => (
        <Fragment key={section.name}>
          <SectionHeader title={t(`settings.about.${section.name}`)} />
          {section.topics.map(({ name, icon, tone }) => (
            <Card key={name} className="gap-2 p-4">
              <View className="flex-row items-center gap-3">
                <IconTile icon={icon} tone={tone} size={36} />
                <Text variant="button" className="flex-1">
                  {t(`settings.about.${name}.title`)}
                </Text>
              </View>
              <Text variant="small" color="muted">
                {t(`settings.about.${name}.text`)}
              </Text>
            </Card>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
