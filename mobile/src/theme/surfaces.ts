import type { ColorName, Tone } from './tokens';

/** How a card, button or badge is painted: from plain (`surface`) to loudest (`fill`). */
export type Appearance = 'surface' | 'inset' | 'outline' | 'tint' | 'fill';

export interface SurfaceColors {
  background: ColorName;
  border: ColorName;
  edge: ColorName;
  content: ColorName;
}

export function getSurfaceColors(appearance: Appearance, tone?: Tone): SurfaceColors {
  const accent = tone ?? 'primary';
  const text = `${accent}-text` as const;
  const edge = `${accent}-edge` as const;
  switch (appearance) {
    case 'surface':
      return { background: 'surface', border: 'line', edge: 'edge', content: tone ? text : 'ink' };
    case 'inset':
      return { background: 'inset', border: 'line', edge: 'edge', content: 'muted' };
    case 'outline':
      return { background: 'surface', border: accent, edge, content: text };
    case 'tint':
      return { background: `${accent}-tint`, border: accent, edge: accent, content: text };
    case 'fill':
      return { background: accent, border: accent, edge, content: 'on-fill' };
  }
}
