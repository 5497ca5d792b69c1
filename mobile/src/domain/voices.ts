export interface Voice {
  identifier: string;
  /** BCP-47 tag, with `-` or `_` as the separator. */
  language: string;
}

/** Voice tags that can read a language, best first, where its own tag does not say so. */
const VOICE_TAGS: Record<string, string[]> = {
  'zh-Hans': ['zh-cn', 'cmn-cn', 'zh-hans', 'zh-sg', 'zh-tw', 'cmn'],
  'zh-Hant': ['zh-tw', 'cmn-tw', 'zh-cn', 'cmn'],
  yue: ['yue', 'zh-hk'],
  'pt-BR': ['pt-br', 'pt'],
  'pt-PT': ['pt-pt', 'pt'],
  en: ['en-us', 'en-gb', 'en'],
  es: ['es-es', 'es-mx', 'es'],
  fr: ['fr-fr', 'fr'],
  nl: ['nl-nl', 'nl'],
  fil: ['fil', 'tl'],
  nb: ['nb', 'no'],
  // Android reports these under their withdrawn ISO 639 codes.
  he: ['he', 'iw'],
  id: ['id', 'in'],
  jv: ['jv', 'jw'],
  yi: ['yi', 'ji'],
};

function hasTag(voice: Voice, tag: string): boolean {
  return `${voice.language.toLowerCase().replaceAll('_', '-')}-`.startsWith(`${tag}-`);
}

/** The first of `voices` that speaks `languageTag`; never a voice of another language. */
export function findVoice(voices: Voice[], languageTag: string): Voice | undefined {
  const tags = VOICE_TAGS[languageTag] ?? [languageTag];
  return tags.flatMap((tag) => voices.filter((voice) => hasTag(voice, tag)))[0];
}
