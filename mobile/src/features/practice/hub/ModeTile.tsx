import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { MODE_STYLES, type HubMode } from '../modes';
import { useIsNarrow } from '@/components/useIsNarrow';

export interface ModeTileProps {
  mode: HubMode;
  /** A live figure, or the reason why the mode cannot be played. */
  detail: string;
  status: 'available' | 'disabled' | 'locked';
  onPress: () => void;
}

function useTileLabels({ mode, detail }: ModeTileProps): { title: string; label: string } {
  const { t } = useTranslation();
  const title = t(`practice.modes.${mode}`);
  return { title, label: `${title}: ${detail}` };
}

/** One cell of the Hub's grid, or a whole row on a narrow screen. */
export function ModeTile(props: ModeTileProps): ReactNode {
  const { mode, detail, status, onPress } = props;
  const { title, label } = useTileLabels(props);
  const isDisabled = status === 'disabled';
  const isRow = useIsNarrow();
  return (
    <PressableCard
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      appearance={isDisabled ? 'inset' : 'surface'}
      containerClassName={isRow ? 'w-full' : 'grow basis-[45%]'}
      className={isRow ? 'flex-row items-center gap-3 p-3' : 'gap-2.5 p-3.5'}
    >
      <IconTile {...MODE_STYLES[mode]} appearance={isDisabled ? 'inset' : 'tint'} />
      <View className={isRow ? 'flex-1' : ''}>
        <Text variant="cardTitle" color={isDisabled ? 'muted' : 'ink'}>
          {title}
        </Text>
        <Text variant="small" color={status === 'locked' ? 'premium-text' : 'muted'}>
          {detail}
        </Text>
      </View>
      {status === 'locked' && (
        <View className={isRow ? '' : 'absolute end-3.5 top-3.5'}>
          <IconTile icon="lock" tone="premium" appearance="fill" size={28} />
        </View>
      )}
    </PressableCard>
  );
}

/** The full-width tile at the top of the Hub. */
export function ModeBanner(props: ModeTileProps & { isDone: boolean }): ReactNode {
  const { mode, detail, status, isDone, onPress } = props;
  const { title, label } = useTileLabels(props);
  const isDisabled = status === 'disabled';
  const isNarrow = useIsNarrow();
  const { icon, tone } = MODE_STYLES[mode];
  return (
    <PressableCard
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      appearance={isDisabled ? 'inset' : 'fill'}
      tone={tone}
      radius={radii.banner}
      containerClassName="w-full"
      className={`flex-row items-center gap-3 ${isNarrow ? 'p-3' : 'p-4'}`}
    >
      <IconTile
        icon={icon}
        tone={tone}
        appearance={isDisabled ? 'inset' : 'surface'}
        size={isNarrow ? 48 : 56}
      />
      <View className="flex-1">
        <Text variant={isNarrow ? 'cardTitle' : 'heading'} color={isDisabled ? 'muted' : 'on-fill'}>
          {title}
        </Text>
        <Text variant="label" color={isDisabled ? 'muted' : 'on-fill'}>
          {detail}
        </Text>
      </View>
      {!isDisabled && (
        <Icon name={isDone ? 'circle-check' : 'circle-play'} size={34} color="on-fill" />
      )}
    </PressableCard>
  );
}
