import { useCurrentUser } from '../hooks/useCurrentUser';
import { useGetInboxUnreadCountQuery } from '../services/api/chatApi';

/** The number of conversations with unread messages. */
export function useInboxBadge(): number {
  const { isVerified } = useCurrentUser();
  const { currentData } = useGetInboxUnreadCountQuery(undefined, {
    skip: !isVerified,
  });
  return currentData?.conversationCount ?? 0;
}
