import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ProfileButton } from '../../components/account/ProfileButton';
import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { RowSkeleton } from '../../components/chat/RowSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import type { Option } from '../../components/ui/option';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { tw } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  type InboxFilter,
  useListConversationsInfiniteQuery,
} from '../../services/api/chatApi';
import { selectUnlistedConversationIds } from '../../services/chat/inboxCache';
import { useAppSelector } from '../../store/hooks';
import { ConversationRow } from './ConversationRow';
import { EmptyInbox } from './EmptyInbox';
import { UnstartedConversations } from './UnstartedConversations';

const ROLE_OPTIONS: Option<InboxFilter['role']>[] = [
  { value: undefined, label: 'All' },
  { value: 'buyer', label: 'Buying' },
  { value: 'seller', label: 'Selling' },
];

function ConversationList(): ReactElement {
  const [role, setRole] = useState<InboxFilter['role']>();
  const query = useListConversationsInfiniteQuery({ role });
  const unlistedIds = useAppSelector(
    state => (role === 'seller' ? [] : selectUnlistedConversationIds(state)),
    shallowEqual,
  );
  return (
    <>
      <View style={tw`px-margin pb-2`}>
        <SegmentedControl
          label="Conversations"
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
        />
      </View>
      <PagedList
        key={role}
        query={query}
        itemsName="conversations"
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        SkeletonComponent={RowSkeleton}
        ListHeaderComponent={<UnstartedConversations ids={unlistedIds} />}
        emptyState={
          unlistedIds.length > 0 ? <View /> : <EmptyInbox role={role} />
        }
      />
    </>
  );
}

export function InboxScreen(): ReactElement {
  const { isVerified } = useCurrentUser();
  return (
    <Screen offlineDetail="Messages will send later">
      <TabHeader title="Inbox">
        <ProfileButton />
      </TabHeader>
      {isVerified ? (
        <ConversationList />
      ) : (
        <SignUpPrompt
          icon={MessageCircle}
          title="Talk to buyers and sellers"
          message="Ask about a part, make an offer and arrange the pickup, without giving out your number."
        />
      )}
    </Screen>
  );
}
