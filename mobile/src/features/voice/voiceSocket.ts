import type { ErrorCode, VoiceStartMessage } from '@/api/generated';
import { openSocket, UNAUTHORIZED_CLOSE_CODE } from '@/api/sockets';
import type { AppServices } from '@/services/appServices';
import type { AudioClip } from '@/services/audioFiles';
import type { Account } from '@/stores/accountStore';

import type { ConversationEvent } from './conversationState';

/** The close code of a refusal, whose reason is an ErrorCode. */
const REFUSED_CLOSE_CODE = 4400;

export interface VoiceSocket {
  sendRecording: (clip: AudioClip) => void;
  /** No event follows. */
  close: () => void;
}

export function openVoiceSocket(
  services: AppServices,
  { token, syncEngine }: Account,
  startMessage: VoiceStartMessage,
  onEvent: (event: ConversationEvent) => void,
): VoiceSocket {
  const socket = openSocket(services, '/voice', token);
  let isClosed = false;

  socket.onopen = async () => {
    // The server must have the journey and its latest coach profile.
    await syncEngine.requestSync();
    if (!isClosed) socket.send(JSON.stringify(startMessage));
  };
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
  socket.onclose = ({ code, reason }) => {
    isClosed = true;
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      // The refusal of a request says whether the session ended or the account was deleted.
      void syncEngine.requestSync();
    }
    onEvent({ type: 'closed', code: code === REFUSED_CLOSE_CODE ? (reason as ErrorCode) : null });
  };

  return {
    sendRecording: (clip) => socket.send(clip.bytes),
    close() {
      isClosed = true;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
