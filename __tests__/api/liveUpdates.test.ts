import { createFakeSocket, type SocketEvent } from '../../dev/api-server/socket';
import { createEmitter } from '../../dev/fakes/emitter';
import { subscribeToLiveUpdates } from '../../src/api/liveUpdates';
import { createTokenStorage } from '../support/services';

async function connectClient() {
  jest.useFakeTimers();
  const serverEvents = createEmitter<SocketEvent>();
  const createSocket = jest.fn(() => createFakeSocket(serverEvents));
  const handlers = { onChange: jest.fn(), onReady: jest.fn(), onUnauthorized: jest.fn() };
  const unsubscribe = subscribeToLiveUpdates(
    { apiUrl: 'https://api.dayfold.test', createSocket, tokenStorage: createTokenStorage('token') },
    handlers,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { serverEvents, createSocket, unsubscribe, ...handlers };
}

it('connects to /events without the token in the URL', async () => {
  const { createSocket } = await connectClient();

  expect(createSocket).toHaveBeenCalledWith('wss://api.dayfold.test/events');
});

it('reports a burst of changes once, with each topic once', async () => {
  const { serverEvents, onChange } = await connectClient();

  for (const topic of ['inbox', 'thread', 'inbox']) {
    serverEvents.emit({ type: 'message', data: JSON.stringify({ topic, id: null }) });
  }
  await jest.advanceTimersByTimeAsync(1_000);

  expect(onChange.mock.calls).toEqual([[['inbox', 'thread']]]);
});

it('reconnects after the connection drops', async () => {
  const { serverEvents, createSocket } = await connectClient();

  serverEvents.emit({ type: 'close', code: 1006 });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

it('reports when the server has subscribed, so that earlier changes can be fetched', async () => {
  const { serverEvents, onReady } = await connectClient();

  serverEvents.emit({ type: 'message', data: JSON.stringify({ ready: true }) });

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports close code 4401 instead of reconnecting', async () => {
  const { serverEvents, createSocket, onUnauthorized } = await connectClient();

  serverEvents.emit({ type: 'close', code: 4401 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(createSocket).toHaveBeenCalledTimes(1);
});

it('cancels a pending reconnect when unsubscribed', async () => {
  const { serverEvents, createSocket, unsubscribe } = await connectClient();
  serverEvents.emit({ type: 'close', code: 1006 });

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(createSocket).toHaveBeenCalledTimes(1);
});
