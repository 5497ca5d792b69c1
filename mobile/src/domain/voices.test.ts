import { findVoice } from './voices';

function findVoiceLanguage(voiceLanguages, languageTag) {
  const voices = voiceLanguages.map((language) => ({ identifier: language, language }));
  return findVoice(voices, languageTag)?.language;
}

test('a language without a voice gets none', () => {
  expect(findVoiceLanguage(['en-US', 'ar-SA'], 'am')).toBeUndefined();
});

test('a voice tag that only starts with the same letters does not match', () => {
  expect(findVoiceLanguage(['fil-PH'], 'fi')).toBeUndefined();
});

test('Cantonese is not read by a Mandarin voice', () => {
  expect(findVoiceLanguage(['zh-CN', 'zh-HK'], 'yue')).toBe('zh-HK');
});

test('Mandarin is not read by a Cantonese voice', () => {
  expect(findVoiceLanguage(['zh-HK'], 'zh-Hant')).toBeUndefined();
});

test('the voice of the same region is preferred', () => {
  expect(findVoiceLanguage(['pt-PT', 'pt_BR'], 'pt-BR')).toBe('pt_BR');
});

test('a withdrawn language code matches', () => {
  expect(findVoiceLanguage(['iw-IL'], 'he')).toBe('iw-IL');
});
