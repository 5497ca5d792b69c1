import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { loadRecording } from '@/features/recordings/recordingTransfer';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';
import type { AudioClip } from '@/services/audioFiles';
import { showToast } from '@/stores/toastStore';

const NORMAL_RATE = 1;
const SLOW_RATE = 0.6;

export interface Pronounceable {
  text: string;
  language: string;
  /** The partner's recording, which plays in place of the synthetic voice. */
  recordingId?: string | null;
  /** Audio of `text` that is already in memory, which plays in place of both. */
  clip?: AudioClip | null;
}

interface PlayOptions {
  isSlow?: boolean;
  /** The user did not ask for it, so a missing voice goes unmentioned. */
  isAutomatic?: boolean;
}

interface Pronunciation {
  /** Resolves when the playback ends. Never rejects: it tells the user of a failure itself. */
  play: (source: Pronounceable, options?: PlayOptions) => Promise<void>;
  stop: () => void;
  isPlaying: boolean;
}

/** Plays pronunciations, and stops the current one when its component unmounts. */
export function usePronunciation(): Pronunciation {
  const { t } = useTranslation();
  const { formatLanguageName } = useFormat();
  const { audioPlayer, speech } = useServices();
  const account = useAccount();
  const activeCount = useRef(0);
  const stopCount = useRef(0);
  const [isPlaying, setIsPlaying] = useState(false);

  const stop = useCallback(() => {
    stopCount.current += 1;
    if (activeCount.current > 0) {
      audioPlayer.stop();
      void speech.stop();
    }
  }, [audioPlayer, speech]);

  useEffect(() => stop, [stop]);

  const play = useCallback(
    async (
      { text, language, recordingId, clip: givenClip }: Pronounceable,
      { isSlow, isAutomatic }: PlayOptions = {},
    ) => {
      activeCount.current += 1;
      setIsPlaying(true);
      try {
        const rate = isSlow ? SLOW_RATE : NORMAL_RATE;
        const initialStopCount = stopCount.current;
        // A recording that has not reached this device yet falls back to the synthetic voice.
        const clip =
          givenClip ??
          (recordingId && (await loadRecording(account, recordingId).catch(() => null)));
        if (stopCount.current !== initialStopCount) {
          // It was stopped while the recording loaded.
          return;
        }
        if (clip) {
          await speech.stop();
          await audioPlayer.play(clip, rate);
          return;
        }
        audioPlayer.stop();
        const outcome = await speech.speak(text, language, rate);
        if (outcome === 'no_voice' && !isAutomatic) {
          const key = Platform.OS === 'ios' ? 'audio.noVoiceIos' : 'audio.noVoiceAndroid';
          showToast('info', t(key, { language: formatLanguageName(language) }));
        }
      } catch {
        showToast('error', t('audio.failed'));
      } finally {
        activeCount.current -= 1;
        setIsPlaying(activeCount.current > 0);
      }
    },
    [account, audioPlayer, formatLanguageName, speech, t],
  );

  return { play, stop, isPlaying };
}
