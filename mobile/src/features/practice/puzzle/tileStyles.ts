import type { IconName } from '@/components/Icon';
import { getLanguage } from '@/domain/languages';
import type { TileResult } from '@/domain/puzzle';
import type { ColorName } from '@/theme/tokens';

interface TileStyle {
  background: ColorName;
  edge: ColorName;
  content: ColorName;
  icon?: IconName;
}

export const TILE_STYLES: Record<TileResult | 'unscored', TileStyle> = {
  unscored: { background: 'surface', edge: 'edge', content: 'ink' },
  correct: { background: 'primary', edge: 'primary-edge', content: 'on-fill', icon: 'check' },
  present: { background: 'streak', edge: 'streak-edge', content: 'on-fill', icon: 'left-right' },
  absent: { background: 'line', edge: 'edge', content: 'muted', icon: 'xmark' },
};

/** Upper case, except for Georgian, which is not written in it, and ß, which would become two. */
export function formatTile(tile: string, language: string): string {
  const upperCase = tile.toLocaleUpperCase(language);
  const isKept = getLanguage(language).script === 'Geor' || upperCase.length !== tile.length;
  return isKept ? tile : upperCase;
}
