import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TileResult } from '@/domain/puzzle';
import { useTheme } from '@/theme/useTheme';

import { formatTile, TILE_STYLES } from './tileStyles';

const SIZES = {
  board: { variant: 'heading', radius: 13, iconSize: 10, iconInset: 3 },
  key: { variant: 'button', radius: 10, iconSize: 8, iconInset: 1 },
} as const;

interface TileProps {
  text: string;
  language: string;
  size: keyof typeof SIZES;
  result?: TileResult;
  /** Outlines the tile that the next key fills. */
  isCurrent?: boolean;
}

/** A grapheme that fills its parent. A result shows as a colour and as a symbol in the corner. */
export function Tile({ text, language, size, result, isCurrent = false }: TileProps): ReactNode {
  const { colors } = useTheme();
  const { variant, radius, iconSize, iconInset } = SIZES[size];
  const { background, edge, content, icon } = TILE_STYLES[result ?? 'unscored'];
  const border = result ? background : 'line';
  return (
    <View
      className="flex-1 items-center justify-center border-2 border-b-4"
      style={{
        borderRadius: radius,
        backgroundColor: colors[background],
        borderColor: colors[isCurrent ? 'primary' : border],
        borderBottomColor: colors[isCurrent ? 'primary-edge' : edge],
      }}
    >
      <Text variant={variant} color={content} language={language} maxFontSizeMultiplier={1.2}>
        {formatTile(text, language)}
      </Text>
      {icon && (
        <View className="absolute" style={{ top: iconInset, end: iconInset }}>
          <Icon name={icon} size={iconSize} color={content} />
        </View>
      )}
    </View>
  );
}
