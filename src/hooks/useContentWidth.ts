import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The width between a screen's margins, known before the first layout. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();

  return useWindowDimensions().width - left - right - 2 * spacing.lg;
}
