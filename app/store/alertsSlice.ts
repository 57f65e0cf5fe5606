import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api';

const MAX_SEEN_NOTICE_COUNT = 200;

interface AlertsState {
  /** Most recently seen first. Null until the session's first notices have loaded. */
  seenNoticeIds: string[] | null;
}

const initialState: AlertsState = { seenNoticeIds: null };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    markNoticesSeen(state, { payload: noticeIds }: PayloadAction<string[]>) {
      const uniqueIds = new Set([...noticeIds, ...(state.seenNoticeIds ?? [])]);
      state.seenNoticeIds = [...uniqueIds].slice(0, MAX_SEEN_NOTICE_COUNT);
    },
  },
  extraReducers: (builder) => builder.addCase(api.util.resetApiState, () => initialState),
  selectors: {
    selectSeenNoticeIds: (state) => state.seenNoticeIds,
  },
});

export const { markNoticesSeen } = alertsSlice.actions;
export const { selectSeenNoticeIds } = alertsSlice.selectors;
