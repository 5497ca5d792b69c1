import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme/tokens';

import { Card } from './Card';
import { Mascot } from './mascot/Mascot';
import { Text } from './Text';

interface MascotBannerProps extends PropsWithChildren {
  tone?: 'primary' | 'premium';
  /** Stands above `title`. */
  caption?: string;
  title: string;
  message?: string;
}

/** A filled card at the top of a screen, with the birds beside its text and `children` below. */
export function MascotBanner({
  tone = 'primary',
  caption,
  title,
  message,
  children,
}: MascotBannerProps): ReactNode {
  return (
    <Card appearance="fill" tone={tone} radius={radii.banner}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          {caption && (
            <Text variant="caption" color="on-fill" className="uppercase">
              {caption}
            </Text>
          )}
          <Text role="heading" variant="heading" color="on-fill">
            {title}
          </Text>
          {message && (
            <Text variant="small" color="on-fill">
              {message}
            </Text>
          )}
        </View>
        <Mascot pose={tone === 'primary' ? 'togetherOnFill' : 'together'} width={108} />
      </View>
      {children}
    </Card>
  );
}
