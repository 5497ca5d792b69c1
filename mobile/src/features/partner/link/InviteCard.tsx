import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InviteInfo } from '@/api/generated';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { useAccountState } from '@/providers/accountContext';
import { radii } from '@/theme/tokens';

const EXPIRY_FORMAT = { weekday: 'long', hour: 'numeric', minute: '2-digit' } as const;

/** Also the picture that is shared, so it addresses the partner and holds no control. */
export function InviteCard({ invite, ref }: { invite: InviteInfo; ref: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { profile } = useAccountState();
  const symbols = [...invite.code];
  return (
    <View ref={ref} collapsable={false}>
      <Card
        appearance="tint"
        tone="partner"
        radius={radii.banner}
        className="items-center gap-3 p-4"
      >
        <Mascot width={150} />
        <Text variant="heading" isCentered>
          {t('partner.invite.cardTitle', { name: profile.displayName })}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('partner.invite.codeLabel', { code: symbols.join(' ') })}
          className="w-full max-w-80 flex-row gap-1.5"
          style={{ direction: 'ltr' }}
        >
          {symbols.map((symbol, index) => (
            <View key={index} className="flex-1 rounded-xl bg-surface py-2">
              <Text variant="title" language="en" isCentered maxFontSizeMultiplier={1.2}>
                {symbol}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="small" color="partner-text" isCentered>
          {t('partner.invite.expiry', { time: formatDate(invite.expiresAt, EXPIRY_FORMAT) })}
        </Text>
      </Card>
    </View>
  );
}
