import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../theme';

interface Props {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Animates a margin, not the height, so that a recycled cell can size itself again. */
export default function CollapsingView({ isCollapsed, children }: Props) {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    progress.set(isCollapsed ? withTiming(1, { duration: TRANSITION_DURATION_MS }) : 0);
  }, [isCollapsed, progress]);

  const contentStyle = useAnimatedStyle(() => ({
    marginBottom: -height.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));

  return (
    <View aria-hidden={isCollapsed} style={isCollapsed && styles.collapsed}>
      <Animated.View
        style={contentStyle}
        onLayout={event => height.set(event.nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { overflow: 'hidden', pointerEvents: 'none' },
});
