import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import type { Journey } from '@/domain/journeys';

import { QuestionBubble } from './Bubbles';
import { FailedQuestion } from './FailedQuestion';
import { Reply } from './Reply';
import { listThreadItems, type Thread, type ThreadItem } from './thread';
import { TypingIndicator } from './TypingIndicator';
import { useOlderExchanges, type OlderExchangeLoader, type QuestionActions } from './useThread';

interface ThreadListProps {
  journey: Journey;
  thread: Thread;
  actions: QuestionActions;
  canSend: boolean;
}

type ThreadRowProps = Omit<ThreadListProps, 'thread'> & { item: ThreadItem };

function ThreadRow({ item, journey, actions, canSend }: ThreadRowProps): ReactNode {
  const isAnswered = 'reply' in item;
  const isSending = !isAnswered && item.id === actions.sendingId;
  const hasFailed = !isAnswered && !isSending;
  return (
    <View className="gap-3 px-4 py-2">
      <QuestionBubble text={item.text} language={journey.baseLang} hasFailed={hasFailed} />
      {isAnswered && (
        <Reply exchange={item} journey={journey} onAsk={canSend ? actions.ask : undefined} />
      )}
      {isSending && <TypingIndicator />}
      {hasFailed && (
        <FailedQuestion
          question={item}
          canRetry={canSend}
          onRetry={() => actions.retry(item)}
          onRemove={() => actions.remove(item.id)}
        />
      )}
    </View>
  );
}

function OlderExchangeStatus({ loader }: { loader: OlderExchangeLoader }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-4 py-2">
      {loader.hasFailed ? (
        <Notice icon="clock-rotate-left" message={t('coach.history.failed')}>
          <TextButton label={t('common.retry')} onPress={loader.load} />
        </Notice>
      ) : (
        <Skeleton heights={[88]} />
      )}
    </View>
  );
}

/** An inverted list: its start is the newest message, which so stays above the keyboard. */
export function ThreadList({ thread, ...rowProps }: ThreadListProps): ReactNode {
  const items = listThreadItems(thread);
  const olderExchanges = useOlderExchanges(rowProps.journey.id, thread);
  const list = useRef<FlatList<ThreadItem>>(null);
  const listHeight = useRef(0);
  const [isMeasured, setIsMeasured] = useState(false);
  const [newestRowHeight, setNewestRowHeight] = useState(0);
  const newestId = items[0]?.id;

  // An answer taller than the list is shown from its beginning, where the phrase is.
  useEffect(() => {
    if (!isMeasured) return;
    const offset = Math.max(0, newestRowHeight - listHeight.current);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [isMeasured, newestId, newestRowHeight]);

  return (
    <FlatList
      ref={list}
      inverted
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          onLayout={({ nativeEvent }) => {
            if (index === 0) setNewestRowHeight(nativeEvent.layout.height);
          }}
        >
          <ThreadRow item={item} {...rowProps} />
        </View>
      )}
      onLayout={({ nativeEvent }) => {
        listHeight.current = nativeEvent.layout.height;
        setIsMeasured(true);
      }}
      onEndReached={() => {
        if (!olderExchanges.hasFailed) olderExchanges.load();
      }}
      ListFooterComponent={
        thread.hasOlderExchanges ? <OlderExchangeStatus loader={olderExchanges} /> : null
      }
      initialNumToRender={3}
      windowSize={7}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      tabIndex={0}
    />
  );
}
