import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { getAutonymLabel } from '@/i18n/languageNames';
import { UI_LOCALES } from '@/i18n/uiLocales';
import { useServices } from '@/providers/servicesContext';
import { savePreferences, usePreferences } from '@/stores/preferencesStore';

interface LocaleSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Picks the interface language. Each is named in itself, for users who cannot read the others. */
export function LocaleSheet({ isOpen, onClose }: LocaleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const preferredLocale = usePreferences((preferences) => preferences.locale);
  return (
    <ChoiceSheet
      isOpen={isOpen}
      title={t('common.appLanguage')}
      choices={[
        { value: null, label: t('common.deviceLanguage') },
        ...UI_LOCALES.map((locale) => ({ value: locale, label: getAutonymLabel(locale) })),
      ]}
      value={preferredLocale}
      onChange={(locale) => void savePreferences(secureStorage, { locale })}
      onClose={onClose}
    />
  );
}
