import { Text, View } from 'react-native';
import type { NativeComponents } from '../../src/services/nativeComponents';

/** Each stand-in exposes its props, so a test can call `fireEvent(element, 'confirm', value)`. */
export const nativeComponents: NativeComponents = {
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  OAuthView: props => <View testID="oauth-view" {...props} />,
  HtmlMessageView: props => (
    <Text testID="html-message" {...props}>
      {props.html}
    </Text>
  ),
};
