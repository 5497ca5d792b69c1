import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface AppearanceSettings {
  colorScheme: 'system' | 'light' | 'dark';
  backgroundColor: string;
  locale: string;
  isRtl: boolean;
}

/** Matches what the platform draws around the app (window, keyboard, pickers) to its theme. */
export type ApplySystemAppearance = (settings: AppearanceSettings) => void;

export const applyDeviceAppearance: ApplySystemAppearance = ({ colorScheme, backgroundColor }) => {
  Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  void setBackgroundColorAsync(backgroundColor);
};
