import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, type QueryState } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Journey } from '@/domain/journeys';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { usePhraseCounts } from '@/features/phrases/queries';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAccountState } from '@/providers/accountContext';

import { FlashcardsGame } from './flashcards/FlashcardsGame';
import { GAME_MODES, getRestriction, type GameMode } from './modes';
import { PuzzleGame } from './puzzle/PuzzleGame';
import { QuizGame } from './quiz/QuizGame';
import { RestrictedModeScreen } from './RestrictedModeScreen';
import { useRound } from './rounds';
import { SpeedGame } from './speed/SpeedGame';

interface ModeProps {
  journey: Journey;
  mode: GameMode;
}

function PendingScreen({ mode, query }: { mode: GameMode; query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t(`practice.modes.${mode}`)} />}>
      <QueryContent query={query} skeletonHeights={[140, 60, 60, 60]}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function Game({ journey, mode }: ModeProps): ReactNode {
  const query = useRound(journey.id, mode);
  const round = query.data;
  // A round is empty if the cached counts were stale. Their refresh then shows the restriction.
  if (!round || round.phrases.length === 0) {
    return <PendingScreen mode={mode} query={query} />;
  }
  switch (mode) {
    case 'flashcards':
      return <FlashcardsGame journey={journey} round={round} />;
    case 'speed':
      return <SpeedGame journey={journey} round={round} />;
    case 'puzzle':
      return <PuzzleGame journey={journey} round={round} />;
    default:
      return <QuizGame journey={journey} round={round} mode={mode} />;
  }
}

function GameGate({ journey, mode }: ModeProps): ReactNode {
  const { entitlement } = useAccountState();
  const counts = usePhraseCounts(journey.id);
  if (!counts.data) {
    return <PendingScreen mode={mode} query={counts} />;
  }
  const restriction = getRestriction(mode, counts.data, entitlement.limits);
  if (restriction) {
    return (
      <RestrictedModeScreen mode={mode} restriction={restriction} targetLang={journey.targetLang} />
    );
  }
  return <Game journey={journey} mode={mode} />;
}

export function PlayScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ mode: string }>();
  const mode = GAME_MODES.find((gameMode) => gameMode === params.mode);
  if (!mode) {
    return <NotFoundScreen />;
  }
  return (
    <RequireJourney title={t(`practice.modes.${mode}`)}>
      {(journey) => <GameGate key={mode} journey={journey} mode={mode} />}
    </RequireJourney>
  );
}
