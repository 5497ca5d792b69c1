import { randomUUID } from 'expo-crypto';

import { expoSqliteFiles } from '@/storage/expoSqliteFiles';

import type { AppServices } from './appServices';
import { createUnavailableBilling } from './billing';
import { deviceFiles } from './files';
import { deviceNetwork } from './network';
import { deviceSecureStorage } from './secureStorage';
import { deviceSignInBrowser } from './signInBrowser';
import { deviceSpeech } from './speech';
import { applyDeviceAppearance } from './systemAppearance';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    applySystemAppearance: applyDeviceAppearance,
    createBilling: createUnavailableBilling,
    createUuid: randomUUID,
    databaseFiles: expoSqliteFiles,
    files: deviceFiles,
    network: deviceNetwork,
    secureStorage: deviceSecureStorage,
    signInBrowser: deviceSignInBrowser,
    speech: deviceSpeech,
  };
}
