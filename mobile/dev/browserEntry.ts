import './browser.css';

import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { registerApp } from '@/registerApp';
import { deviceNetwork } from '@/services/network';
import { deviceSignInBrowser } from '@/services/signInBrowser';
import { expoSqliteFiles } from '@/storage/expoSqliteFiles';

import { getDevApiUrl } from './apiUrl';
import { applyBrowserAppearance } from './services/browserAppearance';
import {
  browserAudioPlayer,
  browserMicrophone,
  withBrowserAudioForm,
} from './services/browserAudio';
import { BrowserDateTimePicker } from './services/browserDateTimePicker';
import { browserFiles } from './services/browserFiles';
import { createBrowserPush } from './services/browserPush';
import { browserSharing } from './services/browserSharing';
import { createBrowserSocket } from './services/browserSockets';
import { browserSpeech } from './services/browserSpeech';
import { browserStorage } from './services/browserStorage';
import { promptOutcomeInBrowser } from './services/browserStorePrompt';
import { buildFakeBilling } from './services/fakeBilling';

// The sign-in popup only hands its result to the opener: a second tab cannot open the database.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  const apiUrl = getDevApiUrl(window.location.host);
  registerApp({
    apiUrl,
    applySystemAppearance: applyBrowserAppearance,
    createBilling: buildFakeBilling({
      secureStorage: browserStorage,
      createUuid: randomUUID,
      promptOutcome: promptOutcomeInBrowser,
    }),
    audioPlayer: browserAudioPlayer,
    createSocket: createBrowserSocket,
    createUuid: randomUUID,
    databaseFiles: expoSqliteFiles,
    files: browserFiles,
    DateTimePicker: BrowserDateTimePicker,
    microphone: browserMicrophone,
    network: deviceNetwork,
    push: createBrowserPush(apiUrl),
    reportError: console.error,
    secureStorage: browserStorage,
    sharing: browserSharing,
    signInBrowser: deviceSignInBrowser,
    speech: browserSpeech,
    withAudioForm: withBrowserAudioForm,
  });
}
