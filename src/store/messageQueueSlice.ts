import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as s from 'superstruct';

import { privateDataCleared } from './sessionSlice';

/** Messages of the greatest length then take at most 800 KB; Android fails to read a value near 2 MB. */
export const MAX_QUEUED_MESSAGE_COUNT = 100;

const queuedMessageSchema = s.object({
  /** The server stores one message for each client id, so a resend is safe. */
  clientId: s.string(),
  conversationId: s.string(),
  text: s.nullable(s.string()),
  /** The file in `photoFiles`. */
  photoName: s.nullable(s.string()),
  /** Set once the photo is uploaded. */
  imageId: s.nullable(s.string()),
  /** User text. A message that has one waits for Retry or Delete. */
  failureReason: s.nullable(s.string()),
  createdAt: s.number(),
});

export const storedMessageQueueSchema = s.object({
  /** In sending order. */
  messages: s.array(queuedMessageSchema),
});

export type QueuedMessage = s.Infer<typeof queuedMessageSchema>;

type QueuedMessageChange = Pick<QueuedMessage, 'clientId'> &
  Partial<Pick<QueuedMessage, 'imageId' | 'failureReason'>>;

const initialState: s.Infer<typeof storedMessageQueueSchema> = {
  messages: [],
};

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {
    messageQueued(state, action: PayloadAction<QueuedMessage>) {
      state.messages.push(action.payload);
    },
    queuedMessageChanged(
      state,
      { payload }: PayloadAction<QueuedMessageChange>,
    ) {
      state.messages = state.messages.map(message =>
        message.clientId === payload.clientId
          ? { ...message, ...payload }
          : message,
      );
    },
    messageDequeued(state, action: PayloadAction<string>) {
      state.messages = state.messages.filter(
        message => message.clientId !== action.payload,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectQueuedMessages: state => state.messages,
    selectHasQueuedMessages: state => state.messages.length > 0,
    selectNextQueuedMessage: state =>
      state.messages.find(message => message.failureReason === null),
    selectIsConversationQueued: (state, conversationId: string) =>
      state.messages.some(message => message.conversationId === conversationId),
    selectHasFailedMessage: (state, conversationId: string) =>
      state.messages.some(
        message =>
          message.conversationId === conversationId &&
          message.failureReason !== null,
      ),
  },
});

export const { messageQueued, queuedMessageChanged, messageDequeued } =
  messageQueueSlice.actions;
export const {
  selectQueuedMessages,
  selectHasQueuedMessages,
  selectNextQueuedMessage,
  selectIsConversationQueued,
  selectHasFailedMessage,
} = messageQueueSlice.selectors;
