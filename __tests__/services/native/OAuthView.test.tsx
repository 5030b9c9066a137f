import { fireEvent, render, screen } from '@testing-library/react-native';
import OAuthView from '../../../src/services/native/components/OAuthView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderOAuthView() {
  const handlers = { onReturn: jest.fn(), onError: jest.fn() };
  render(
    <OAuthView
      authorizationUrl="https://login.example"
      returnUrl="dayfold://oauth"
      {...handlers}
    />,
  );
  return handlers;
}

it.each([
  { url: 'https://login.example/consent', expected: true },
  { url: 'dayfold://oauth?code=abc', expected: false },
])('answers $expected to a request to load $url', ({ url, expected }) => {
  renderOAuthView();

  expect(fireEvent(screen.root, 'shouldStartLoadWithRequest', { url })).toBe(expected);
});

it('reports navigation to the return URL', () => {
  const { onReturn } = renderOAuthView();

  fireEvent(screen.root, 'shouldStartLoadWithRequest', { url: 'dayfold://oauth?code=abc' });

  expect(onReturn.mock.calls).toEqual([['dayfold://oauth?code=abc']]);
});

it('treats a failed load of the return URL as a return', () => {
  const { onReturn, onError } = renderOAuthView();

  fireEvent(screen.root, 'error', { nativeEvent: { url: 'dayfold://oauth?code=abc' } });

  expect(onReturn.mock.calls).toEqual([['dayfold://oauth?code=abc']]);
  expect(onError).not.toHaveBeenCalled();
});

it.each(['error', 'httpError'])('reports an %s event of the consent page', eventName => {
  const { onError } = renderOAuthView();

  fireEvent(screen.root, eventName, { nativeEvent: { url: 'https://login.example' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
