import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '@/services/sharing';

/** A desktop browser has no share sheet, so text is copied and an image is downloaded. */
export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareImage(view) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    link.download = 'pairakeet.png';
    link.click();
  },
};
