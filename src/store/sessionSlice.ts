import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as s from 'superstruct';

/** The token is stored in the keychain, never with this slice. */
export const storedSessionSchema = s.object({
  /** The owner of the private data on this phone. It outlasts an expired session. */
  userId: s.nullable(s.string()),
});

type SessionState = s.Infer<typeof storedSessionSchema> & {
  token: string | null;
};

const initialState: SessionState = { userId: null, token: null };

/** Every slice that holds a user's private data resets on this action. */
export const privateDataCleared = createAction('session/privateDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<{ userId: string; token: string }>,
    ) => action.payload,
    sessionExpired(state) {
      state.token = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(privateDataCleared, () => initialState),
  selectors: {
    selectToken: state => state.token,
    /** Null for a guest. */
    selectUserId: state => (state.token === null ? null : state.userId),
  },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectToken, selectUserId } = sessionSlice.selectors;
