import type { AppServices } from '@/services/appServices';
import { getDeviceTimeZone } from '@/services/timeZone';

/** The close code of a socket whose token was refused or revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Opens an authenticated WebSocket to `path`, which has no query. */
export function openSocket(
  { apiUrl, createSocket }: Pick<AppServices, 'apiUrl' | 'createSocket'>,
  path: string,
  token: string,
): WebSocket {
  const timeZone = encodeURIComponent(getDeviceTimeZone());
  return createSocket(`${apiUrl.replace(/^http/, 'ws')}${path}?timeZone=${timeZone}`, token);
}
