import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True where three buttons fit on one line only without their icons. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
