import { getErrorCode, type AppErrorCode } from '@/api/errors';

import { i18n } from './index';

/** The sentence for `code`. A code that a newer server added reads as an unexpected error. */
export function getErrorCodeMessage(code: AppErrorCode): string {
  return i18n.t([`errors.${code}`, 'errors.unexpected']);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
