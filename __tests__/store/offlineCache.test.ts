import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildMessage, buildThread } from '../../dev/api-server/features/mail/builders';
import { api } from '../../src/api/generated';
import { selectCurrentUser } from '../../src/store/currentUser';
import { getRetainedEntries } from '../../src/store/offlineCache';
import { createTestStore } from '../support/store';

function buildThreadEntries(count: number, data = 'text') {
  return Object.fromEntries(
    Array.from({ length: count }, (_value, index) => [
      `thread-${index}`,
      { endpointName: 'getThread', data, fulfilledTimeStamp: index + 1 },
    ]),
  );
}

it('keeps an unsubscribed result when its tag is invalidated', async () => {
  const { store } = await createTestStore();
  await store.dispatch(api.endpoints.getMe.initiate(undefined, { subscribe: false }));

  store.dispatch(api.util.invalidateTags(['me']));

  expect(selectCurrentUser(store.getState())?.name).toBe('Alex Morgan');
});

it('keeps a result that has been unused for an hour', async () => {
  const { store } = await createTestStore();
  await store.dispatch(api.endpoints.getMe.initiate(undefined, { subscribe: false }));

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(selectCurrentUser(store.getState())?.name).toBe('Alex Morgan');
});

it('retains the newest 60 results of an endpoint', () => {
  const retainedEntries = getRetainedEntries(buildThreadEntries(61));

  expect(retainedEntries.size).toBe(60);
  expect(retainedEntries.has('thread-0')).toBe(false);
});

it('retains an old profile when newer threads exceed the size limit', () => {
  const profile = { endpointName: 'getMe', data: 'Alex', fulfilledTimeStamp: 0 };

  const retainedEntries = getRetainedEntries({
    ...buildThreadEntries(5, 'x'.repeat(600_000)),
    profile,
  });

  expect([...retainedEntries.keys()]).toEqual(['thread-4', 'profile', 'thread-3']);
});

it.each([
  ['Japanese text', 'あ'],
  ['quotation marks', '"'],
])('stores less than Android’s 2 MB limit for mail full of %s', async (_title, character) => {
  const { store, persistor } = await createTestStore();
  const value = buildThread({ messages: [buildMessage({ html: character.repeat(100_000) })] });
  const entries = Array.from({ length: 15 }, (_value, index) => ({
    endpointName: 'getThread' as const,
    arg: { threadId: `thread-${index}` },
    value,
  }));

  store.dispatch(api.util.upsertQueryEntries(entries));
  await persistor.flush();

  const storedCache = await AsyncStorage.getItem('persist:cache');
  expect(storedCache).toContain('getThread');
  expect(new TextEncoder().encode(storedCache ?? '').length).toBeLessThan(2_000_000);
});
