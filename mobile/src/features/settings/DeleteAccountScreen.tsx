import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { closeAccount } from '@/features/account/accountLifecycle';
import { usePartnerLink } from '@/features/partner/link/queries';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useAccount, useAccountState } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';
import { useIsOnline } from '@/stores/networkStore';
import { showToast } from '@/stores/toastStore';

function Consequences(): ReactNode {
  const { t } = useTranslation();
  const { tier, source } = useAccountState().entitlement;
  const isLinked = usePartnerLink() !== null;
  return (
    <RowGroup>
      <Row
        icon="trash-can"
        tone="danger"
        label={t('settings.delete.data.title')}
        detail={t('settings.delete.data.text')}
      />
      {isLinked && (
        <Row
          icon="link-slash"
          tone="partner"
          label={t('settings.delete.partner.title')}
          detail={t('settings.delete.partner.text')}
        />
      )}
      {tier === 'premium' && source === 'own' && (
        <Row
          icon="crown"
          tone="premium"
          label={t('settings.delete.premium.title')}
          detail={t('settings.delete.premium.text')}
        />
      )}
    </RowGroup>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const { email } = useAccountState().profile;
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    meta: { isErrorShown: true },
    mutationFn: async () => {
      await deleteAccount({ client: account.apiClient });
      await closeAccount(services, account, 'delete');
      showToast('success', t('settings.delete.done'));
    },
  });
  return (
    <Screen
      header={<ScreenHeader title={t('settings.delete.title')} />}
      footer={
        <>
          {!isOnline && <Notice icon="cloud" message={t('settings.delete.offline')} />}
          {isOnline && deletion.isError && (
            <Notice tone="danger" message={getErrorMessage(deletion.error)} />
          )}
          <Button
            label={t('settings.delete.action')}
            tone="danger"
            isDisabled={!isOnline}
            isBusy={deletion.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Notice
        icon="file-export"
        title={t('settings.delete.export.title')}
        message={t('settings.delete.export.text')}
      >
        <Button
          label={t('settings.delete.export.action')}
          tone="info"
          isCompact
          onPress={() => router.push('/settings/export')}
        />
      </Notice>
      <Consequences />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.delete.confirmTitle')}
        message={t('settings.delete.confirmMessage', { email })}
        confirmLabel={t('settings.delete.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          deletion.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
