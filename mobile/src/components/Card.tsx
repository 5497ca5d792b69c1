import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { getSurfaceColors, type Appearance } from '@/theme/surfaces';
import { radii, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const BORDER_WIDTH = 2;
const EDGE_WIDTH = 5;

interface CardProps extends PropsWithChildren {
  appearance?: Appearance;
  tone?: Tone;
  radius?: number;
  /** Layout of the content. Replaces the default padding and gap. */
  className?: string;
  /** Draws the card sunk into its raised edge. */
  isPressed?: boolean;
}

/** A bordered surface with a raised bottom edge. */
export function Card({
  appearance = 'surface',
  tone,
  radius = radii.card,
  className = 'gap-3 p-4',
  isPressed = false,
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const { background, border, edge } = getSurfaceColors(appearance, tone);
  const pressDepth = isPressed ? EDGE_WIDTH - BORDER_WIDTH : 0;
  return (
    <View
      className={className}
      style={{
        backgroundColor: colors[background],
        borderColor: colors[border],
        borderBottomColor: colors[edge],
        borderRadius: radius,
        borderWidth: BORDER_WIDTH,
        borderBottomWidth: EDGE_WIDTH - pressDepth,
        marginTop: pressDepth,
      }}
    >
      {children}
    </View>
  );
}

type ForwardedProps = Omit<PressableProps, 'children' | 'className' | 'style' | 'aria-label'>;

interface PressableCardProps extends Omit<CardProps, 'isPressed'>, ForwardedProps {
  /** What a screen reader says in place of the content. */
  label: string;
  /** Layout of the card within its parent, such as `flex-1`. */
  containerClassName?: string;
}

/**
 * A card that is one control. It must not contain another. Its parent must stretch it: where it is
 * centred or aligned instead, Yoga grows it to the parent's full height, so wrap it in a View.
 */
export function PressableCard({
  label,
  appearance,
  tone,
  radius,
  className = 'gap-3 p-4',
  containerClassName,
  children,
  ...pressableProps
}: PressableCardProps): ReactNode {
  return (
    <Pressable role="button" aria-label={label} className={containerClassName} {...pressableProps}>
      {({ pressed }) => (
        <Card
          appearance={appearance}
          tone={tone}
          radius={radius}
          className={`grow ${className}`}
          isPressed={pressed}
        >
          {children}
        </Card>
      )}
    </Pressable>
  );
}
