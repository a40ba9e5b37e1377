import type { Conversation } from '../../services/api/chatApi';

export type ConversationProps = { conversation: Conversation };
