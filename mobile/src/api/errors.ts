import { AxiosError, isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** The server's codes, and the failures that only the app can see. */
export type AppErrorCode = ErrorCode | 'network_unreachable' | 'request_timeout' | 'unexpected';

export function getErrorCode(error: unknown): AppErrorCode {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return 'unexpected';
  }
  if (error.response) {
    // A proxy in front of the server answers without a code.
    return error.response.data?.code ?? 'service_unavailable';
  }
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return isTimeout ? 'request_timeout' : 'network_unreachable';
}
