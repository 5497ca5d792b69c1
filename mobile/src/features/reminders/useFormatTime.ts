import { getCalendars } from 'expo-localization';

import { useFormat } from '@/i18n/useFormat';

/** Returns a formatter of HH:mm times that follows the device's 12- or 24-hour setting. */
export function useFormatTime(): (time: string) => string {
  const { formatDate } = useFormat();
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
  return (time) =>
    formatDate(`2000-01-01T${time}Z`, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
      timeZone: 'UTC',
    });
}
