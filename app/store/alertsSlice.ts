import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, getPageItems } from '@/api';

const MAX_SEEN_NOTICE_COUNT = 200;

interface AlertsState {
  /** Most recently seen first. */
  seenNoticeIds: string[];
  hasLoadedNotices: boolean;
}

const initialState: AlertsState = { seenNoticeIds: [], hasLoadedNotices: false };

function addSeenIds(state: AlertsState, noticeIds: string[]): void {
  const uniqueIds = new Set([...noticeIds, ...state.seenNoticeIds]);
  state.seenNoticeIds = [...uniqueIds].slice(0, MAX_SEEN_NOTICE_COUNT);
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    markNoticesSeen: (state, action: PayloadAction<string[]>) => addSeenIds(state, action.payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(api.util.resetApiState, () => initialState)
      // The notices in a session's first list predate it, so they never alert.
      .addMatcher(api.endpoints.listNoticePages.matchFulfilled, (state, action) => {
        if (!state.hasLoadedNotices) {
          state.hasLoadedNotices = true;
          addSeenIds(state, getPageItems(action.payload)?.map((notice) => notice.id) ?? []);
        }
      }),
  selectors: {
    selectSeenNoticeIds: (state) => state.seenNoticeIds,
  },
});

export const { markNoticesSeen } = alertsSlice.actions;
export const { selectSeenNoticeIds } = alertsSlice.selectors;
