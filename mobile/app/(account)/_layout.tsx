export { AccountLayout as default } from '@/features/shell/AccountLayout';

// A screen that a link opens has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
