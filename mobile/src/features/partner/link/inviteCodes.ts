import { create } from 'zustand';

export const INVITE_CODE_LENGTH = 6;

/** NFKC folds the full-width letters that a Japanese or Chinese keyboard types. */
export function normalizeInviteCode(typedCode: string): string {
  return typedCode.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

export function getJoinUrl(code: string): string {
  return `pairakeet://join/${code}`;
}

/**
 * The wish to enter an invite code, which outlasts sign-in: null when there is none, otherwise
 * the text that the code field starts with.
 */
export const useJoinRequest = create<{ code: string | null }>(() => ({ code: null }));

export function requestJoin(code = ''): void {
  useJoinRequest.setState({ code });
}

export function dismissJoinRequest(): void {
  useJoinRequest.setState({ code: null });
}
