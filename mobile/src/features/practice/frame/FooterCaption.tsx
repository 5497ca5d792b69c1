import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

/** Fills a button's space in the footer, so that a double tap on that button hits no choice. */
export function FooterCaption({ text }: { text: string }): ReactNode {
  return (
    <View className="min-h-[52px] justify-center">
      <Text variant="label" color="muted" isCentered>
        {text}
      </Text>
    </View>
  );
}
