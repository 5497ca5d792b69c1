import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanCatalog, PlanLimits } from '@/api/generated';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import type { ColorName } from '@/theme/tokens';

/** An amount, whether a feature is included, or null for no limit. */
type Allowance = number | boolean | null;

const FEATURES = [
  { name: 'questions', getAllowance: (limits) => limits.coachQuestionsPerDay },
  { name: 'phrases', getAllowance: (limits) => limits.phrasesPerJourney },
  { name: 'journeys', getAllowance: (limits) => limits.journeys },
  { name: 'voice', getAllowance: (limits) => limits.voiceSecondsPerDay / 60 || false },
  { name: 'games', getAllowance: (limits) => limits.practiceModes.includes('speed') },
  { name: 'partnerItems', getAllowance: (limits) => limits.partnerItemTypes.includes('word') },
  { name: 'recordings', getAllowance: (limits) => limits.hasRecordings },
  { name: 'phraseChecks', getAllowance: (limits) => limits.hasPhraseChecks },
] as const satisfies { name: string; getAllowance: (limits: PlanLimits) => Allowance }[];

const FREE_COLUMN = 'w-16 items-center justify-center';
const PREMIUM_COLUMN = 'w-20 items-center justify-center bg-premium-tint';

const SYMBOLS = { unlimited: 'infinity', included: 'check', excluded: 'minus' };

function getSymbolName(allowance: boolean | null): keyof typeof SYMBOLS {
  if (allowance === null) {
    return 'unlimited';
  }
  return allowance ? 'included' : 'excluded';
}

function AllowanceCell({ value, color }: { value: Allowance; color: ColorName }): ReactNode {
  const { formatNumber } = useFormat();
  if (typeof value !== 'number') {
    return <Icon name={SYMBOLS[getSymbolName(value)]} size={15} color={color} />;
  }
  return (
    <Text variant="button" color={color}>
      {formatNumber(value)}
    </Text>
  );
}

interface FeatureRowProps {
  feature: string;
  free: Allowance;
  premium: Allowance;
}

function FeatureRow({ feature, free, premium }: FeatureRowProps): ReactNode {
  const { t } = useTranslation();
  const describeAllowance = (value: Allowance): string =>
    typeof value === 'number' ? String(value) : t(`paywall.compare.${getSymbolName(value)}`);
  const label = t('paywall.compare.row', {
    feature,
    free: describeAllowance(free),
    premium: describeAllowance(premium),
  });
  return (
    <View accessible role="group" aria-label={label} className="flex-row border-t border-line">
      <Text variant="small" className="flex-1 py-3 ps-4">
        {feature}
      </Text>
      <View className={FREE_COLUMN}>
        <AllowanceCell value={free} color="muted" />
      </View>
      <View className={PREMIUM_COLUMN}>
        <AllowanceCell value={premium} color="premium-text" />
      </View>
    </View>
  );
}

export function LimitComparison({ catalog }: { catalog: PlanCatalog }): ReactNode {
  const { t } = useTranslation();
  const headingProps = {
    variant: 'caption',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <Card className="overflow-hidden">
      <View className="flex-row">
        <Text role="heading" variant="cardTitle" className="flex-1 py-3 ps-4">
          {t('paywall.compare.title')}
        </Text>
        <View className={FREE_COLUMN}>
          <Text {...headingProps} color="muted">
            {t('paywall.compare.free')}
          </Text>
        </View>
        <View className={PREMIUM_COLUMN}>
          <Text {...headingProps} color="premium-text">
            {t('paywall.compare.premium')}
          </Text>
        </View>
      </View>
      {FEATURES.map(({ name, getAllowance }) => (
        <FeatureRow
          key={name}
          feature={t(`paywall.compare.${name}`)}
          free={getAllowance(catalog.freeLimits)}
          premium={getAllowance(catalog.premiumLimits)}
        />
      ))}
    </Card>
  );
}
