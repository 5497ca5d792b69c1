import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useServices } from '@/providers/servicesContext';
import { useAccountStore } from '@/stores/accountStore';
import { showToast } from '@/stores/toastStore';

import { finishSignIn } from './signIn';

/** Where the sign-in page's redirect opens the app. */
export function SignInCallbackScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { code = '', state = '' } = useLocalSearchParams<{ code?: string; state?: string }>();
  const isSignedIn = useAccountStore(({ account }) => account !== null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isSignedIn) {
      return;
    }
    finishSignIn(services, code, state).catch(() => {
      showToast('error', getErrorCodeMessage('sign_in_failed'));
      setHasFailed(true);
    });
  }, [services, code, state, isSignedIn]);

  if (isSignedIn || hasFailed) {
    return <Redirect href={isSignedIn ? '/' : '/welcome'} />;
  }
  return (
    <Screen>
      <EmptyState pose="together" message={t('onboarding.signingIn')} />
    </Screen>
  );
}
