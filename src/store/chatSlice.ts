import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Schemas } from '../services/api/types';
import { privateDataCleared } from './sessionSlice';

type TypingNotice = { conversationId: string; noticeId: string };

type ChatState = {
  isConnected: boolean;
  /** One entry for each mounted Chat screen. */
  openConversationIds: string[];
  /** The latest typing notice, by conversation id. */
  typingNoticeIds: Record<string, string>;
};

const initialState: ChatState = {
  isConnected: false,
  openConversationIds: [],
  typingNoticeIds: {},
};

export const conversationViewed = createAction<
  Schemas['ConversationReadPayload']
>('chat/conversationViewed');

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    socketConnected(state) {
      state.isConnected = true;
    },
    socketDisconnected(state) {
      state.isConnected = false;
      state.typingNoticeIds = {};
    },
    conversationOpened(state, action: PayloadAction<string>) {
      state.openConversationIds.push(action.payload);
    },
    conversationClosed(state, action: PayloadAction<string>) {
      const index = state.openConversationIds.indexOf(action.payload);
      state.openConversationIds = state.openConversationIds.filter(
        (_id, otherIndex) => otherIndex !== index,
      );
    },
    typingStarted(state, { payload }: PayloadAction<TypingNotice>) {
      state.typingNoticeIds[payload.conversationId] = payload.noticeId;
    },
    typingExpired(state, { payload }: PayloadAction<TypingNotice>) {
      if (state.typingNoticeIds[payload.conversationId] === payload.noticeId) {
        delete state.typingNoticeIds[payload.conversationId];
      }
    },
    typingEnded(state, action: PayloadAction<string>) {
      delete state.typingNoticeIds[action.payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectIsSocketConnected: state => state.isConnected,
    selectOpenConversationIds: state => state.openConversationIds,
    selectIsTyping: (state, conversationId: string) =>
      conversationId in state.typingNoticeIds,
  },
});

export const {
  socketConnected,
  socketDisconnected,
  conversationOpened,
  conversationClosed,
  typingStarted,
  typingExpired,
  typingEnded,
} = chatSlice.actions;
export const {
  selectIsSocketConnected,
  selectOpenConversationIds,
  selectIsTyping,
} = chatSlice.selectors;
