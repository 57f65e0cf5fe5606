import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthSession } from '@/api/generated';

type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  current: AuthSession | null;
  endReason: SessionEndReason | null;
}

export interface SessionRootState {
  session: SessionState;
}

const initialState: SessionState = { current: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession(state, action: PayloadAction<AuthSession>) {
      state.current = action.payload;
      state.endReason = null;
    },
    endSession(state, action: PayloadAction<SessionEndReason>) {
      state.current = null;
      state.endReason = action.payload;
    },
  },
  selectors: {
    selectToken: (state) => state.current?.token,
    selectVendor: (state) => state.current?.vendor,
    selectIsSessionExpired: (state) => state.endReason === 'expired',
  },
});

export const { setSession, endSession } = sessionSlice.actions;
export const { selectToken, selectVendor, selectIsSessionExpired } = sessionSlice.selectors;
