import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { usePartnerLink } from '@/features/partner/link/queries';
import { openCompose } from '@/features/partner/routes';
import { useFormat } from '@/i18n/useFormat';

import type { Session } from '../session/usePracticeSession';

interface TellPartnerButtonProps {
  session: Session;
  targetLang: string;
}

/** Opens a note with the session's score. Renders nothing without a linked partner. */
export function TellPartnerButton({ session, targetLang }: TellPartnerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageName } = useFormat();
  const link = usePartnerLink();
  if (!link || session.answers.length === 0) {
    return null;
  }
  const text = t('practice.summary.note', {
    language: formatLanguageName(targetLang),
    correct: session.correctCount,
    total: session.answers.length,
  });
  return (
    <Button
      label={t('practice.summary.tellPartner', { name: link.partnerName })}
      appearance="surface"
      tone="partner"
      icon="heart"
      onPress={() => openCompose({ type: 'note', text })}
    />
  );
}
