import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';

import { dismissJoinRequest, useJoinRequest } from './inviteCodes';
import { JoinForm } from './JoinForm';
import { usePartnerLink } from './queries';

/** Opens over any screen when a join is requested. It never joins without a tap. */
export function JoinSheet(): ReactNode {
  const { t } = useTranslation();
  const { code } = useJoinRequest();
  const link = usePartnerLink();
  return (
    <Sheet isOpen={code !== null} title={t('partner.join.title')} onClose={dismissJoinRequest}>
      {link ? (
        <Notice message={t('partner.join.alreadyLinked', { name: link.partnerName })} />
      ) : (
        <JoinForm initialCode={code ?? ''} />
      )}
    </Sheet>
  );
}
