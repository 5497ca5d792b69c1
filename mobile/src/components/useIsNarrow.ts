import { useWindowDimensions } from 'react-native';

/** In points at the default font size. */
const MIN_REGULAR_WIDTH = 360;

/** True on a small phone or at a large font size, where a grid of tiles needs fewer columns. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
