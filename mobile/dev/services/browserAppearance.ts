import type { ApplySystemAppearance } from '@/services/systemAppearance';

export const applyBrowserAppearance: ApplySystemAppearance = (settings) => {
  const root = document.documentElement;
  root.lang = settings.locale;
  root.dir = settings.isRtl ? 'rtl' : 'ltr';
  root.style.backgroundColor = settings.backgroundColor;
};
