import { useMutation } from '@tanstack/react-query';

import { selectJourney } from '@/features/account/accountState';
import { useAccount } from '@/providers/accountContext';

export function useSelectJourney(): (journeyId: string) => void {
  const { store } = useAccount();
  return useMutation({ mutationFn: (journeyId: string) => selectJourney(store, journeyId) }).mutate;
}
