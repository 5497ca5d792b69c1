import type { ReactNode } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import type { Journey } from '@/domain/journeys';
import { ReadOnlyNotice } from '@/features/journeys/ReadOnlyNotice';
import { HomeLessons } from '@/features/lessons/HomeLessons';
import { LatestPartnerItem } from '@/features/partner/items/LatestPartnerItem';
import { usePhraseCounts } from '@/features/phrases/queries';
import { useJourneyStats } from '@/features/progress/queries';
import { useAccountState } from '@/providers/accountContext';

import { JourneyBanner } from './JourneyBanner';
import { NoJourneyHome } from './NoJourneyHome';
import { StatBar } from './StatBar';

function JourneyHome({ journey }: { journey: Journey }): ReactNode {
  const stats = useJourneyStats(journey.id).data;
  const phraseCounts = usePhraseCounts(journey.id);
  return (
    <Screen header={<StatBar journey={journey} stats={stats} />}>
      <QueryContent query={phraseCounts} skeletonHeights={[196]}>
        {(counts) => (
          <JourneyBanner
            journey={journey}
            counts={counts}
            isDailyDone={stats?.today.isDailyDone ?? false}
          />
        )}
      </QueryContent>
      <ReadOnlyNotice journey={journey} />
      <LatestPartnerItem />
      <HomeLessons journey={journey} />
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const { activeJourney } = useAccountState();
  return activeJourney ? <JourneyHome journey={activeJourney} /> : <NoJourneyHome />;
}
