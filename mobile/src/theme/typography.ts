import { Platform, type TextStyle } from 'react-native';

import { getLanguage } from '@/domain/languages';

import { fontFamilies, textVariants, type FontWeight, type TextVariant } from './tokens';

const NUNITO_SCRIPTS = new Set(['Latn', 'Cyrl']);

// Han characters differ by language, and iOS otherwise picks their font from the device's locale.
const IOS_HAN_FONTS: Record<string, string> = {
  Jpan: 'Hiragino Sans',
  Hans: 'PingFang SC',
  Hant: 'PingFang TC',
};

const SYSTEM_FONT_WEIGHTS = { 600: '500', 800: '700', 900: '800' } as const;

/** The font of `variant` for text in `languageTag`. Taller lines leave room for stacked marks. */
export function getTextStyle(variant: TextVariant, languageTag: string): TextStyle {
  const { fontSize, weight }: { fontSize: number; weight: FontWeight } = textVariants[variant];
  const { script } = getLanguage(languageTag);
  if (NUNITO_SCRIPTS.has(script)) {
    return { fontSize, lineHeight: Math.round(fontSize * 1.35), fontFamily: fontFamilies[weight] };
  }
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.55),
    fontFamily: Platform.select({ ios: IOS_HAN_FONTS[script] }),
    fontWeight: SYSTEM_FONT_WEIGHTS[weight],
  };
}
