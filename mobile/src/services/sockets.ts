export type CreateSocket = (url: string, token: string) => WebSocket;

/** React Native's WebSocket takes a third argument that the DOM types do not know. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const createDeviceSocket: CreateSocket = (url, token) =>
  new (WebSocket as unknown as NativeWebSocket)(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
