import { useIsFocused } from '@react-navigation/native';
import { Modal, Platform, StyleSheet, View, type ModalProps } from 'react-native';

export interface OverlayOptions {
  /**
   * Set when the parent view fills a modal that opens or closes together with this overlay. iOS
   * then draws the overlay in that modal, because UIKit drops one of two simultaneous transitions.
   */
  sharesParentModal?: boolean;
}

/** A modal that hides while another route, such as the Paywall, covers its screen. */
export default function Overlay({
  sharesParentModal,
  children,
  ...modalProps
}: ModalProps & OverlayOptions) {
  const isFocused = useIsFocused();

  if (sharesParentModal && Platform.OS === 'ios') {
    return (
      isFocused && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          {children}
        </View>
      )
    );
  }
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
    >
      {children}
    </Modal>
  );
}
