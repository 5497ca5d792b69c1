import type { ErrorCode, VoiceStatus } from '@/api/generated';

import type { MicrophoneAccess } from './useMicrophoneAccess';

/** Why no conversation is possible. Its wording is `voice.restrictions.<restriction>`. */
export type Restriction =
  | 'locked'
  | 'readOnly'
  | 'noMicrophone'
  | 'permissionDenied'
  | 'offline'
  | 'notConfigured'
  | 'languageUnsupported'
  | 'minutesUsed';

/** The server's reasons for closing the socket that reconnecting would not change. */
export const RESTRICTIONS_BY_CODE: Partial<Record<ErrorCode, Restriction>> = {
  premium_required: 'locked',
  journey_read_only: 'readOnly',
  voice_not_configured: 'notConfigured',
  voice_language_unsupported: 'languageUnsupported',
  voice_quota_exceeded: 'minutesUsed',
};

export function getDeviceRestriction(
  microphoneState: MicrophoneAccess['state'],
  isOnline: boolean,
): Restriction | null {
  if (microphoneState === 'missing') return 'noMicrophone';
  if (microphoneState === 'denied') return 'permissionDenied';
  return isOnline ? null : 'offline';
}

export function getServerRestriction(status: VoiceStatus): Restriction | null {
  if (!status.isConfigured) return 'notConfigured';
  if (!status.isLanguageSupported) return 'languageUnsupported';
  return status.remainingSeconds === 0 ? 'minutesUsed' : null;
}

/** Rounded up, so that 0 shows only when no time is left. */
export function getRemainingMinutes(remainingSeconds: number): number {
  return Math.ceil(remainingSeconds / 60);
}
