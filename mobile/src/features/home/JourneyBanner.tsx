import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { DAILY_BONUS_XP } from '@/domain/xp';
import { JourneySwitcher } from '@/features/journeys/JourneySwitcher';
import { getAutonymLabel } from '@/i18n/languageNames';
import { useFormat } from '@/i18n/useFormat';
import type { PhraseCounts } from '@/storage/phraseQueries';
import { radii } from '@/theme/tokens';

interface DailyActionProps {
  counts: PhraseCounts;
  isDailyDone: boolean;
}

function DailyAction({ counts, isDailyDone }: DailyActionProps): ReactNode {
  const { t } = useTranslation();
  if (counts.total === 0) {
    return (
      <Button
        label={t('home.daily.firstPhrase')}
        icon="comments"
        appearance="surface"
        onPress={() => router.navigate('/coach')}
      />
    );
  }
  if (!isDailyDone) {
    return (
      <Button
        label={t('home.daily.start', { xp: DAILY_BONUS_XP })}
        appearance="surface"
        onPress={() => router.push('/play/daily')}
      />
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon name="circle-check" color="on-fill" />
        <Text variant="label" color="on-fill" className="flex-1">
          {t('home.daily.done')}
        </Text>
      </View>
      <Button
        label={t('home.daily.more')}
        appearance="surface"
        onPress={() => router.navigate('/practice')}
      />
    </>
  );
}

/** The active journey, what is due in it, and today's next step. */
export function JourneyBanner({
  journey,
  counts,
  isDailyDone,
}: DailyActionProps & { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const languageName = formatLanguageLabel(journey.targetLang);
  const autonym = getAutonymLabel(journey.targetLang);
  return (
    <Card appearance="fill" radius={radii.banner}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" color="on-fill">
              {languageName}
            </Text>
            {autonym !== languageName && (
              <Text variant="small" color="on-fill" language={journey.targetLang}>
                {autonym}
              </Text>
            )}
          </View>
          <Pressable
            role="button"
            aria-label={t('journeys.switchFrom', { name: journey.name })}
            onPress={() => setIsSwitcherOpen(true)}
            className="-my-1 min-h-11 flex-row items-center gap-2 active:opacity-60"
          >
            <Text variant="heading" color="on-fill" className="shrink">
              {journey.name}
            </Text>
            <Icon name="chevron-down" size={13} color="on-fill" />
          </Pressable>
          <Text variant="label" color="on-fill">
            {t('home.due', { count: counts.due })}
          </Text>
        </View>
        <Mascot pose="togetherOnFill" width={116} />
      </View>
      <DailyAction counts={counts} isDailyDone={isDailyDone} />
      <JourneySwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Card>
  );
}
