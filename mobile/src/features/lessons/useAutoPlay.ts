import { useEffect } from 'react';

import { usePronunciation } from '@/features/audio/usePronunciation';

/** Pronounces `text` on mount and whenever it changes. */
export function useAutoPlay(text: string, language: string): void {
  const { play } = usePronunciation();
  useEffect(() => void play({ text, language }, { isAutomatic: true }), [language, play, text]);
}
