import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import { memo, useCallback, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getColor, getTint, spacing, type Tone } from '../../theme';
import { Icon, Row, Text } from '../ui';

const TRIGGER_DISTANCE = 96;

const PANELS = {
  snooze: { icon: AlarmClock, tone: 'warning', justify: 'flex-start' },
  archive: { icon: Archive, tone: 'primary', justify: 'flex-end' },
} as const;

interface Props {
  swipeableRef: RefObject<SwipeableMethods | null>;
  isEnabled: boolean;
  onSwipe: (action: keyof typeof PANELS) => void;
  children: ReactNode;
}

interface PanelProps {
  action: keyof typeof PANELS;
  progress: SharedValue<number>;
}

function ActionPanel({ action, progress }: PanelProps) {
  const { t } = useTranslation();
  const { icon, tone, justify } = PANELS[action];
  // Both panels fill the row, so only the one being revealed may be drawn.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));

  return (
    <Animated.View aria-hidden style={[styles.fill, visibility]}>
      <Panel $fill $gap="sm" $justify={justify} $tone={tone}>
        <Icon icon={icon} color={tone} />
        <Text weight="semibold" color={tone}>
          {t(`inbox.actions.${action}`)}
        </Text>
      </Panel>
    </Animated.View>
  );
}

const MemoizedPanel = memo(ActionPanel);

export default function SwipeActions({ swipeableRef, isEnabled, onSwipe, children }: Props) {
  const handleSwipe = useCallback(
    (direction: SwipeDirection) => {
      if (direction === SwipeDirection.LEFT) {
        onSwipe('archive');
      } else {
        swipeableRef.current?.close();
        onSwipe('snooze');
      }
    },
    [onSwipe, swipeableRef],
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      renderLeftActions={progress => <MemoizedPanel action="snooze" progress={progress} />}
      renderRightActions={progress => <MemoizedPanel action="archive" progress={progress} />}
      onSwipeableWillOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}

const Panel = styled(Row)<{ $tone: Tone }>`
  padding: 0 ${spacing.xl}px;
  background-color: ${({ $tone }) => getColor(getTint($tone))};
`;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
