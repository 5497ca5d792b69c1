import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DAILY_PRACTICE_PHRASE_COUNT } from '@/domain/sessions';
import { DAILY_BONUS_XP } from '@/domain/xp';
import { useFormat } from '@/i18n/useFormat';
import { useAccountState } from '@/providers/accountContext';

import { getRestriction, type GameMode, type Restriction } from '../modes';
import { SPEED_ROUND_SECONDS } from '../speed/speedRules';
import { useRestrictionLabel } from '../useRestrictionLabel';
import type { HubFigures } from './hubFigures';
import { ModeBanner, ModeTile, type ModeTileProps } from './ModeTile';

function useFigureLabel(mode: GameMode, figures: HubFigures): string {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { counts, accuracies, speedBest, isDailyDone } = figures;
  switch (mode) {
    case 'daily':
      return isDailyDone
        ? t('practice.hub.dailyDone')
        : t('practice.hub.daily', {
            count: Math.min(counts.total, DAILY_PRACTICE_PHRASE_COUNT),
            xp: DAILY_BONUS_XP,
          });
    case 'flashcards':
      return counts.due > 0
        ? t('practice.hub.due', { count: counts.due })
        : t('practice.flashcards.caughtUp');
    case 'speed':
      return speedBest > 0
        ? t('practice.hub.speedBest', { best: speedBest, seconds: SPEED_ROUND_SECONDS })
        : t('practice.hub.notPlayed');
    case 'puzzle':
      return t('practice.hub.puzzleWords', { count: counts.puzzle });
    default: {
      const accuracy = accuracies.find((entry) => entry.mode === mode);
      return accuracy
        ? t('practice.hub.accuracy', { percent: formatPercent(accuracy.correct / accuracy.total) })
        : t('practice.hub.notPlayed');
    }
  }
}

function getTileStatus(restriction: Restriction | null): ModeTileProps['status'] {
  if (!restriction) {
    return 'available';
  }
  return restriction.type === 'premium' ? 'locked' : 'disabled';
}

interface GameTileProps {
  mode: GameMode;
  figures: HubFigures;
  targetLang: string;
}

export function GameTile({ mode, figures, targetLang }: GameTileProps): ReactNode {
  const { entitlement } = useAccountState();
  const restriction = getRestriction(mode, figures.counts, entitlement.limits);
  const figureLabel = useFigureLabel(mode, figures);
  const status = getTileStatus(restriction);
  const tileProps = {
    mode,
    status,
    detail: useRestrictionLabel(restriction, targetLang) ?? figureLabel,
    // Unlike `push`, `navigate` opens one screen for a double tap.
    onPress: () => router.navigate(status === 'locked' ? '/paywall' : `/play/${mode}`),
  };
  return mode === 'daily' ? (
    <ModeBanner {...tileProps} isDone={figures.isDailyDone} />
  ) : (
    <ModeTile {...tileProps} />
  );
}
