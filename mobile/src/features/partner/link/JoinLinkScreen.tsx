import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useAccountStore } from '@/stores/accountStore';

import { requestJoin } from './inviteCodes';

/** The target of an invite link. It is public, so that the code survives signing in. */
export function JoinLinkScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const isSignedIn = useAccountStore(({ account }) => account !== null);
  useEffect(() => {
    requestJoin(String(code));
    router.dismissTo(isSignedIn ? '/partner' : '/welcome');
  }, [code, isSignedIn]);
  return null;
}
