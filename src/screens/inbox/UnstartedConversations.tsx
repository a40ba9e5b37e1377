import type { ReactElement } from 'react';

import { useGetConversationQuery } from '../../services/api/chatApi';
import { selectProvisionalConversation } from '../../services/chat/provisionalConversation';
import { useAppSelector } from '../../store/hooks';
import { ConversationRow } from './ConversationRow';

function UnstartedRow({ id }: { id: string }): ReactElement | null {
  const { currentData } = useGetConversationQuery(id);
  const provisional = useAppSelector(state =>
    selectProvisionalConversation(state, id),
  );
  const conversation = currentData ?? provisional;
  return conversation?.lastSequence === 0 ? (
    <ConversationRow conversation={conversation} />
  ) : null;
}

export type UnstartedConversationsProps = { ids: string[] };

/** The server's Inbox lacks a conversation whose first message is waiting or was refused. */
export function UnstartedConversations({
  ids,
}: UnstartedConversationsProps): ReactElement[] {
  return ids.map(id => <UnstartedRow key={id} id={id} />);
}
