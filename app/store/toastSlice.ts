import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A record that the vendor can open from an alert. */
export interface RecordLink {
  type: 'order' | 'product';
  id: string;
}

export interface Toast {
  message: string;
  link?: RecordLink;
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
