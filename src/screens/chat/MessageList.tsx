import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { formatDay } from '../../components/chat/chatDates';
import { useActionBarKeyboardOffset } from '../../components/layout/ActionBar';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { useLoadOlderMessagesMutation } from '../../services/api/chatApi';
import type { MessageHistory } from '../../services/chat/messageHistory';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedMessages } from '../../store/messageQueueSlice';
import { HistoryStart } from './HistoryStart';
import { QueuedMessageRow } from './QueuedMessageRow';
import { SentMessageRow } from './SentMessageRow';
import { buildTimeline, type TimelineItem } from './timeline';
import type { ConversationProps } from './types';

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  // In list heights: further up, the user is reading history, and a new message does not scroll.
  autoscrollToBottomThreshold: 0.3,
};

/** Rises with the keyboard, as far as the composer does. */
function ChatScrollView(props: ScrollViewProps): ReactElement {
  const offset = useActionBarKeyboardOffset();
  return <KeyboardChatScrollView {...props} tabIndex={0} offset={offset} />;
}

export type MessageListProps = ConversationProps & {
  history: MessageHistory;
  onCounter: () => void;
};

export function MessageList({
  conversation,
  history: { messages, firstSequence },
  onCounter,
}: MessageListProps): ReactElement {
  const queue = useAppSelector(selectQueuedMessages);
  const items = useMemo(
    () => buildTimeline(conversation, messages, queue),
    [conversation, messages, queue],
  );

  const [loadOlder, olderRequest] = useLoadOlderMessagesMutation();
  const hasOlder = firstSequence > 1;
  const loadOlderMessages = (): void => {
    if (hasOlder && !olderRequest.isLoading) {
      const conversationId = conversation.id;
      void loadOlder({ conversationId, beforeSequence: firstSequence });
    }
  };

  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const lastItem = items.at(-1);
  const lastQueuedKey = lastItem?.type === 'queued' ? lastItem.key : null;
  useEffect(() => {
    if (lastQueuedKey) {
      listRef.current?.scrollToEnd();
    }
  }, [lastQueuedKey]);

  // FlashList renders every mounted row again when this function changes.
  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }): ReactElement => (
      <View style={tw`px-margin pb-2`}>
        {item.startsDay && (
          <Text variant="label" color="tertiary" style={tw`py-3 text-center`}>
            {formatDay(item.message.createdAt)}
          </Text>
        )}
        {item.type === 'queued' ? (
          <QueuedMessageRow message={item.message} />
        ) : (
          <SentMessageRow
            item={item}
            conversation={conversation}
            onCounter={onCounter}
          />
        )}
      </View>
    ),
    [conversation, onCounter],
  );

  return (
    <FlashList
      ref={listRef}
      testID="message-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item =>
        item.type === 'sent' ? item.message.kind : 'queued'
      }
      ListHeaderComponent={
        <HistoryStart
          hasOlder={hasOlder}
          hasFailed={olderRequest.isError}
          onRetry={loadOlderMessages}
        />
      }
      onStartReached={loadOlderMessages}
      onStartReachedThreshold={0.5}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      renderScrollComponent={ChatScrollView}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`pb-1`}
    />
  );
}
