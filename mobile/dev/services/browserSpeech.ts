import { findVoice } from '@/domain/voices';
import type { Speech } from '@/services/speech';

// Browsers load their voices on the first request for them.
speechSynthesis.getVoices();

/** expo-speech waits forever for voices in a browser that has none. */
export const browserSpeech: Speech = {
  async speak(text, languageTag, rate) {
    const voices = speechSynthesis
      .getVoices()
      .map(({ voiceURI, lang }) => ({ identifier: voiceURI, language: lang }));
    const voice = findVoice(voices, languageTag);
    if (!voice) {
      return 'no_voice';
    }
    speechSynthesis.cancel();
    return new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = voice.language;
      utterance.rate = rate;
      utterance.onend = utterance.onerror = () => resolve('ended');
      speechSynthesis.speak(utterance);
    });
  },
  stop: async () => speechSynthesis.cancel(),
};
