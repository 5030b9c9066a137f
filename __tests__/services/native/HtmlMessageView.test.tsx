import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import HtmlMessageView from '../../../src/services/native/components/HtmlMessageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderMessage({ allowsRemoteImages = false } = {}) {
  const onOpenLink = jest.fn();
  render(
    <HtmlMessageView
      html="<p>Hi</p>"
      allowsRemoteImages={allowsRemoteImages}
      onOpenLink={onOpenLink}
    />,
  );
  return { onOpenLink, webView: screen.UNSAFE_getByType(WebView) };
}

it('declares a policy that allows no script', () => {
  const { webView } = renderMessage();

  expect(webView.props.source.html).toContain(`content="default-src 'none';`);
  expect(webView.props.source.html).not.toContain('script-src');
});

it.each([
  { allowsRemoteImages: false, expected: 'img-src data:;' },
  { allowsRemoteImages: true, expected: 'img-src data: https:;' },
])(
  'declares "$expected" when allowsRemoteImages is $allowsRemoteImages',
  ({ expected, ...props }) => {
    const { webView } = renderMessage(props);

    expect(webView.props.source.html).toContain(expected);
  },
);

it('takes the height that the document reports', () => {
  const { webView } = renderMessage();

  fireEvent(webView, 'message', { nativeEvent: { data: '640' } });

  expect(screen.root).toHaveStyle({ height: 640 });
});

it.each(['https://shop.example/sale', 'mailto:ada@example.com', 'tel:+441632960000'])(
  'opens %s outside the message',
  targetUrl => {
    const { webView, onOpenLink } = renderMessage();

    fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl } });

    expect(onOpenLink.mock.calls).toEqual([[targetUrl]]);
  },
);

it('ignores a link with another scheme', () => {
  const { webView, onOpenLink } = renderMessage();

  fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl: 'dayfold://settings' } });

  expect(onOpenLink).not.toHaveBeenCalled();
});

it.each([
  { url: 'about:blank', expected: true },
  { url: 'https://shop.example', expected: false },
])('answers $expected to a request to load $url in place', ({ url, expected }) => {
  const { webView } = renderMessage();

  expect(fireEvent(webView, 'shouldStartLoadWithRequest', { url })).toBe(expected);
});
