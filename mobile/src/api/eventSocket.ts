import type { Event } from './generated';
import { UNAUTHORIZED_CLOSE_CODE } from './sockets';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventSocketOptions {
  connect: () => WebSocket;
  /** The first event of every connection is `resync`. */
  onEvent: (event: Event) => void;
  onUnauthorized: () => void;
}

/** Doubles with each failure. The jitter spreads out the clients of a restarted server. */
function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Keeps a socket to the server's events open. Returns the function that closes it for good. */
export function subscribeToEvents({
  connect,
  onEvent,
  onUnauthorized,
}: EventSocketOptions): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openConnection(): void {
    socket = connect();
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
        return;
      }
      retryTimer = setTimeout(openConnection, getRetryDelay(failureCount));
      failureCount += 1;
    };
  }

  openConnection();
  return () => {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
