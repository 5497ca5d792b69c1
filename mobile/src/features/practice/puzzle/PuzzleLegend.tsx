import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';

import { TILE_STYLES } from './tileStyles';

const RESULTS = ['correct', 'present', 'absent'] as const;

export function PuzzleLegend(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {RESULTS.map((result) => {
        const { background, content, icon } = TILE_STYLES[result];
        return (
          <View key={result} className="flex-row items-center gap-1">
            <View
              className="h-4 w-4 items-center justify-center rounded"
              style={{ backgroundColor: colors[background] }}
            >
              {icon && <Icon name={icon} size={9} color={content} />}
            </View>
            <Text variant="caption" color="muted">
              {t(`practice.puzzle.legend.${result}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
