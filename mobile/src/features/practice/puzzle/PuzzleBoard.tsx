import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLanguage } from '@/domain/languages';
import { MAX_GUESS_COUNT, scoreGuess } from '@/domain/puzzle';

import { Flip } from '../frame/Flip';
import { Tile } from './Tile';
import { useGuessLabel } from './useGuessLabel';

const TILE_DELAY_MS = 90;
const MAX_TILE_WIDTH = 64;

interface PuzzleBoardProps {
  targetTiles: string[];
  language: string;
  guesses: string[][];
  /** The guess being entered, or null once the word is over. */
  draft: string[] | null;
}

/** The rows of guesses, in the word's writing direction whatever the interface's. */
export function PuzzleBoard({
  targetTiles,
  language,
  guesses,
  draft,
}: PuzzleBoardProps): ReactNode {
  const { t } = useTranslation();
  const getGuessLabel = useGuessLabel(targetTiles);

  function renderRow(rowIndex: number): ReactNode {
    const guess = guesses[rowIndex];
    const rowDraft = rowIndex === guesses.length ? draft : null;
    const tiles = guess ?? rowDraft ?? [];
    const results = guess ? scoreGuess(guess, targetTiles) : [];
    const label = t('practice.puzzle.guess', {
      number: rowIndex + 1,
      tiles: guess ? getGuessLabel(guess) : tiles.join(' '),
    });
    return (
      <View
        key={rowIndex}
        accessible
        role="img"
        aria-label={label}
        aria-hidden={!guess && !rowDraft}
        className="h-9 grow flex-row gap-1.5"
      >
        {targetTiles.map((targetTile, index) => {
          const result = results[index];
          const text = tiles[index] ?? '';
          const isCurrent = index === rowDraft?.length;
          // A correct tile reveals the target's own form, with its accent.
          const scoredText = result === 'correct' ? targetTile : text;
          return (
            <Flip
              key={index}
              isFlipped={result !== undefined}
              front={<Tile text={text} language={language} size="board" isCurrent={isCurrent} />}
              back={<Tile text={scoredText} language={language} size="board" result={result} />}
              axis="x"
              delayMs={index * TILE_DELAY_MS}
              style={{ flex: 1 }}
            />
          );
        })}
      </View>
    );
  }

  return (
    <View
      className="max-h-[390px] w-full grow gap-1.5 self-center"
      style={{
        maxWidth: targetTiles.length * MAX_TILE_WIDTH,
        direction: getLanguage(language).isRtl ? 'rtl' : 'ltr',
      }}
    >
      {Array.from({ length: MAX_GUESS_COUNT }, (_, rowIndex) => renderRow(rowIndex))}
    </View>
  );
}
