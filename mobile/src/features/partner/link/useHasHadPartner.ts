import { useState } from 'react';

import { useMailbox } from '../mailbox/queries';
import { useLinkState } from './queries';

/** Stays true through an unlink. Undefined while neither the cache nor the server has answered. */
export function useHasHadPartner(): boolean | undefined {
  const linkState = useLinkState();
  const inbox = useMailbox('inbox');
  const [hasHadPartner, setHasHadPartner] = useState(false);
  if (hasHadPartner) {
    return true;
  }
  if (linkState.data?.link || inbox.data?.items.length) {
    setHasHadPartner(true);
    return true;
  }
  const isLoading = [linkState, inbox].some(({ data, error }) => !data && !error);
  return isLoading ? undefined : false;
}
