import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
      state.isServerReachable = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } =
  connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
