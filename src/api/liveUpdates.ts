import type { LiveSocket, Services } from '../services/types';
import type { Unsubscribe } from '../services/unsubscribe';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const COALESCING_INTERVAL_MS = 250;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveUpdateHandlers {
  onChange: (topics: string[]) => void;
  /** Changes made while the socket was closed are not replayed. */
  onReconnect: () => void;
  onUnauthorized: () => void;
}

export function subscribeToLiveUpdates(
  {
    apiUrl,
    createSocket,
    tokenStorage,
  }: Pick<Services, 'apiUrl' | 'createSocket' | 'tokenStorage'>,
  { onChange, onReconnect, onUnauthorized }: LiveUpdateHandlers,
): Unsubscribe {
  const changedTopics = new Set<string>();
  let socket: LiveSocket | undefined;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  async function connect() {
    const token = await tokenStorage.getToken();
    if (!isSubscribed) {
      return;
    }
    socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.addEventListener('open', () => handleOpen(token));
    socket.addEventListener('message', ({ data }) => handleChange(JSON.parse(String(data))));
    socket.addEventListener('close', ({ code }) => handleClose(code));
  }

  function handleOpen(token: string | null) {
    socket?.send(JSON.stringify({ token }));
    if (failureCount > 0) {
      onReconnect();
    }
    failureCount = 0;
  }

  function handleChange({ topic }: { topic: string }) {
    if (changedTopics.size === 0) {
      flushTimer = setTimeout(flushChanges, COALESCING_INTERVAL_MS);
    }
    changedTopics.add(topic);
  }

  function flushChanges() {
    onChange([...changedTopics]);
    changedTopics.clear();
  }

  function handleClose(code: number | undefined) {
    if (!isSubscribed) {
      return;
    }
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
      return;
    }
    const delayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    reconnectTimer = setTimeout(connect, delayMs);
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(flushTimer);
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
