import { useTranslation } from 'react-i18next';

import { getLanguage } from '@/domain/languages';

import type { Restriction } from './modes';

/** A few words on what lifts `restriction`. */
export function useRestrictionLabel(
  restriction: Restriction | null,
  targetLang: string,
): string | null {
  const { t } = useTranslation();
  switch (restriction?.type) {
    case 'emptyLog':
      return t('practice.restriction.saveFirstPhrase');
    case 'tooFewPhrases':
      return t('practice.restriction.savePhrases', { count: restriction.missingCount });
    case 'noPuzzleWord':
      return getLanguage(targetLang).script === 'Latn'
        ? t('practice.restriction.saveLatinWord')
        : t('practice.restriction.saveWord');
    case 'premium':
      return t('practice.restriction.premium');
    case undefined:
      return null;
  }
}
