import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getLanguage } from '@/domain/languages';
import type { ColorName, TextVariant } from '@/theme/tokens';
import { getTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The text's language, when it is not the interface's: sets font, direction and screen reader. */
  language?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  language,
  isCentered = false,
  className = '',
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, locale } = useTheme();
  const languageTag = language ?? locale;
  const writingDirection = getLanguage(languageTag).isRtl ? 'rtl' : 'ltr';
  return (
    <NativeText
      accessibilityLanguage={language}
      maxFontSizeMultiplier={2}
      // React Native mirrors `left` in a right-to-left layout, so it means the leading edge.
      className={`${isCentered ? 'text-center' : 'text-left'} ${className}`}
      style={[
        getTextStyle(variant, languageTag),
        { color: colors[color], writingDirection },
        style,
      ]}
      {...textProps}
    />
  );
}
