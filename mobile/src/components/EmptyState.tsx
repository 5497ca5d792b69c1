import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot, type MascotPose } from './mascot/Mascot';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  pose?: MascotPose;
  title?: string;
  message: string;
}

/** Fills the space of missing content: the mascot, a sentence, and the actions in `children`. */
export function EmptyState({
  pose = 'curious',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      <Mascot pose={pose} width={190} />
      <View className="max-w-80 gap-1.5">
        {title && (
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
        )}
        <Text color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children && <View className="w-full max-w-72 gap-3">{children}</View>}
    </View>
  );
}
