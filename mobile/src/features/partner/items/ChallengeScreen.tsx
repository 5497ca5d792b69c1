import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { navigateBack } from '@/components/ScreenHeader';
import { FixedQuiz } from '@/features/practice/quiz/FixedQuiz';
import { useIsOnline } from '@/stores/networkStore';

import { useChangeItem } from '../mailbox/queries';
import { RouteItem } from './RouteItem';
import { useItemJourney } from './useItemJourney';
import { useItemLanguages } from './useItemLanguages';
import { useItemText } from './useItemText';

function Challenge({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { senderName: name } = useItemText(item);
  const languages = useItemLanguages(item);
  const { mutate } = useChangeItem(item.id);
  // Read once: a plan or journey change must not restart the session in the middle of a round.
  const [journey] = useState(useItemJourney(item));
  const resultKey = isOnline ? 'partner.challenge.resultShared' : 'partner.challenge.resultQueued';
  return (
    <FixedQuiz
      journeyId={journey?.id ?? null}
      mode="challenge"
      challengeId={item.id}
      phrases={item.phrases}
      languages={languages}
      leaveMessage={t('partner.challenge.leaveMessage')}
      onFinish={({ correct }) => mutate({ kind: 'result', correctCount: correct })}
      summaryContent={
        item.linkId && <Notice tone="partner" icon="heart" message={t(resultKey, { name })} />
      }
      summaryActions={<Button label={t('common.done')} onPress={navigateBack} />}
    />
  );
}

export function ChallengeScreen(): ReactNode {
  return (
    <RouteItem>
      {({ item, mailbox }) =>
        mailbox === 'inbox' && item.type === 'challenge' ? (
          <Challenge item={item} />
        ) : (
          <Redirect href={`/items/${item.id}`} />
        )
      }
    </RouteItem>
  );
}
