import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/servicesContext';
import type { MicrophonePermission } from '@/services/microphone';

export interface MicrophoneAccess {
  /** Undefined until the system has answered. */
  state: MicrophonePermission | 'missing' | undefined;
  recheck: () => void;
  /** Prompts if the system still allows it, and resolves with whether recording is possible. */
  request: () => Promise<boolean>;
}

/** Checked again on each return to the foreground, which is how the system settings are left. */
export function useMicrophoneAccess(): MicrophoneAccess {
  const { microphone } = useServices();
  const { data: state, refetch } = useQuery({
    queryKey: ['microphoneAccess'],
    queryFn: async () => ((await microphone.isPresent()) ? microphone.getPermission() : 'missing'),
  });

  async function request(): Promise<boolean> {
    if (state === 'granted') {
      return true;
    }
    const permission = await microphone.requestPermission();
    await refetch();
    return permission === 'granted';
  }

  return { state, recheck: () => void refetch(), request };
}
