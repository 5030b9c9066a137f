import { createApiServer } from '../../dev/api-server/server';
import { restoreSession } from '../../src/store/sessionThunks';
import { createStore } from '../../src/store/store';
import { createTestNetwork, createTestServices } from './services';

/** A signed-in store without a user interface, on fake timers. */
export async function createTestStore() {
  jest.useFakeTimers();
  const server = createApiServer();
  const services = createTestServices(server, createTestNetwork(), 'session-token');
  const { store, persistor } = createStore(services);
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(restoreSession());
  return { store, persistor, server, services };
}
