import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getTileKey, type TileResult } from '@/domain/puzzle';

import { Tile } from './Tile';

/** A keyboard with only a few keys keeps them as narrow as in a row of this many. */
const MIN_COLUMN_COUNT = 7;

interface PuzzleKeyboardProps {
  rows: string[][];
  language: string;
  resultsByKey: Map<string, TileResult>;
  onPressKey: (tile: string) => void;
}

/** Key layouts run from left to right in every script, as on the system's keyboards. */
export function PuzzleKeyboard({
  rows,
  language,
  resultsByKey,
  onPressKey,
}: PuzzleKeyboardProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = Math.max(MIN_COLUMN_COUNT, ...rows.map((row) => row.length));
  return (
    <View
      role="group"
      aria-label={t('practice.puzzle.keyboard')}
      className="-mx-3"
      style={{ direction: 'ltr' }}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-center">
          {row.map((tile) => {
            const result = resultsByKey.get(getTileKey(tile));
            return (
              <Pressable
                key={tile}
                role="button"
                aria-label={result ? t(`practice.puzzle.tile.${result}`, { tile }) : tile}
                onPress={() => onPressKey(tile)}
                className="h-12 p-0.5 active:opacity-60"
                style={{ width: `${100 / columnCount}%` }}
              >
                <Tile text={tile} language={language} size="key" result={result} />
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
