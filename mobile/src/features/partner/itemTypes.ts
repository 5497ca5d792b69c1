import type { Item } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

/** The types that Compose offers. A check and its answer have forms of their own. */
export const COMPOSE_TYPES = ['encouragement', 'note', 'word', 'challenge'] as const;
export type ComposeType = (typeof COMPOSE_TYPES)[number];

export const ITEM_TYPE_STYLES: Record<Item['type'], { icon: IconName; tone: Tone }> = {
  encouragement: { icon: 'hands-clapping', tone: 'streak' },
  note: { icon: 'envelope', tone: 'partner' },
  word: { icon: 'language', tone: 'info' },
  challenge: { icon: 'trophy', tone: 'premium' },
  check: { icon: 'circle-question', tone: 'primary' },
  answer: { icon: 'heart-circle-check', tone: 'partner' },
};
