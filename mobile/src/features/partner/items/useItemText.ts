import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated';
import { addDaysToDate, getLocalDate } from '@/domain/localDates';
import { useFormat } from '@/i18n/useFormat';
import { useAccount } from '@/providers/accountContext';
import { getToday } from '@/storage/localStore';

const DAY_FORMAT = { month: 'short', day: 'numeric' } as const;

/** A partner writes in any language, so their text sets its own direction. */
export const MESSAGE_TEXT_STYLE = { writingDirection: 'auto' } as const;

interface ItemText {
  senderName: string;
  /** The item in one line, in `titleLanguage` if that is set. */
  title: string;
  titleLanguage?: string;
  /** The time for an item of today, otherwise the day. */
  sentTime: string;
  /** Of a challenge: its result, or else its size and due date. */
  challengeStatus: string | null;
}

export function useItemText(item: Item): ItemText {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { store } = useAccount();
  const today = getToday(store);

  function getTitle(): Pick<ItemText, 'title' | 'titleLanguage'> {
    const [phrase] = item.phrases;
    const isAboutPhrase = ['word', 'check', 'answer'].includes(item.type) || !item.text;
    if (phrase && isAboutPhrase && item.type !== 'challenge') {
      return { title: phrase.target, titleLanguage: item.language ?? undefined };
    }
    return { title: item.text || t(`partner.types.${item.type}`) };
  }

  function getSentTime(): string {
    const sentDate = getLocalDate(new Date(item.createdAt), store.getTimeZone());
    if (sentDate === today) {
      return formatDate(item.createdAt, { hour: 'numeric', minute: '2-digit' });
    }
    if (sentDate === addDaysToDate(today, -1)) {
      return t('partner.item.yesterday');
    }
    const isThisYear = sentDate.slice(0, 4) === today.slice(0, 4);
    return formatDate(sentDate, isThisYear ? DAY_FORMAT : undefined);
  }

  function getChallengeStatus(): string | null {
    const count = item.phrases.length;
    if (item.correctCount !== null) {
      return t('partner.challenge.score', { correct: item.correctCount, total: count });
    }
    if (!item.dueDate) {
      return null;
    }
    const key = item.dueDate < today ? 'partner.challenge.overdue' : 'partner.challenge.due';
    return t(key, { count, date: formatDate(item.dueDate, DAY_FORMAT) });
  }

  return {
    senderName: item.senderName ?? t('partner.unnamed'),
    ...getTitle(),
    sentTime: getSentTime(),
    challengeStatus: getChallengeStatus(),
  };
}
