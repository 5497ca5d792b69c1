import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

/**
 * Sets the colour variables and the layout direction for its children. The app's root needs one,
 * and so does each Modal, which is a separate native root.
 */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const { colors, isRtl } = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={[variables, { direction: isRtl ? 'rtl' : 'ltr' }]}>
      {children}
    </View>
  );
}
