import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAccountStore } from '@/stores/accountStore';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homeHref = useAccountStore(({ account }) => (account ? '/' : '/welcome'));
  return (
    <Screen>
      <EmptyState title={t('common.notFound.title')} message={t('common.notFound.message')}>
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo(homeHref)} />
      </EmptyState>
    </Screen>
  );
}
