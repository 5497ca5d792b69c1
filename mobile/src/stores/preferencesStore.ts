import { create } from 'zustand';

import type { UiLocale } from '@/i18n/uiLocales';
import type { SecureStorage } from '@/services/secureStorage';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Choices that belong to the device and apply before anyone signs in. */
export interface Preferences {
  /** `null` follows the device's language. */
  locale: UiLocale | null;
  theme: ThemePreference;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = { locale: null, theme: 'system' };

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function loadPreferences(storage: SecureStorage): Promise<void> {
  const stored = await storage.read<Preferences>(STORAGE_KEY);
  usePreferences.setState({ ...DEFAULT_PREFERENCES, ...stored });
}

export async function savePreferences(
  storage: SecureStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferences.setState(changes);
  await storage.write(STORAGE_KEY, usePreferences.getState());
}
