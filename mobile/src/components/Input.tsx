import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getLanguage } from '@/domain/languages';
import type { TextVariant } from '@/theme/tokens';
import { getTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

// maxLength breaks IME composition, so lengths are validated on submit.
export interface InputProps extends Omit<TextInputProps, 'maxLength' | 'className'> {
  /** What a screen reader says. */
  label: string;
  /** The language that will be typed, when it is not the interface's. */
  language?: string;
  variant?: TextVariant;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label. Forms use TextField. */
export function Input({
  label,
  language,
  variant = 'body',
  hasError = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, isDark, locale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const languageTag = language ?? locale;
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...fontStyle } = getTextStyle(variant, languageTag);
  const focusClassName = isFocused ? 'border-primary-edge' : 'border-line';
  const borderClassName = hasError ? 'border-danger' : focusClassName;
  const backgroundClassName = inputProps.editable === false ? 'bg-inset' : 'bg-surface';
  return (
    <View
      className={`flex-row items-center rounded-input border-2 ${borderClassName} ${backgroundClassName}`}
    >
      {leading && <View className="ps-4">{leading}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className="min-h-12 min-w-0 flex-1 px-3.5 py-3"
        style={[
          fontStyle,
          { color: colors.ink, textAlign: getLanguage(languageTag).isRtl ? 'right' : undefined },
          inputProps.multiline && { lineHeight },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
