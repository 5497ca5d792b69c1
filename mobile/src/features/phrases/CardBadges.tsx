import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhraseCard } from '@/api/generated';
import { Badge } from '@/components/Badge';

const REGISTER_TONES = {
  intimate: 'partner',
  casual: 'primary',
  neutral: 'info',
  polite: 'info',
  formal: 'premium',
} as const;

const ORIGIN_ICONS = {
  phrasebook: 'book-open',
  dictionary: 'image',
  model: 'wand-magic-sparkles',
} as const;

/** How formal a card's phrase is, and where it comes from. */
export function CardBadges({ card }: { card: PhraseCard }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {card.speechRegister && (
        <Badge
          label={t(`coach.registers.${card.speechRegister}`)}
          tone={REGISTER_TONES[card.speechRegister]}
        />
      )}
      <Badge label={t(`coach.origins.${card.origin}`)} icon={ORIGIN_ICONS[card.origin]} />
    </View>
  );
}
