import type { ReactNode } from 'react';

import { JoinSheet } from './link/JoinSheet';
import { usePartnerPush } from './usePartnerPush';

/** What can come up over any screen of the account: a tapped push, and an invite link. */
export function PartnerOverlay(): ReactNode {
  usePartnerPush();
  return <JoinSheet />;
}
