import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ReactElement, useEffect } from 'react';

import { getPublicName } from '../../components/account/publicName';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { tw } from '../../constants/theme';
import {
  chatApi,
  useGetConversationQuery,
  useGetMessageHistoryQuery,
} from '../../services/api/chatApi';
import { hasErrorCode } from '../../services/api/errors';
import { synchronizeConversation } from '../../services/chat/synchronization';
import { truncateHistory } from '../../services/chat/messageHistory';
import {
  buildProvisionalHistory,
  selectProvisionalConversation,
} from '../../services/chat/provisionalConversation';
import { conversationClosed, conversationOpened } from '../../store/chatSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsConversationQueued } from '../../store/messageQueueSlice';
import { ConversationView } from './ConversationView';

/** What a closed conversation keeps for offline reading, so that many fit in the stored cache. */
const MAX_CACHED_MESSAGE_COUNT = 60;
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

/** An open conversation catches up after each reconnect. */
function useOpenConversation(id: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(conversationOpened(id));
    return () => {
      dispatch(conversationClosed(id));
      dispatch(
        chatApi.util.updateQueryData('getMessageHistory', id, history =>
          truncateHistory(history, MAX_CACHED_MESSAGE_COUNT),
        ),
      );
    };
  }, [dispatch, id]);
}

function ChatSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`flex-1 gap-2 px-margin pb-10`}>
      <SkeletonBlock style={tw`mb-auto h-16 rounded-card`} />
      <SkeletonBlock style={tw`h-15 w-3/5 rounded-card`} />
      <SkeletonBlock style={tw`h-10 w-1/2 self-end rounded-card`} />
      <SkeletonBlock style={tw`h-10 w-2/5 rounded-card`} />
      <SkeletonBlock style={tw`mt-4 h-11 rounded-full`} />
    </Skeleton>
  );
}

type LoadFailureProps = { error: unknown; onRetry: () => void };

function LoadFailure(props: LoadFailureProps): ReactElement {
  if (hasErrorCode(props.error, 'not_found')) {
    return (
      <EmptyState
        icon={MessageCircleOff}
        title="Conversation not found"
        message="It belongs to another account, or its listing is gone."
      />
    );
  }
  return <ErrorState title="Couldn’t load this conversation" {...props} />;
}

export type ConversationLoaderProps = {
  conversationId: string;
  startsWithOffer: boolean;
};

export function ConversationLoader({
  conversationId: id,
  startsWithOffer,
}: ConversationLoaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const detailQuery = useGetConversationQuery(id, QUERY_OPTIONS);
  const historyQuery = useGetMessageHistoryQuery(id, QUERY_OPTIONS);
  const provisional = useAppSelector(state =>
    selectProvisionalConversation(state, id),
  );
  const isQueued = useAppSelector(state =>
    selectIsConversationQueued(state, id),
  );
  useOpenConversation(id);

  const error = detailQuery.error ?? historyQuery.error;
  // The user can write offline, and can always reach an unsent message.
  const showsProvisional =
    hasErrorCode(error, 'offline') || (error !== undefined && isQueued);
  const conversation =
    detailQuery.currentData ?? (showsProvisional ? provisional : undefined);
  if (conversation && (historyQuery.currentData || showsProvisional)) {
    return (
      <ConversationView
        conversation={conversation}
        history={
          historyQuery.currentData ?? buildProvisionalHistory(conversation)
        }
        startsWithOffer={startsWithOffer}
      />
    );
  }
  const isFetching = detailQuery.isFetching || historyQuery.isFetching;
  return (
    <>
      <StackHeader
        title={provisional && getPublicName(provisional.counterpart)}
      />
      {error && !isFetching ? (
        <LoadFailure
          error={error}
          onRetry={() => void dispatch(synchronizeConversation(id))}
        />
      ) : (
        <ChatSkeleton />
      )}
    </>
  );
}
