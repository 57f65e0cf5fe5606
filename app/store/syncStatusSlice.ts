import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// A smaller difference between two readings is network delay, not a changed clock.
const CLOCK_TOLERANCE_MS = 60_000;

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: { isServerReachable: true, clockOffsetMs: 0, hasStorageFailed: false },
  reducers: {
    recordStorageFailure(state) {
      state.hasStorageFailed = true;
    },
    recordServerUnreachable(state) {
      state.isServerReachable = false;
    },
    /** `clockOffsetMs` is the server's time minus the phone's, or NaN if the response had no date. */
    recordServerResponse(state, action: PayloadAction<{ clockOffsetMs: number }>) {
      const { clockOffsetMs } = action.payload;
      state.isServerReachable = true;
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isServerReachable,
    selectHasStorageFailed: (state) => state.hasStorageFailed,
    selectClockOffset: (state) => state.clockOffsetMs,
  },
});

export const { recordServerResponse, recordServerUnreachable, recordStorageFailure } =
  syncStatusSlice.actions;
export const { selectIsOffline, selectHasStorageFailed, selectClockOffset } =
  syncStatusSlice.selectors;
