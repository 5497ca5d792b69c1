import './browser.css';

import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { registerApp } from '@/registerApp';
import { deviceNetwork } from '@/services/network';
import { deviceSignInBrowser } from '@/services/signInBrowser';
import { expoSqliteFiles } from '@/storage/expoSqliteFiles';

import { getDevApiUrl } from './apiUrl';
import { applyBrowserAppearance } from './services/browserAppearance';
import { browserFiles } from './services/browserFiles';
import { browserSpeech } from './services/browserSpeech';
import { browserStorage } from './services/browserStorage';
import { promptOutcomeInBrowser } from './services/browserStorePrompt';
import { buildFakeBilling } from './services/fakeBilling';

// The sign-in popup only hands its result to the opener: a second tab cannot open the database.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  registerApp({
    apiUrl: getDevApiUrl(window.location.host),
    applySystemAppearance: applyBrowserAppearance,
    createBilling: buildFakeBilling({
      secureStorage: browserStorage,
      createUuid: randomUUID,
      promptOutcome: promptOutcomeInBrowser,
    }),
    createUuid: randomUUID,
    databaseFiles: expoSqliteFiles,
    files: browserFiles,
    network: deviceNetwork,
    secureStorage: browserStorage,
    signInBrowser: deviceSignInBrowser,
    speech: browserSpeech,
  });
}
