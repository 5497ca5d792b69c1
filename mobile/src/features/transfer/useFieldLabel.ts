import { useTranslation } from 'react-i18next';

import type { Journey } from '@/domain/journeys';
import type { PhraseField } from '@/domain/phraseColumns';
import { useFormat } from '@/i18n/useFormat';

/** Names a field as Phrase Edit does; null names a column that is not imported. */
export function useFieldLabel(journey: Journey): (field: PhraseField | null) => string {
  const { t } = useTranslation();
  const language = useFormat().formatLanguageName(journey.targetLang);
  return (field) =>
    field ? t(`phrases.fields.${field}`, { language }) : t('transfer.import.skipColumn');
}
