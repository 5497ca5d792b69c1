import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createTemporaryFile } from './temporaryFiles';

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shares a picture of `view`, which must not be collapsable. */
  shareImage(view: View): Promise<void>;
}

export const deviceSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  // expo-sharing shares files only.
  async shareText(message) {
    await Share.share({ message });
  },
  async shareImage(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const file = createTemporaryFile('Pairakeet.png');
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
