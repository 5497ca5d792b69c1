import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Card } from './Card';
import { Mascot } from './mascot/Mascot';

/** The learner's bird, saying `children`. */
export function MascotPrompt({ children }: PropsWithChildren): ReactNode {
  const { isRtl } = useTheme();
  return (
    <View className="flex-row items-center gap-2">
      <Mascot pose="speaking" width={96} isMirrored={isRtl} />
      <View className="flex-1">
        <Card className="gap-1 px-4 py-3">{children}</Card>
      </View>
    </View>
  );
}
