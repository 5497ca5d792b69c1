import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';

import type { SituationId } from '@/features/lessons/situations';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/servicesContext';
import { useIsForeground } from '@/providers/useIsForeground';
import type { AudioClip } from '@/services/audioFiles';
import { useIsOnline } from '@/stores/networkStore';

import {
  INITIAL_STATE,
  isAwaitingServer,
  isSceneOver,
  listTranscriptEntries,
  reduceConversation,
  type ConversationState,
} from './conversationState';
import { useIsVoiceLocked } from './useVoiceStatus';
import { openVoiceSocket, type VoiceSocket } from './voiceSocket';

/** Longer than the server's timeouts for one turn, so only a dead connection reaches it. */
const RESPONSE_TIMEOUT_MS = 65_000;

export interface Conversation {
  state: ConversationState;
  sendRecording: (clip: AudioClip) => void;
  reconnect: () => void;
}

interface ConversationOptions {
  journeyId: string;
  situationId: SituationId;
  isEnded: boolean;
}

/**
 * Holds a socket while the app is online, in the foreground and on a plan with voice.
 * Each new socket resumes the conversation.
 */
export function useConversation({
  journeyId,
  situationId,
  isEnded,
}: ConversationOptions): Conversation {
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isLocked = useIsVoiceLocked();
  const [state, dispatch] = useReducer(reduceConversation, INITIAL_STATE);
  const [reconnectCount, setReconnectCount] = useState(0);
  const socketRef = useRef<VoiceSocket | null>(null);

  const openSocket = useEffectEvent(() => {
    const transcript = listTranscriptEntries(state);
    const startMessage = { type: 'start', journeyId, situationId, transcript } as const;
    return openVoiceSocket(services, account, startMessage, dispatch);
  });

  const shouldConnect = isOnline && isForeground && !isLocked && !isEnded && !isSceneOver(state);
  useEffect(() => {
    if (!shouldConnect) return;
    const socket = openSocket();
    socketRef.current = socket;
    return () => {
      socket.close();
      dispatch({ type: 'connecting' });
    };
  }, [shouldConnect, reconnectCount]);

  const isWaiting = shouldConnect && isAwaitingServer(state);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => {
      socketRef.current?.close();
      dispatch({ type: 'closed', code: null });
    }, RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return {
    state,
    sendRecording(clip) {
      dispatch({ type: 'sent', clip });
      if (state.connection === 'open') socketRef.current?.sendRecording(clip);
    },
    reconnect: () => setReconnectCount((count) => count + 1),
  };
}
