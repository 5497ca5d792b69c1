import common from './common.json';
import errors from './errors.json';
import tabs from './tabs.json';
import onboarding from './onboarding.json';
import phrases from './phrases.json';
import audio from './audio.json';
import sync from './sync.json';
import home from './home.json';
import progress from './progress.json';
import journeys from './journeys.json';
import paywall from './paywall.json';
import coach from './coach.json';
import lessons from './lessons.json';
import practice from './practice.json';
import partner from './partner.json';
import voice from './voice.json';
import settings from './settings.json';
import transfer from './transfer.json';

export const en = {
  common,
  errors,
  tabs,
  onboarding,
  phrases,
  audio,
  sync,
  home,
  progress,
  journeys,
  paywall,
  coach,
  lessons,
  practice,
  partner,
  voice,
  settings,
  transfer,
};
