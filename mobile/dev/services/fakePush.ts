import axios from 'axios';
import { randomUUID } from 'expo-crypto';

const POLL_INTERVAL_MS = 1500;

export interface FakePushMessage {
  title: string;
  body: string;
  data: { itemId: string };
}

/**
 * Stands in for APNs and FCM. Returns a `register` that issues a token, then polls the dev
 * server for that token's messages and passes each one to `showMessage`.
 */
export function createFakeRegistration(
  apiUrl: string,
  showMessage: (message: FakePushMessage) => void,
): () => Promise<string> {
  const token = `fake:${randomUUID()}`;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function takeMessages(): void {
    axios
      .post<FakePushMessage[]>(`${apiUrl}/dev/pushes/take`, null, { params: { token } })
      .then(({ data }) => data.forEach(showMessage))
      // While the device is offline, the messages wait on the server.
      .catch(() => undefined);
  }

  return async () => {
    pollTimer ??= setInterval(takeMessages, POLL_INTERVAL_MS);
    return token;
  };
}
