import type { LessonSummary } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

export type SituationId = NonNullable<LessonSummary['situationId']>;

export interface SituationStyle {
  icon: IconName;
  tone: Tone;
}

/** In the catalog's order. A situation's title is `lessons.situations.<id>`. */
export const SITUATION_STYLES: Record<SituationId, SituationStyle> = {
  'morning-night': { icon: 'moon', tone: 'premium' },
  love: { icon: 'heart', tone: 'partner' },
  missing: { icon: 'paper-plane', tone: 'info' },
  date: { icon: 'champagne-glasses', tone: 'streak' },
  compliments: { icon: 'face-grin-hearts', tone: 'partner' },
  home: { icon: 'couch', tone: 'primary' },
  'meeting-parents': { icon: 'people-roof', tone: 'premium' },
  'dinner-parents': { icon: 'utensils', tone: 'info' },
  'making-up': { icon: 'handshake-angle', tone: 'streak' },
  comforting: { icon: 'mug-hot', tone: 'primary' },
  celebrations: { icon: 'cake-candles', tone: 'partner' },
  future: { icon: 'route', tone: 'info' },
};

export const OWN_SITUATION_STYLE: SituationStyle = { icon: 'wand-magic-sparkles', tone: 'premium' };
