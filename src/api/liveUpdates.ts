import type { LiveSocket, Services } from '../services/types';
import type { Unsubscribe } from '../services/unsubscribe';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const COALESCING_INTERVAL_MS = 250;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type ServerFrame = { ready: true } | { topic: string };

interface LiveUpdateHandlers {
  onChange: (topics: string[]) => void;
  /** Called on every connection. Changes made before this call are not replayed. */
  onReady: () => void;
  onUnauthorized: () => void;
}

export function subscribeToLiveUpdates(
  {
    apiUrl,
    createSocket,
    tokenStorage,
  }: Pick<Services, 'apiUrl' | 'createSocket' | 'tokenStorage'>,
  { onChange, onReady, onUnauthorized }: LiveUpdateHandlers,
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
    socket.addEventListener('open', () => socket?.send(JSON.stringify({ token })));
    socket.addEventListener('message', ({ data }) => handleFrame(JSON.parse(String(data))));
    socket.addEventListener('close', ({ code }) => handleClose(code));
  }

  function handleFrame(frame: ServerFrame) {
    if ('topic' in frame) {
      handleChange(frame.topic);
    } else {
      failureCount = 0;
      onReady();
    }
  }

  function handleChange(topic: string) {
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
