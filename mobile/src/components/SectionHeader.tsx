import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A section's title. `children` stand at its trailing edge. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="-mb-1 min-h-9 flex-row items-center gap-3">
      <Text role="heading" variant="cardTitle" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
