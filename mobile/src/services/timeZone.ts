import { getCalendars } from 'expo-localization';

/** The device's IANA time zone. Hermes's Intl would keep the one that the app started in. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
