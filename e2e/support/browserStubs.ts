import type { BrowserContext, Page } from '@playwright/test';

export interface Utterance {
  text: string;
  lang: string;
  rate: number;
}

declare global {
  interface Window {
    utterances: Utterance[];
  }
}

const VOICE_LANGUAGES = ['en-US', 'ja-JP', 'es-ES', 'fr-FR', 'de-DE', 'ar-SA', 'hi-IN'];

/** Headless Chromium has no voices. This gives it a few, and records what they say. */
export async function installVoices(context: BrowserContext): Promise<void> {
  await context.addInitScript((languages) => {
    window.utterances = [];
    speechSynthesis.getVoices = () =>
      languages.map((lang) => ({ lang, voiceURI: lang }) as SpeechSynthesisVoice);
    speechSynthesis.speak = (utterance) => {
      const { text, lang, rate } = utterance;
      window.utterances.push({ text, lang, rate });
      setTimeout(() => utterance.dispatchEvent(new Event('end')), 100);
    };
  }, VOICE_LANGUAGES);
}

export function getUtterances(page: Page): Promise<Utterance[]> {
  return page.evaluate(() => window.utterances);
}

/** Changes the device's language under the running app. */
export async function setDeviceLanguage(page: Page, languageTag: string): Promise<void> {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    Object.defineProperty(navigator, 'language', { value: tag, configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
}
