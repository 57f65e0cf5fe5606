import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NoticeLink } from '@/api';

export interface Toast {
  message: string;
  /** Adds an Open action that leads to the notice's record. */
  notice?: NoticeLink;
}

interface ToastState {
  current: Toast | null;
  /** Tells consecutive toasts apart, so that each gets its full duration. */
  sequenceNumber: number;
}

const initialState: ToastState = { current: null, sequenceNumber: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
      state.sequenceNumber += 1;
    },
    hideToast(state) {
      state.current = null;
    },
  },
});

export const { showToast, hideToast } = toastSlice.actions;
