import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import type { PlanId, PlanOffer, Price } from '@/services/billing';
import { useTheme } from '@/theme/useTheme';

interface PlanCardProps {
  plan: Plan;
  prices: PlanOffer['prices'];
  isSelected: boolean;
  onPress: () => void;
}

function formatPrice({ amount, currency }: Price, locale: string): string {
  return amount.toLocaleString(locale, { style: 'currency', currency });
}

function PlanCard({ plan, prices, isSelected, onPress }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { formatPercent } = useFormat();
  const price = prices?.[plan.id];
  const monthlyPrice = price && { ...price, amount: price.amount / plan.periodMonths };
  const savingRatio = prices && monthlyPrice ? 1 - monthlyPrice.amount / prices.monthly.amount : 0;
  const name = t(`paywall.plans.${plan.id}`);
  const priceText = price && formatPrice(price, locale);
  const detail =
    monthlyPrice && plan.periodMonths > 1
      ? t('paywall.plans.perMonth', { price: formatPrice(monthlyPrice, locale) })
      : t('paywall.plans.period', { count: plan.periodMonths });
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      label={[name, priceText, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      appearance={isSelected ? 'tint' : 'surface'}
      tone="premium"
      className="flex-row items-center gap-3 px-4 py-3"
    >
      {isSelected ? (
        <Icon name="circle-check" size={22} color="premium-text" />
      ) : (
        <View className="h-[22px] w-[22px] rounded-full border-2 border-edge" />
      )}
      <View className="flex-1">
        <Text variant="cardTitle">{name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <View className="items-end gap-0.5">
        {priceText && <Text variant="cardTitle">{priceText}</Text>}
        {savingRatio > 0 && (
          <Badge
            tone="primary"
            label={t('paywall.plans.saving', { percent: formatPercent(savingRatio) })}
          />
        )}
      </View>
    </PressableCard>
  );
}

interface PlanCardsProps {
  offer: PlanOffer;
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanCards({ offer, value, onChange }: PlanCardsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.plans.label')} className="gap-2">
      {offer.catalog.plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          prices={offer.prices}
          isSelected={plan.id === value}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </View>
  );
}
