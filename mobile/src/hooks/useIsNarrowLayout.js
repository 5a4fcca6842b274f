import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 360;

/** True on a small phone, and on a larger one whose text scale leaves as little width. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_MAX_WIDTH;
}
