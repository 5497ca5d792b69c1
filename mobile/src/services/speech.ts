import { setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { findVoice } from '@/domain/voices';

export interface Speech {
  /** Resolves when the speech ends or is stopped, or with `no_voice` without speaking. */
  speak(text: string, languageTag: string, rate: number): Promise<'ended' | 'no_voice'>;
  stop(): Promise<void>;
}

/** iOS lists novelty and robotic voices too, under these identifier prefixes. */
const UNNATURAL_VOICE = /^com\.apple\.(speech\.synthesis|eloquence)/;

/** Identifies the latest `speak` or `stop`, which cancels a `speak` that has not started yet. */
let latestCallId = 0;

export const deviceSpeech: Speech = {
  async speak(text, languageTag, rate) {
    const callId = ++latestCallId;
    // Android starts its speech engine on the first call, which can take seconds.
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    const naturalVoices = voices.filter(({ identifier }) => !UNNATURAL_VOICE.test(identifier));
    const voice = findVoice(naturalVoices, languageTag);
    if (!voice) {
      return 'no_voice';
    }
    if (callId !== latestCallId) {
      return 'ended';
    }
    // Recording mode would route playback to the earpiece on iOS.
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    await ExpoSpeech.stop();
    return new Promise((resolve, reject) => {
      ExpoSpeech.speak(text, {
        voice: voice.identifier,
        // Android builds a Locale from this string, which takes only a bare language code.
        language: Platform.OS === 'android' ? voice.language.split(/[-_]/)[0] : voice.language,
        rate,
        onDone: () => resolve('ended'),
        onStopped: () => resolve('ended'),
        onError: reject,
      });
    });
  },
  stop() {
    latestCallId += 1;
    return ExpoSpeech.stop();
  },
};
