import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Row, RowGroup } from '@/components/RowGroup';
import { LocaleSheet } from '@/features/onboarding/LocaleSheet';
import { useReminderTime } from '@/features/reminders/reminderTime';
import { useFormatTime } from '@/features/reminders/useFormatTime';
import { useNotificationPermission } from '@/features/reminders/useNotificationPermission';
import { getAutonymLabel } from '@/i18n/languageNames';
import { useServices } from '@/providers/servicesContext';
import { savePreferences, usePreferences } from '@/stores/preferencesStore';
import { useTheme } from '@/theme/useTheme';

const THEMES = ['system', 'light', 'dark'] as const;

function useReminderStatus(): string {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const time = useReminderTime();
  const { permission } = useNotificationPermission();
  if (!time) {
    return t('settings.reminders.off');
  }
  return permission === 'granted' ? formatTime(time) : t('settings.reminders.blocked');
}

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { secureStorage } = useServices();
  const theme = usePreferences((preferences) => preferences.theme);
  const reminderStatus = useReminderStatus();
  const [openSheet, setOpenSheet] = useState<'locale' | 'theme' | null>(null);
  return (
    <>
      <RowGroup title={t('settings.preferences')}>
        <Row
          icon="bell"
          tone="streak"
          label={t('settings.reminders.title')}
          detail={reminderStatus}
          onPress={() => router.push('/settings/reminders')}
        />
        <Row
          icon="globe"
          label={t('common.appLanguage')}
          detail={getAutonymLabel(locale)}
          onPress={() => setOpenSheet('locale')}
        />
        <Row
          icon="circle-half-stroke"
          tone="premium"
          label={t('settings.theme.title')}
          detail={t(`settings.theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <Row
          icon="language"
          tone="primary"
          label={t('journeys.title')}
          onPress={() => router.push('/journeys')}
        />
      </RowGroup>
      <LocaleSheet isOpen={openSheet === 'locale'} onClose={() => setOpenSheet(null)} />
      <ChoiceSheet
        isOpen={openSheet === 'theme'}
        title={t('settings.theme.title')}
        choices={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => void savePreferences(secureStorage, { theme: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
