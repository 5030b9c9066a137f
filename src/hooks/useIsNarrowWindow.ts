import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone or at a large text size, where rows use their compact layout. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
