import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { RowSkeleton } from '../../components/chat/RowSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextButton } from '../../components/ui/TextButton';
import { useShowError } from '../../components/ui/useShowError';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../services/api/notificationsApi';
import { flattenPages } from '../../services/api/pagination';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { NotificationRow } from './NotificationRow';

const DESCRIPTION =
  'Messages, offers, price drops and matches for your searches show up here.';

function MarkAllReadButton(): ReactElement {
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const showError = useShowError();
  const submit = async (): Promise<void> => {
    const { error } = await markAllRead();
    if (error) {
      showError(error);
    }
  };
  return (
    <TextButton
      label="Mark all read"
      isDisabled={isOffline || isLoading}
      onPress={() => void submit()}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const isGuest = useAppSelector(selectUserId) === null;
  const query = useListNotificationsInfiniteQuery(undefined, { skip: isGuest });
  const hasUnread = flattenPages(query.currentData).some(item => !item.isRead);
  return (
    <Screen offlineDetail={hasUnread ? 'Connect to mark as read' : undefined}>
      <StackHeader title="Notifications">
        {hasUnread && <MarkAllReadButton />}
      </StackHeader>
      {isGuest ? (
        <SignUpPrompt
          icon={Bell}
          title="Never miss one"
          message={DESCRIPTION}
        />
      ) : (
        <PagedList
          query={query}
          itemsName="notifications"
          renderItem={({ item }) => <NotificationRow notification={item} />}
          SkeletonComponent={RowSkeleton}
          emptyState={
            <EmptyState icon={Bell} title="Nothing new" message={DESCRIPTION} />
          }
        />
      )}
    </Screen>
  );
}
