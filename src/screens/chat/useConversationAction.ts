import { useState } from 'react';

import { useShowToast } from '../../components/ui/Toast';
import { useShowError } from '../../components/ui/useShowError';
import { useSetBlockMutation } from '../../services/api/blocksApi';
import type { Conversation } from '../../services/api/chatApi';
import { useSetReservationMutation } from '../../services/api/offersApi';
import { synchronizeConversation } from '../../services/chat/synchronization';
import { useAppDispatch } from '../../store/hooks';

type Request = PromiseLike<{ error?: unknown }>;

export type ConversationAction = {
  isPending: boolean;
  /** Reloads the conversation after `request`, since a refusal also means that it changed. */
  run: (request: Request, successMessage?: string) => Promise<void>;
};

export function useConversationAction(
  conversationId: string,
): ConversationAction {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const [isPending, setIsPending] = useState(false);
  const run: ConversationAction['run'] = async (request, successMessage) => {
    setIsPending(true);
    const { error } = await request;
    if (error) {
      showError(error);
    } else if (successMessage) {
      showToast({ message: successMessage });
    }
    await dispatch(synchronizeConversation(conversationId));
    setIsPending(false);
  };
  return { isPending, run };
}

export type ConversationToggle = {
  isPending: boolean;
  setEnabled: (isEnabled: boolean) => void;
};

export function useBlock({
  id,
  counterpart,
}: Conversation): ConversationToggle {
  const [setBlock] = useSetBlockMutation();
  const { isPending, run } = useConversationAction(id);
  return {
    isPending,
    setEnabled: isBlocked =>
      void run(
        setBlock({ userId: counterpart.id, isBlocked }),
        isBlocked ? 'User blocked' : 'User unblocked',
      ),
  };
}

export function useReservation({
  id,
  listingId,
}: Conversation): ConversationToggle {
  const [setReservation] = useSetReservationMutation();
  const { isPending, run } = useConversationAction(id);
  return {
    isPending,
    setEnabled: isReserved =>
      void run(setReservation({ conversationId: id, listingId, isReserved })),
  };
}
