import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { useIsJourneyReadOnly } from '@/features/journeys/useIsJourneyReadOnly';
import { useIsOnline } from '@/stores/networkStore';

import { CoachHeader } from './CoachHeader';
import { Composer } from './Composer';
import { RestrictionNotice, type Restriction } from './RestrictionNotice';
import { ScenarioChips } from './ScenarioChips';
import { getLatestPhrase, listThreadItems } from './thread';
import { ThreadList } from './ThreadList';
import { useCoachStatus } from './useCoachStatus';
import { useQuestionActions, useThread } from './useThread';
import { Welcome } from './Welcome';

function useRestriction(journeyId: string, remainingQuestions?: number): Restriction | null {
  const isReadOnly = useIsJourneyReadOnly(journeyId);
  const isOnline = useIsOnline();
  if (isReadOnly) return 'readOnly';
  if (!isOnline) return 'offline';
  return remainingQuestions === 0 ? 'quotaUsed' : null;
}

function Conversation({ journey }: { journey: Journey }): ReactNode {
  const remainingQuestions = useCoachStatus()?.remainingQuestions;
  const restriction = useRestriction(journey.id, remainingQuestions);
  const threadQuery = useThread(journey.id);
  const actions = useQuestionActions(journey.id);
  const canSend = restriction === null && actions.sendingId === undefined;
  const thread = threadQuery.data;

  function renderThread(): ReactNode {
    if (thread && listThreadItems(thread).length > 0) {
      return <ThreadList journey={journey} thread={thread} actions={actions} canSend={canSend} />;
    }
    return (
      <ScrollView
        contentContainerClassName="grow px-4"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <QueryContent query={threadQuery} skeletonHeights={[48, 240]}>
          {() => <Welcome journey={journey} onAsk={canSend ? actions.ask : undefined} />}
        </QueryContent>
      </ScrollView>
    );
  }

  return (
    <Screen
      layout="fixed"
      header={<CoachHeader journeyId={journey.id} remainingQuestions={remainingQuestions} />}
    >
      <View className="flex-1">{renderThread()}</View>
      {restriction && (
        <View className="px-4 pt-2">
          <RestrictionNotice restriction={restriction} journey={journey} />
        </View>
      )}
      <Composer
        latestPhrase={thread && getLatestPhrase(thread)}
        // A question can be drafted offline, and sent later.
        isEditable={restriction === null || restriction === 'offline'}
        canSend={canSend}
        onSend={actions.ask}
      >
        <ScenarioChips journeyId={journey.id} />
      </Composer>
    </Screen>
  );
}

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('coach.title')}>
      {(journey) => <Conversation journey={journey} />}
    </RequireJourney>
  );
}
