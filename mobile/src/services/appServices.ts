import type { DatabaseFiles } from '@/storage/sqlDatabase';

import type { WithAudioForm } from './audioFiles';
import type { AudioPlayer } from './audioPlayer';
import type { CreateBilling } from './billing';
import type { ReportError } from './crashReports';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SignInBrowser } from './signInBrowser';
import type { CreateSocket } from './sockets';
import type { Speech } from './speech';
import type { ApplySystemAppearance } from './systemAppearance';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  applySystemAppearance: ApplySystemAppearance;
  createBilling: CreateBilling;
  audioPlayer: AudioPlayer;
  createSocket: CreateSocket;
  createUuid: () => string;
  databaseFiles: DatabaseFiles;
  files: Files;
  DateTimePicker: DateTimePicker;
  microphone: Microphone;
  network: Network;
  push: Push;
  reportError: ReportError;
  secureStorage: SecureStorage;
  sharing: Sharing;
  signInBrowser: SignInBrowser;
  speech: Speech;
  withAudioForm: WithAudioForm;
}
