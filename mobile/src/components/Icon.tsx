import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** The name of a free FontAwesome 6 icon in the solid style. */
export type IconName = string;

const DIRECTIONAL_ICON = /(chevron|arrow|angle|delete)-(left|right)/;

const SOLID_FONT_FAMILY: string = FontAwesome6.getFontFamily('solid');

/** For the launch to load: an icon that mounts before its font renders empty, and then again. */
export const ICON_FONT = { [SOLID_FONT_FAMILY]: FontAwesome6.font[SOLID_FONT_FAMILY] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 18, color = 'ink' }: IconProps): ReactNode {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_ICON.test(name);
  return (
    <FontAwesome6
      aria-hidden
      solid
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}
    />
  );
}
