import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../theme';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
// withTiming follows the system's Reduce Motion setting by default.
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in on mount, follows a downward drag and reports one that should dismiss it. */
export function useSheetMotion(onDragDismiss: () => void) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDragDismiss);
      }
    },
  });

  function slideOut(onFinished: () => void) {
    offset.set(
      withTiming(height, TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(onFinished);
        }
      }),
    );
  }

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { dragGesture, panelStyle, backdropStyle, slideOut };
}
