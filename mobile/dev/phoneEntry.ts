import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

import { getDevApiUrl } from './apiUrl';
import { buildFakeBilling } from './services/fakeBilling';
import { createPhonePush } from './services/phonePush';
import { promptOutcomeOnPhone } from './services/phoneStorePrompt';

const bundlerHost = Constants.expoConfig?.hostUri;
if (!bundlerHost) {
  throw new Error('expoConfig.hostUri is missing: open the dev entry from `npm run dev:device`');
}

const deviceServices = createDeviceServices(getDevApiUrl(bundlerHost));

registerApp({
  ...deviceServices,
  createBilling: buildFakeBilling({ ...deviceServices, promptOutcome: promptOutcomeOnPhone }),
  push: createPhonePush(deviceServices.apiUrl),
  reportError: console.error,
});
