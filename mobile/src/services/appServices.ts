import type { DatabaseFiles } from '@/storage/sqlDatabase';

import type { CreateBilling } from './billing';
import type { Files } from './files';
import type { Network } from './network';
import type { SecureStorage } from './secureStorage';
import type { SignInBrowser } from './signInBrowser';
import type { Speech } from './speech';
import type { ApplySystemAppearance } from './systemAppearance';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  applySystemAppearance: ApplySystemAppearance;
  createBilling: CreateBilling;
  createUuid: () => string;
  databaseFiles: DatabaseFiles;
  files: Files;
  network: Network;
  secureStorage: SecureStorage;
  signInBrowser: SignInBrowser;
  speech: Speech;
}
