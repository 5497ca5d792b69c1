import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { lightColors, radii } from './src/theme/tokens';

// Each colour class reads a variable that ThemeScope sets, so one class serves both themes.
const colors = Object.fromEntries(Object.keys(lightColors).map((name) => [name, `var(--${name})`]));

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', './dev/*.tsx', './dev/services/**/*.tsx'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
