import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from '../../../src/services/native/tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(({ service }) => credentialsByService.get(service) ?? false),
    resetGenericPassword: jest.fn(({ service }) => credentialsByService.delete(service)),
    setGenericPassword: jest.fn((username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
  };
});

it('returns the stored token', async () => {
  await tokenStorage.setToken('session-token');

  expect(await tokenStorage.getToken()).toBe('session-token');
});

it('returns null once the token is cleared', async () => {
  await tokenStorage.setToken('session-token');

  await tokenStorage.clearToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('ignores the token of an earlier installation', async () => {
  await tokenStorage.setToken('session-token');

  await AsyncStorage.clear();

  expect(await tokenStorage.getToken()).toBeNull();
});
