import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

import { getDevApiUrl } from './apiUrl';

const bundlerHost = Constants.expoConfig?.hostUri;
if (!bundlerHost) {
  throw new Error('expoConfig.hostUri is missing: open the dev entry from `npm run dev:device`');
}

registerApp({
  ...createDeviceServices(getDevApiUrl(bundlerHost)),
});
