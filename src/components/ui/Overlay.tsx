import { useIsFocused } from '@react-navigation/native';
import { Modal, type ModalProps } from 'react-native';

/** A modal that hides while another route, such as the Paywall, covers its screen. */
export default function Overlay(modalProps: ModalProps) {
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
    />
  );
}
