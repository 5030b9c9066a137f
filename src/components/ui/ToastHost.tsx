import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsSheetOpen,
  selectToast,
  sheetClosed,
  sheetOpened,
  toastActionPressed,
  type ToastIcon,
} from '../../store/toastSlice';
import { getColor, radius, spacing, TRANSITION_DURATION_MS } from '../../theme';
import Icon, { type IconComponent } from './Icon';
import { Row } from './layout';
import Text from './Text';
import TextButton from './TextButton';

const ICONS: Record<ToastIcon, IconComponent> = {
  success: Check,
  error: CircleAlert,
  send: Send,
  archive: Archive,
  snooze: AlarmClock,
  queued: Clock,
};

// The margin and button at each end of a `StackHeader`.
const HEADER_BUTTON_INSET = 62;

/** Shows the toast at the bottom of a screen's content, unless a sheet covers it. */
export function ScreenToastHost() {
  const isSheetOpen = useAppSelector(selectIsSheetOpen);

  return isSheetOpen ? null : <Toast position={{ bottom: spacing.md }} />;
}

/** Shows the toast over the title of a `StackHeader`, unless a sheet covers it. */
export function HeaderToastHost() {
  const isSheetOpen = useAppSelector(selectIsSheetOpen);
  const top = useSafeAreaInsets().top + spacing.sm;
  const position = { top, left: HEADER_BUTTON_INSET, right: HEADER_BUTTON_INSET };

  return isSheetOpen ? null : <Toast position={position} isCompact />;
}

export function SheetToastHost() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    dispatch(sheetOpened());
    return () => {
      dispatch(sheetClosed());
    };
  }, [dispatch]);

  return <Toast position={{ top: insets.top + spacing.sm }} />;
}

function Toast({ position, isCompact = false }: { position: ViewStyle; isCompact?: boolean }) {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const variant = isCompact ? 'detail' : 'body';

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[styles.anchor, position]}
    >
      <Container $gap="sm" $isCompact={isCompact}>
        {!isCompact && <Icon icon={ICONS[toast.icon]} size={18} color="onToast" />}
        <Message role="alert" variant={variant} weight="medium" color="onToast">
          {toast.message}
        </Message>
        {toast.actionLabel ? (
          <TextButton
            label={toast.actionLabel}
            variant={variant}
            color="toastAction"
            onPress={() => dispatch(toastActionPressed())}
          />
        ) : null}
      </Container>
    </Animated.View>
  );
}

const Container = styled(Row)<{ $isCompact: boolean }>`
  padding: ${({ $isCompact }) => ($isCompact ? `11px ${spacing.md}px` : `14px ${spacing.lg}px`)};
  border-radius: ${radius.card}px;
  background-color: ${getColor('toast')};
`;

const Message = styled(Text)`
  flex: 1;
`;

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
});
