import { useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { buildMessageDocument, buildLayoutScript } from '../../../utils/messageDocument';
import type { HtmlMessageViewProps } from '../../nativeComponents';

const INITIAL_HEIGHT = 120;
const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/i;

// The document's Content Security Policy blocks the sender's scripts but not injected ones.
const LAYOUT_SCRIPT = buildLayoutScript('window.ReactNativeWebView');

export default function HtmlMessageView({
  html,
  allowsRemoteImages,
  onOpenLink,
}: HtmlMessageViewProps) {
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const [restartCount, setRestartCount] = useState(0);

  function handleOpenWindow(url: string): void {
    if (EXTERNAL_LINK_PATTERN.test(url)) {
      onOpenLink(url);
    }
  }

  // A WebView stays blank after the system has reclaimed its process.
  function handleProcessExit(): void {
    setRestartCount(count => count + 1);
  }

  return (
    <View style={{ height }}>
      <WebView
        key={restartCount}
        source={{ html: buildMessageDocument(html, allowsRemoteImages) }}
        injectedJavaScript={LAYOUT_SCRIPT}
        incognito
        allowsLinkPreview={false}
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onOpenWindow={({ nativeEvent }) => handleOpenWindow(nativeEvent.targetUrl)}
        onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data))}
        onContentProcessDidTerminate={handleProcessExit}
        onRenderProcessGone={handleProcessExit}
      />
    </View>
  );
}
