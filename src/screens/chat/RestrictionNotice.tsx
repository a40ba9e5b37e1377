import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import {
  ERROR_MESSAGES,
  FALLBACK_ERROR_MESSAGE,
} from '../../services/api/errorMessages';
import type { Schemas } from '../../services/api/types';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import type { ConversationProps } from './types';
import { useBlock } from './useConversationAction';

export type RestrictionNoticeProps = ConversationProps & {
  restriction: Schemas['SendRestriction'];
};

/** Replaces the composer. Each restriction is also the error code of a refused message. */
export function RestrictionNotice({
  conversation,
  restriction,
}: RestrictionNoticeProps): ReactElement {
  const block = useBlock(conversation);
  const isOffline = useAppSelector(selectIsOffline);
  const unblockAction = {
    label: isOffline ? 'Connect to unblock' : 'Unblock',
    isDisabled: isOffline || block.isPending,
    onPress: () => block.setEnabled(false),
  };
  return (
    <Notice
      icon={Ban}
      iconColor="danger"
      message={ERROR_MESSAGES[restriction] ?? FALLBACK_ERROR_MESSAGE}
      action={restriction === 'recipient_blocked' ? unblockAction : undefined}
    />
  );
}
