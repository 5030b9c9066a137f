import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildThread } from '../../dev/api-server/features/mail/builders';
import { HttpError } from '../../dev/api-server/route';
import { api } from '../../src/api/generated';
import { selectCurrentUser } from '../../src/store/currentUser';
import { cacheThreads } from '../../src/store/offlineThreads';
import { selectSessionStatus } from '../../src/store/sessionSlice';
import { endSession, startSession } from '../../src/store/sessionThunks';
import { createTestStore } from '../support/store';

it('sends the stored token as a bearer header', async () => {
  const { store, server } = await createTestStore();

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(server.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer session-token');
});

it('deletes the token and the cache after a 401', async () => {
  const { store, server, services } = await createTestStore();
  await store.dispatch(api.endpoints.getMe.initiate());
  server.setFaults(['unauthorized']);

  await store.dispatch(api.endpoints.listAccounts.initiate());

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(selectCurrentUser(store.getState())).toBeUndefined();
});

it('ignores a 401 that answers a request of the previous session', async () => {
  const { store, server } = await createTestStore();
  server.overrideRoute('GET /me', async () => {
    await store.dispatch(startSession('new-token'));
    throw new HttpError(401, 'unauthorized');
  });

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('does not persist the token of a sign-in response', async () => {
  const { store, persistor, server } = await createTestStore();
  server.overrideRoute('POST /auth/verify', () => ({ token: 'secret-token' }));
  const verifyCodeRequest = { email: 'alex@northwind.example', code: '123456' };

  await store.dispatch(api.endpoints.verifySignInCode.initiate({ verifyCodeRequest }));
  await persistor.flush();

  expect(await AsyncStorage.getItem('persist:cache')).not.toContain('secret-token');
});

it('erases the persisted cache at sign-out', async () => {
  const { store, persistor } = await createTestStore();
  await store.dispatch(api.endpoints.getMe.initiate());
  await persistor.flush();

  await store.dispatch(endSession('signedOut'));

  expect(await AsyncStorage.getItem('persist:cache')).not.toContain('Alex Morgan');
});

it('caches no thread from a download that finishes after sign-out', async () => {
  const { store, server } = await createTestStore();
  const items = Array.from({ length: 6 }, (_value, index) => buildThread({ threadId: `${index}` }));
  server.overrideRoute('GET /threads/offline', async () => {
    await store.dispatch(endSession('signedOut'));
    return { items, nextCursor: null };
  });

  store.dispatch(cacheThreads(items));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('GET /threads/offline')).toHaveLength(1);
  expect(store.getState().api.queries).toEqual({});
});
