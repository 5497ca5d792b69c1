import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { MODE_STYLES, type HubMode } from '../modes';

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

/** One cell of the Hub's grid. */
export function ModeTile(props: ModeTileProps): ReactNode {
  const { mode, detail, status, onPress } = props;
  const { title, label } = useTileLabels(props);
  const isDisabled = status === 'disabled';
  return (
    <PressableCard
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      appearance={isDisabled ? 'inset' : 'surface'}
      containerClassName="grow basis-[45%]"
      className="gap-2.5 p-3.5"
    >
      <View className="flex-row items-start justify-between">
        <IconTile {...MODE_STYLES[mode]} appearance={isDisabled ? 'inset' : 'tint'} />
        {status === 'locked' && <IconTile icon="lock" tone="premium" appearance="fill" size={28} />}
      </View>
      <View>
        <Text variant="cardTitle" android_hyphenationFrequency="normal">
          {title}
        </Text>
        <Text variant="small" color={status === 'locked' ? 'premium-text' : 'muted'}>
          {detail}
        </Text>
      </View>
    </PressableCard>
  );
}

/** The full-width tile at the top of the Hub. */
export function ModeBanner(props: ModeTileProps & { isDone: boolean }): ReactNode {
  const { mode, detail, status, isDone, onPress } = props;
  const { title, label } = useTileLabels(props);
  const isDisabled = status === 'disabled';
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
      className="flex-row items-center gap-3 p-4"
    >
      <IconTile icon={icon} tone={tone} appearance={isDisabled ? 'inset' : 'surface'} size={56} />
      <View className="flex-1">
        <Text variant="heading" color={isDisabled ? 'ink' : 'on-fill'}>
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
