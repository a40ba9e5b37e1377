import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as s from 'superstruct';

import { MAX_MESSAGE_LENGTH } from '../constants/limits';
import { privateDataCleared } from './sessionSlice';

/** Together these keep the stored value below 600 KB; Android fails to read one near 2 MB. */
export const MAX_COMPOSER_TEXT_COUNT = 20;
const MAX_COMPOSER_TEXT_LENGTH = 5 * MAX_MESSAGE_LENGTH;

const composerTextSchema = s.object({
  conversationId: s.string(),
  text: s.string(),
});

export const storedComposerSchema = s.object({
  /** The most recently edited first. None is empty. */
  texts: s.array(composerTextSchema),
});

type ComposerText = s.Infer<typeof composerTextSchema>;

const initialState: s.Infer<typeof storedComposerSchema> = { texts: [] };

export const composerSlice = createSlice({
  name: 'composer',
  initialState,
  reducers: {
    composerChanged(state, { payload }: PayloadAction<ComposerText>) {
      const { conversationId } = payload;
      const text = payload.text.slice(0, MAX_COMPOSER_TEXT_LENGTH);
      const otherTexts = state.texts.filter(
        item => item.conversationId !== conversationId,
      );
      state.texts = [{ conversationId, text }, ...otherTexts]
        .filter(item => item.text !== '')
        .slice(0, MAX_COMPOSER_TEXT_COUNT);
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectComposerText: (state, conversationId: string) =>
      state.texts.find(item => item.conversationId === conversationId)?.text ??
      '',
    selectHasComposerText: state =>
      state.texts.some(({ text }) => text.trim() !== ''),
  },
});

export const { composerChanged } = composerSlice.actions;
export const { selectComposerText, selectHasComposerText } =
  composerSlice.selectors;
