import { registerApp } from '@/registerApp';
import { startCrashReports } from '@/services/crashReports';
import { createDeviceServices } from '@/services/deviceServices';

const reportError = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must hold the server's address when the app is bundled");
}

registerApp({ ...createDeviceServices(apiUrl.replace(/\/$/, '')), reportError });
