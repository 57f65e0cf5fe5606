import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isServerReachable: true },
  reducers: {
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isServerReachable,
  },
});

export const { setServerReachable } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
