import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone or at a large text size, where secondary content gives up its height. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();

  return height / fontScale < MIN_REGULAR_HEIGHT;
}
