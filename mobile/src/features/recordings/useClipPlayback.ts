import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/servicesContext';
import type { AudioClip } from '@/services/audioFiles';

interface ClipPlayback {
  isPlaying: boolean;
  toggle: () => void;
}

/** Plays and stops one clip, which has no synthetic voice to fall back on. */
export function useClipPlayback(loadClip: () => AudioClip | Promise<AudioClip>): ClipPlayback {
  const { audioPlayer, speech } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const clip = await loadClip();
      await speech.stop();
      await audioPlayer.play(clip);
    },
  });

  const stopOwnClip = useEffectEvent(() => {
    if (isPending) {
      audioPlayer.stop();
    }
  });
  useEffect(() => () => stopOwnClip(), []);

  return { isPlaying: isPending, toggle: () => (isPending ? audioPlayer.stop() : mutate()) };
}
