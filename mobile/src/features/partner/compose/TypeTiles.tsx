import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useAccountState } from '@/providers/accountContext';

import { COMPOSE_TYPES, ITEM_TYPE_STYLES, type ComposeType } from '../itemTypes';
import { useIsNarrow } from '@/components/useIsNarrow';

interface TypeTilesProps {
  /** Makes the tiles a radio group. */
  selectedType?: ComposeType;
  onPress: (type: ComposeType) => void;
}

export function TypeTiles({ selectedType, onPress }: TypeTilesProps): ReactNode {
  const { t } = useTranslation();
  const { limits } = useAccountState().entitlement;
  const isNarrow = useIsNarrow();
  return (
    <View role={selectedType && 'radiogroup'} className="flex-row flex-wrap gap-2">
      {COMPOSE_TYPES.map((type) => {
        const { icon, tone } = ITEM_TYPE_STYLES[type];
        const label = t(`partner.tiles.${type}`);
        const isLocked = !limits.partnerItemTypes.includes(type);
        return (
          <PressableCard
            key={type}
            label={isLocked ? t('partner.tiles.locked', { label }) : label}
            role={selectedType ? 'radio' : 'button'}
            aria-checked={selectedType && type === selectedType}
            appearance={type === selectedType ? 'tint' : 'surface'}
            tone={tone}
            containerClassName={isNarrow ? 'grow basis-2/5' : 'flex-1'}
            className="items-center gap-1 px-0.5 py-2.5"
            onPress={() => onPress(type)}
          >
            <IconTile
              icon={icon}
              tone={tone}
              size={40}
              appearance={type === selectedType ? 'fill' : 'tint'}
            />
            <Text variant="caption" isCentered>
              {label}
            </Text>
            {isLocked && (
              <View className="absolute end-2 top-2">
                <Icon name="lock" size={11} color="premium-text" />
              </View>
            )}
          </PressableCard>
        );
      })}
    </View>
  );
}
