// Named imports are lazy (see metro.shared.js), and the first render already needs i18next.
import '@/i18n';

export { RootLayout as default } from '@/features/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
