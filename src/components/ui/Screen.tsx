import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { FIELD_HEIGHT, getColor, spacing } from '../../theme';
import { Column } from './layout';
import { HeaderToastHost, ScreenToastHost } from './ToastHost';

// Room below the focused field for its error message and a button.
const KEYBOARD_CLEARANCE = FIELD_HEIGHT * 2;

interface Props {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * False for content that scrolls itself, such as a list. It then gets no padding, and
   * shrinks when the keyboard opens.
   */
  isScrollable?: boolean;
  /** `header` where a toast follows every action and would keep covering the content. */
  toastPosition?: 'bottom' | 'header';
  onRefresh?: () => PromiseLike<unknown>;
  children?: ReactNode;
}

export default function Screen({
  header,
  footer,
  isScrollable = true,
  toastPosition = 'bottom',
  onRefresh,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Without a footer the content scrolls under the home indicator, and ends above it.
  const scrollInset = footer ? 0 : bottomInset;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
  };

  return (
    <Page behavior="padding" enabled={!isScrollable} keyboardVerticalOffset={-bottomInset}>
      <Column $fill style={safeAreaPadding}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + scrollInset }]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={{ marginBottom: -scrollInset }}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <Column $fill>{children}</Column>
        )}
        <KeyboardStickyView enabled={isScrollable} offset={{ opened: bottomInset }}>
          <View>{isFocused && toastPosition === 'bottom' && <ScreenToastHost />}</View>
          {footer && (
            <Footer $gap="md" onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </Footer>
          )}
        </KeyboardStickyView>
        {isFocused && toastPosition === 'header' && <HeaderToastHost />}
      </Column>
    </Page>
  );
}

const Page = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${getColor('background')};
`;

const Footer = styled(Column)`
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.md}px;
  background-color: ${getColor('background')};
`;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
