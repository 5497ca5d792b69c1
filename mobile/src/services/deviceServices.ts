import { randomUUID } from 'expo-crypto';

import { expoSqliteFiles } from '@/storage/expoSqliteFiles';

import type { AppServices } from './appServices';
import { withDeviceAudioForm } from './audioFiles';
import { deviceAudioPlayer } from './audioPlayer';
import { createUnavailableBilling } from './billing';
import { DeviceDateTimePicker } from './dateTimePicker';
import { deviceFiles } from './files';
import { deviceMicrophone } from './microphone';
import { deviceNetwork } from './network';
import { devicePush } from './push';
import { deviceSecureStorage } from './secureStorage';
import { deviceSharing } from './sharing';
import { deviceSignInBrowser } from './signInBrowser';
import { createDeviceSocket } from './sockets';
import { deviceSpeech } from './speech';
import { applyDeviceAppearance } from './systemAppearance';

/** `reportError` is left to the entry point, so that only the release bundles Sentry. */
export function createDeviceServices(apiUrl: string): Omit<AppServices, 'reportError'> {
  return {
    apiUrl,
    applySystemAppearance: applyDeviceAppearance,
    createBilling: createUnavailableBilling,
    audioPlayer: deviceAudioPlayer,
    createSocket: createDeviceSocket,
    createUuid: randomUUID,
    databaseFiles: expoSqliteFiles,
    files: deviceFiles,
    DateTimePicker: DeviceDateTimePicker,
    microphone: deviceMicrophone,
    network: deviceNetwork,
    push: devicePush,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    signInBrowser: deviceSignInBrowser,
    speech: deviceSpeech,
    withAudioForm: withDeviceAudioForm,
  };
}
