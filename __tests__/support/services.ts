import { AxiosError } from 'axios';
import type { ApiServer } from '../../dev/api-server/server';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createEmitter } from '../../dev/fakes/emitter';
import { createFakePush } from '../../dev/fakes/push';
import type { Services, TokenStorage } from '../../src/services/types';
import { nativeComponents } from './nativeComponents';

export function createTestNetwork() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
    subscribe(listener: (hasNetwork: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
  };
}

export function createTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

export function createTestServices(
  server: ApiServer,
  network: ReturnType<typeof createTestNetwork>,
  token: string | null,
) {
  return {
    apiUrl: 'https://api.dayfold.test',
    httpAdapter: config =>
      network.isOnline()
        ? server.transport.httpAdapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    createSocket: server.transport.createSocket,
    appearance: { setTheme: jest.fn() },
    authBrowser: { returnUrl: 'dayfold://oauth', authorize: jest.fn().mockResolvedValue(null) },
    billing: createFakeBilling(),
    components: { ...nativeComponents },
    connectivity: network,
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    device: {
      getAppVersion: () => '1.0.0',
      getLocale: () => 'en-GB',
      getTimeZone: jest.fn(() => 'Europe/London'),
      uses24HourClock: () => true,
    },
    haptics: { playSuccess: jest.fn() },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    push: createFakePush(),
    tokenStorage: createTokenStorage(token),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
