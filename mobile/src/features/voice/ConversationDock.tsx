import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useIsOnline } from '@/stores/networkStore';

import { isSceneOver } from './conversationState';
import { getDeviceRestriction, RESTRICTIONS_BY_CODE, type Restriction } from './restrictions';
import { RestrictionNotice } from './RestrictionViews';
import type { Conversation } from './useConversation';
import { useMicrophoneAccess } from './useMicrophoneAccess';
import { useIsVoiceLocked } from './useVoiceStatus';

interface ConversationDockProps extends PropsWithChildren {
  conversation: Conversation;
  targetLang: string;
  onFinish: () => void;
}

function useRestriction({ state }: Conversation): Restriction | null {
  const deviceRestriction = getDeviceRestriction(useMicrophoneAccess().state, useIsOnline());
  const isLocked = useIsVoiceLocked();
  if (isLocked) return 'locked';
  if (state.remainingSeconds === 0) return 'minutesUsed';
  return (state.closeCode && RESTRICTIONS_BY_CODE[state.closeCode]) ?? deviceRestriction;
}

/** Renders `children`, the talk controls, while the learner can speak, and otherwise why not. */
export function ConversationDock({
  conversation,
  targetLang,
  onFinish,
  children,
}: ConversationDockProps): ReactNode {
  const { t } = useTranslation();
  const { state, reconnect } = conversation;
  const restriction = useRestriction(conversation);
  if (isSceneOver(state)) {
    return <Button label={t('voice.seeSummary')} icon="flag-checkered" onPress={onFinish} />;
  }
  if (restriction) {
    return <RestrictionNotice restriction={restriction} targetLang={targetLang} />;
  }
  if (state.connection === 'closed') {
    const { closeCode } = state;
    return (
      <>
        <Notice
          tone="danger"
          icon="link-slash"
          title={closeCode ? undefined : t('voice.dropped.title')}
          message={closeCode ? getErrorCodeMessage(closeCode) : t('voice.dropped.message')}
        />
        <Button label={t('voice.dropped.reconnect')} icon="rotate-right" onPress={reconnect} />
      </>
    );
  }
  return children;
}
