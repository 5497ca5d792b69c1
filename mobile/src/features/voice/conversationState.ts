import type { CoachTurn, ErrorCode, TranscriptEntry, VoiceProtocol } from '@/api/generated';
import type { AudioClip } from '@/services/audioFiles';

export type ServerMessage = VoiceProtocol['serverMessage'];

/** A coach turn, and the learner's words that it answers. */
export interface Exchange {
  /** Null for the opening. */
  utterance: string | null;
  turn: CoachTurn;
  /** Null when the device's voice has to read the line. */
  speech: AudioClip | null;
}

export interface TurnFailure {
  /** Null when the connection was lost before the answer. */
  code: ErrorCode | null;
  /** The recording, if sending it again may succeed. */
  clip: AudioClip | null;
}

export interface ConversationState {
  connection: 'connecting' | 'open' | 'closed';
  /** Why the server closed the connection. Null if it did not say. */
  closeCode: ErrorCode | null;
  exchanges: Exchange[];
  /** The utterance that awaits its answer. `text` is null until it is transcribed. */
  pending: { clip: AudioClip; text: string | null } | null;
  failure: TurnFailure | null;
  remainingSeconds: number | null;
}

export type ConversationEvent =
  | ServerMessage
  | { type: 'connecting' }
  | { type: 'sent'; clip: AudioClip }
  | { type: 'closed'; code: ErrorCode | null };

export const INITIAL_STATE: ConversationState = {
  connection: 'connecting',
  closeCode: null,
  exchanges: [],
  pending: null,
  failure: null,
  remainingSeconds: null,
};

const RETRYABLE_CODES: ErrorCode[] = ['voice_timeout', 'voice_unavailable'];

function decodeSpeech(base64: string): AudioClip {
  return { bytes: Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)), format: 'mp3' };
}

/** An answer cannot arrive on another connection, so the recording is kept for sending again. */
function abandonPending(state: ConversationState): ConversationState {
  const { pending } = state;
  return pending ? { ...state, pending: null, failure: { code: null, clip: pending.clip } } : state;
}

export function reduceConversation(
  state: ConversationState,
  event: ConversationEvent,
): ConversationState {
  const { pending } = state;
  switch (event.type) {
    case 'connecting':
      return { ...abandonPending(state), connection: 'connecting', closeCode: null };
    case 'ready':
      return { ...state, connection: 'open', remainingSeconds: event.remainingSeconds };
    case 'closed':
      return { ...abandonPending(state), connection: 'closed', closeCode: event.code };
    case 'sent': {
      const sentState = { ...state, pending: { clip: event.clip, text: null }, failure: null };
      return state.connection === 'open' ? sentState : abandonPending(sentState);
    }
    case 'heard':
      return { ...state, pending: pending && { ...pending, text: event.text } };
    case 'turn_failed': {
      const clip = pending && RETRYABLE_CODES.includes(event.code) ? pending.clip : null;
      return { ...state, pending: null, failure: { code: event.code, clip } };
    }
    case 'turn': {
      const { turn, speech, remainingSeconds } = event;
      const exchange = {
        utterance: pending?.text ?? null,
        turn,
        speech: speech ? decodeSpeech(speech) : null,
      };
      const exchanges = [...state.exchanges, exchange];
      return { ...state, exchanges, pending: null, remainingSeconds };
    }
  }
}

export function isAwaitingServer({ connection, exchanges, pending }: ConversationState): boolean {
  return (
    connection === 'connecting' ||
    (connection === 'open' && (pending !== null || exchanges.length === 0))
  );
}

export function isSceneOver({ exchanges }: ConversationState): boolean {
  return exchanges.at(-1)?.turn.isFinal ?? false;
}

/** What the server needs to resume the conversation. */
export function listTranscriptEntries({ exchanges }: ConversationState): TranscriptEntry[] {
  return exchanges.flatMap(({ utterance, turn }): TranscriptEntry[] => {
    const coachEntry = { speaker: turn.character, text: turn.line.target };
    return utterance ? [{ speaker: 'learner', text: utterance }, coachEntry] : [coachEntry];
  });
}
