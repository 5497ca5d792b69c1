import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MascotPrompt } from '@/components/MascotPrompt';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';

import { AddPhraseActions } from '../AddPhraseActions';
import { GAME_MODES } from '../modes';
import { GameTile } from './GameTile';
import { useHubFigures } from './hubFigures';
import { VoiceTile } from './VoiceTile';

function Hub({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const query = useHubFigures(journey.id);
  const header = (
    <ScreenHeader title={t('tabs.practice')}>
      <IconButton
        icon="chart-simple"
        label={t('progress.title')}
        appearance="surface"
        onPress={() => router.navigate('/progress')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query} skeletonHeights={[96, 132, 132, 132]}>
        {(figures) => (
          <>
            {figures.counts.total === 0 && (
              <>
                <MascotPrompt>
                  <Text>{t('practice.restriction.phrasesMessage')}</Text>
                </MascotPrompt>
                <AddPhraseActions />
              </>
            )}
            <View className="flex-row flex-wrap gap-3">
              {GAME_MODES.map((mode) => (
                <GameTile
                  key={mode}
                  mode={mode}
                  figures={figures}
                  targetLang={journey.targetLang}
                />
              ))}
              <VoiceTile journey={journey} />
            </View>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function HubScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('tabs.practice')}>
      {(journey) => <Hub journey={journey} />}
    </RequireJourney>
  );
}
