import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { getColor, radius, spacing } from '../../theme';
import DiscardChangesDialog from './DiscardChangesDialog';
import IconButton from './IconButton';
import { Column, Row } from './layout';
import Overlay, { type OverlayOptions } from './Overlay';
import Text from './Text';
import { SheetToastHost } from './ToastHost';

interface Props extends OverlayOptions {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before the user closes the sheet. */
  hasUnsavedChanges?: boolean;
  /** False for `ListRow`s, which bring their own horizontal padding. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. */
export default function Sheet({
  title,
  onClose,
  footer,
  hasUnsavedChanges,
  isPadded = true,
  sharesParentModal,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { dragGesture, panelStyle, backdropStyle, slideOut } = useSheetMotion(handleDismiss);

  function handleDismiss(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) {
      setIsConfirmingDiscard(true);
    } else {
      slideOut(onClose);
    }
  }

  return (
    <Overlay
      aria-label={title}
      sharesParentModal={sharesParentModal}
      onRequestClose={handleDismiss}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Backdrop />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={[styles.fill, { minHeight: insets.top + spacing.xxl }]}
            onPress={handleDismiss}
          />
          <Animated.View style={[styles.panel, panelStyle]} onAccessibilityEscape={handleDismiss}>
            <Panel style={{ paddingBottom: insets.bottom }}>
              <GestureDetector gesture={dragGesture}>
                <Header collapsable={false}>
                  <Grabber />
                  <Row $gap="md">
                    <Title role="heading" variant="heading" numberOfLines={2}>
                      {title}
                    </Title>
                    <IconButton
                      icon={X}
                      variant="fill"
                      label={t('common.close')}
                      onPress={handleDismiss}
                    />
                  </Row>
                </Header>
              </GestureDetector>
              <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={[styles.content, isPadded && styles.padded]}
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
              {footer && <Footer $gap="sm">{footer}</Footer>}
            </Panel>
          </Animated.View>
        </KeyboardAvoidingView>
        <SheetToastHost />
        {isConfirmingDiscard && (
          <DiscardChangesDialog
            sharesParentModal
            onDiscard={onClose}
            onKeepEditing={() => setIsConfirmingDiscard(false)}
          />
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const Backdrop = styled.View`
  flex: 1;
  background-color: ${getColor('backdrop')};
`;

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${getColor('card')};
`;

const Header = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.md}px;
`;

const Grabber = styled.View`
  align-self: center;
  width: 40px;
  height: 5px;
  border-radius: ${radius.full}px;
  background-color: ${getColor('separator')};
`;

const Title = styled(Text)`
  flex: 1;
`;

const Footer = styled(Column)`
  padding: ${spacing.xs}px ${spacing.lg}px ${spacing.md}px;
`;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.md },
  padded: { paddingHorizontal: spacing.lg },
});
