import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import { SITUATION_STYLES, type SituationId } from '@/features/lessons/situations';
import { useTheme } from '@/theme/useTheme';

/** Sets the scene, above the first line. */
export function SceneIntro({ situationId }: { situationId: SituationId }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = SITUATION_STYLES[situationId];
  return (
    <View
      className="items-center gap-2 rounded-banner px-5 py-4"
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      <Mascot width={140} />
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={12} color={`${tone}-text`} />
        <Text variant="caption" color={`${tone}-text`} className="uppercase">
          {t('voice.sceneTitle')}
        </Text>
      </View>
      <Text isCentered>{t(`voice.scenes.${situationId}`)}</Text>
    </View>
  );
}
