import type { LiveSocket } from '../../src/services/types';
import type { Emitter } from '../fakes/emitter';

export type SocketEvent =
  { type: 'open' } | { type: 'message'; data: string } | { type: 'close'; code: number };

/** A socket that opens at once and receives `serverEvents` after its authentication frame. */
export function createFakeSocket(serverEvents: Emitter<SocketEvent>): LiveSocket {
  const listeners = new Map<string, (event: object) => void>();
  const dispatchEvent = (event: SocketEvent) => listeners.get(event.type)?.(event);
  let isAuthenticated = false;

  const unsubscribe = serverEvents.subscribe(event => {
    if (event.type === 'close') {
      unsubscribe();
    }
    if (isAuthenticated) {
      dispatchEvent(event);
    }
  });
  Promise.resolve().then(() => dispatchEvent({ type: 'open' }));

  return {
    addEventListener(type: string, listener: (event: object) => void) {
      listeners.set(type, listener);
    },
    send(data) {
      isAuthenticated = Boolean(JSON.parse(data).token);
    },
    close: unsubscribe,
  };
}
