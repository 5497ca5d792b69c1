import { countCodePoints } from '@/domain/phrases';

import { i18n } from './index';

const MAX_NAME_LENGTH = 40;

/** The error for a `text` over `maxLength` code points, if it is. */
export function validateLength(text: string, maxLength: number): string | undefined {
  const isTooLong = countCodePoints(text.trim()) > maxLength;
  return isTooLong ? i18n.t('common.tooLong', { count: maxLength }) : undefined;
}

/** The error for a person's name, if it has one. */
export function validateName(name: string): string | undefined {
  return validateLength(name, MAX_NAME_LENGTH);
}
