import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/TextButton';

import { SignOutSheet } from './SignOutSheet';

/** For the screens that come before Settings can be reached. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label={t('settings.signOut.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
