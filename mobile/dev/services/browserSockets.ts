import type { CreateSocket } from '@/services/sockets';

/** A browser cannot set the bearer header, so the dev server takes the token as a subprotocol. */
export const createBrowserSocket: CreateSocket = (url, token) =>
  new WebSocket(url, ['bearer', token]);
