import { WebView } from 'react-native-webview';
import type { OAuthViewProps } from '../../nativeComponents';

export default function OAuthView({
  authorizationUrl,
  returnUrl,
  onReturn,
  onError,
}: OAuthViewProps) {
  function interceptReturn(url: string): boolean {
    const isReturn = url.startsWith(returnUrl);
    if (isReturn) {
      onReturn(url);
    }
    return isReturn;
  }

  return (
    <WebView
      source={{ uri: authorizationUrl }}
      // Without stored cookies, the provider asks which account to connect.
      incognito
      startInLoadingState
      // The default list would hand `returnUrl` to the system before we can intercept it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => !interceptReturn(url)}
      onError={({ nativeEvent: { url = '' } }) => {
        // Android tries to load `returnUrl` when JavaScript takes over 250 ms to intercept it.
        if (!interceptReturn(url)) {
          onError();
        }
      }}
      onHttpError={() => onError()}
    />
  );
}
