import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteLink } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAccountState } from '@/providers/accountContext';

import { useLinkMutation, type PartnerLink } from './queries';

function UnlinkConfirmation({ name, onCancel }: { name: string; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tier, source } = useAccountState().entitlement;
  const unlinking = useLinkMutation(async (client) => {
    await deleteLink({ client });
    return {};
  });
  return (
    <>
      <RowGroup>
        <Row icon="link-slash" tone="partner" label={t('partner.unlink.sending')} />
        {tier === 'premium' && (
          <Row
            icon="crown"
            tone="premium"
            label={t(`partner.unlink.premium.${source}`, { name })}
          />
        )}
        <Row icon="inbox" label={t('partner.unlink.kept')} />
      </RowGroup>
      <Button
        label={t('partner.unlink.confirm')}
        tone="danger"
        isBusy={unlinking.isPending}
        onPress={() => unlinking.mutate()}
      />
      <Button label={t('partner.unlink.cancel')} appearance="surface" onPress={onCancel} />
    </>
  );
}

/** One sheet shows both steps: iOS cannot present a modal while another is being dismissed. */
export function LinkMenu({ link }: { link: PartnerLink }): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'unlink' | null>(null);
  const name = link.partnerName;
  const close = (): void => setStep(null);

  function openSentItems(): void {
    close();
    router.push('/inbox?mailbox=sent');
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('partner.couple.menu')}
        onPress={() => setStep('menu')}
      />
      <Sheet
        isOpen={step !== null}
        title={t(step === 'unlink' ? 'partner.unlink.title' : 'partner.couple.title', { name })}
        onClose={close}
      >
        {step === 'unlink' ? (
          <UnlinkConfirmation name={name} onCancel={close} />
        ) : (
          <>
            <Notice tone="streak" icon="fire" message={t('partner.couple.streakRule')} />
            <RowGroup>
              <Row
                icon="paper-plane"
                label={t('partner.couple.sentItems')}
                onPress={openSentItems}
              />
              <Row
                icon="link-slash"
                tone="danger"
                label={t('partner.unlink.open', { name })}
                onPress={() => setStep('unlink')}
              />
            </RowGroup>
          </>
        )}
      </Sheet>
    </>
  );
}
