import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listReminderSlots } from '@/domain/reminders';
import { useLocalQuery } from '@/providers/queries';
import { useServices } from '@/providers/servicesContext';
import { getToday } from '@/storage/localStore';
import { hasPractisedToday } from '@/storage/progress';

import { useReminderTime, useReminderTimeUpload } from './reminderTime';
import { useNotificationPermission } from './useNotificationPermission';

/** Reschedules the reminders when their time, the language, the date or the time zone changes. */
export function useReminderSchedule(): void {
  useReminderTimeUpload();
  const { t } = useTranslation();
  const { push, reportError } = useServices();
  const time = useReminderTime();
  const { permission } = useNotificationPermission();
  const day = useLocalQuery(['reminderDay'], ['sessions'], async (reader) => ({
    date: getToday(reader),
    timeZone: reader.getTimeZone(),
    isPractisedToday: await hasPractisedToday(reader),
  })).data;

  useEffect(() => {
    if (time === null) {
      push.cancelReminders().catch(reportError);
    } else if (time && day && permission === 'granted') {
      const reminders = listReminderSlots({ ...day, time }, new Date()).map((slot) => ({
        ...slot,
        title: t('settings.reminders.notificationTitle'),
        body: t('settings.reminders.notificationBody'),
      }));
      push.scheduleReminders(reminders, t('settings.reminders.title')).catch(reportError);
    }
  }, [day, permission, push, reportError, t, time]);
}
