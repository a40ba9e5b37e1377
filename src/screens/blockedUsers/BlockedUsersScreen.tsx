import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { AccountScreen } from '../../components/account/AccountScreen';
import { RowSkeleton } from '../../components/chat/RowSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { useListBlockedUsersInfiniteQuery } from '../../services/api/blocksApi';
import { BlockedUserRow } from './BlockedUserRow';

function BlockedUserList(): ReactElement {
  const query = useListBlockedUsersInfiniteQuery();

  return (
    <Screen offlineDetail="Connect to unblock">
      <StackHeader title="Blocked users" />
      <PagedList
        query={query}
        itemsName="blocked users"
        // The key keeps a recycled row from showing another user's pending request.
        renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
        SkeletonComponent={RowSkeleton}
        emptyState={
          <EmptyState
            icon={UserX}
            title="Nobody is blocked"
            message="Block someone from a conversation’s menu, and neither of you can message the other."
          />
        }
      />
    </Screen>
  );
}

export function BlockedUsersScreen(): ReactElement {
  return <AccountScreen Content={BlockedUserList} />;
}
