import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../../theme';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 64;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const ENTRY_DISTANCE = 120;
const FADE_DISTANCE = 240;

interface Props {
  /** Receives 1 for the next page and -1 for the previous one. */
  onSwipe: (step: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a horizontal drag. After a swipe, its content slides in from the opposite side. */
export default function SwipePager({ onSwipe, style, children }: Props) {
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) > SWIPE_DISTANCE) {
        const step = -Math.sign(distance);
        offset.set(step * ENTRY_DISTANCE);
        scheduleOnRN(onSwipe, step);
      }
      offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
