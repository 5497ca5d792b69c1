import { router } from 'expo-router';

import type { ComposeType } from './itemTypes';

export type ComposeParams = {
  type?: ComposeType;
  /** A phrase of the Log to attach. */
  phraseId?: string;
  text?: string;
};

export function openCompose(params: ComposeParams): void {
  router.push({ pathname: '/compose', params });
}

export function openItem(itemId: string): void {
  router.push(`/items/${itemId}`);
}

export function openChallenge(itemId: string): void {
  router.push(`/challenges/${itemId}`);
}
