import type { Event } from './generated';
import { UNAUTHORIZED_CLOSE_CODE } from './sockets';
import { getRetryDelayMs } from './backoff';

const BACKOFF = { firstDelayMs: 1000, maxDelayMs: 30_000 };

interface EventSocketOptions {
  connect: () => WebSocket;
  /** The first event of every connection is `resync`. */
  onEvent: (event: Event) => void;
  onUnauthorized: () => void;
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
      failureCount += 1;
      retryTimer = setTimeout(openConnection, getRetryDelayMs(failureCount, BACKOFF));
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
