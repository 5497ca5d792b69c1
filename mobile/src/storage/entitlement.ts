import type { Entitlement } from '@/api/generated';

import { getDocument } from './documents';
import type { Reader } from './localStore';

export const ENTITLEMENT_KEY = 'entitlement';

/** The entitlement of the latest sync, or null before the first. */
export function getEntitlement(reader: Reader): Promise<Entitlement | null> {
  return getDocument<Entitlement>(reader, ENTITLEMENT_KEY);
}
