import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as s from 'superstruct';

import { listingFormSchema, type ListingFormValues } from './listingFormValues';
import { privateDataCleared } from './sessionSlice';

export const storedDraftSchema = s.object({
  values: s.nullable(listingFormSchema),
  /** Stays the same for the life of a draft, so that a repeated submit creates one listing. */
  idempotencyKey: s.nullable(s.string()),
});

type DraftState = s.Infer<typeof storedDraftSchema> & {
  /** Rises when anything but the Sell form replaces the draft, so that the form loads it again. */
  revision: number;
};

const initialState: DraftState = {
  values: null,
  idempotencyKey: null,
  revision: 0,
};

function resetDraft(state: DraftState): DraftState {
  return { ...initialState, revision: state.revision + 1 };
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftSaved: {
      // Parsing copies the values: the store freezes its state, and the form mutates its own.
      prepare: (values: ListingFormValues) => ({
        payload: { values: s.mask(values, listingFormSchema), key: nanoid() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ values: ListingFormValues; key: string }>,
      ) {
        state.values = payload.values;
        state.idempotencyKey ??= payload.key;
      },
    },
    draftCleared: resetDraft,
    draftPrefilled(state) {
      state.revision += 1;
    },
  },
  extraReducers: builder => builder.addCase(privateDataCleared, resetDraft),
  selectors: {
    selectHasDraft: state => state.values !== null,
    selectDraftValues: state => state.values,
    selectDraftKey: state => state.idempotencyKey,
    selectDraftRevision: state => state.revision,
  },
});

export const { draftSaved, draftCleared, draftPrefilled } = draftSlice.actions;
export const {
  selectHasDraft,
  selectDraftValues,
  selectDraftKey,
  selectDraftRevision,
} = draftSlice.selectors;
