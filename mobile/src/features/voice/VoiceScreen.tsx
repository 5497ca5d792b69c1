import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';

import { RestrictionState } from './RestrictionViews';
import { ScenarioPicker } from './ScenarioPicker';
import { useVoiceStatus } from './useVoiceStatus';

function VoiceContent({ journey }: { journey: Journey }): ReactNode {
  const { restriction, remainingMinutes, query } = useVoiceStatus(journey);
  if (restriction) {
    return <RestrictionState restriction={restriction} targetLang={journey.targetLang} />;
  }
  return (
    <QueryContent query={query} skeletonHeights={[160, 78, 78, 78, 78]}>
      {({ scenarios }) => (
        <ScenarioPicker
          scenarios={scenarios}
          journey={journey}
          remainingMinutes={remainingMinutes}
        />
      )}
    </QueryContent>
  );
}

export function VoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('practice.modes.voice');
  return (
    <RequireJourney title={title}>
      {(journey) => (
        <Screen header={<ScreenHeader title={title} />}>
          <VoiceContent journey={journey} />
        </Screen>
      )}
    </RequireJourney>
  );
}
