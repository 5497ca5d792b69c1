import type { Push } from '@/services/push';

import { browserReminders } from './browserReminders';
import { createFakeRegistration } from './fakePush';

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px 16px;
  border: 0; border-radius: 20px; background: #2c2c2e; color: white; text-align: start;
  font: 15px/1.35 system-ui; white-space: pre-line; box-shadow: 0 6px 24px #0005`;

/** Draws what a phone's notification banner would show. */
function showBanner(title: string, body: string, onClick: () => void): void {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.ariaLabel = `Notification: ${title}, ${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onClick();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function createBrowserPush(apiUrl: string): Push {
  const receiveListeners = new Set<(itemId: string) => void>();
  const openListeners = new Set<(itemId: string) => void>();
  return {
    ...browserReminders,
    register: createFakeRegistration(apiUrl, ({ title, body, data: { itemId } }) => {
      receiveListeners.forEach((listener) => listener(itemId));
      showBanner(title, body, () => openListeners.forEach((listener) => listener(itemId)));
    }),
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };
}
