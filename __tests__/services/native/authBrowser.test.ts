import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking, type EmitterSubscription } from 'react-native';
import { createEmitter } from '../../../dev/fakes/emitter';
import { authBrowser } from '../../../src/services/native/authBrowser';

jest.mock('@swan-io/react-native-browser', () => ({
  closeBrowser: jest.fn(),
  openBrowser: jest.fn(),
}));

const AUTHORIZATION_URL = 'https://accounts.example/authorize';
const deepLinks = createEmitter<{ url: string }>();

function dismissBrowser() {
  jest.mocked(openBrowser).mock.lastCall?.[1]?.onClose?.();
}

beforeEach(() => {
  jest.mocked(openBrowser).mockResolvedValue();
  jest.mocked(closeBrowser).mockImplementation(dismissBrowser);
  jest
    .spyOn(Linking, 'addEventListener')
    .mockImplementation(
      (_type, listener) => ({ remove: deepLinks.subscribe(listener) }) as EmitterSubscription,
    );
});

it('resolves to the return link', async () => {
  const result = authBrowser.authorize(AUTHORIZATION_URL);

  deepLinks.emit({ url: 'dayfold://oauth?code=abc' });

  expect(await result).toBe('dayfold://oauth?code=abc');
});

it('resolves to null when the user dismisses the browser', async () => {
  const result = authBrowser.authorize(AUTHORIZATION_URL);

  dismissBrowser();

  expect(await result).toBeNull();
});

it('ignores an unrelated deep link', async () => {
  const result = authBrowser.authorize(AUTHORIZATION_URL);

  deepLinks.emit({ url: 'dayfold://brief' });
  dismissBrowser();

  expect(await result).toBeNull();
});

it('rejects when the browser cannot open', async () => {
  jest.mocked(openBrowser).mockRejectedValue(new Error('no_current_activity'));

  await expect(authBrowser.authorize(AUTHORIZATION_URL)).rejects.toThrow('no_current_activity');
});
