import { useEffect } from 'react';

import { api } from '@/api';

import { selectIsOffline } from './syncStatusSlice';
import type { AppThunk } from './createStore';
import { useAppDispatch } from './hooks';
import { selectOutboxEntries } from './outboxSelectors';

type PagedEndpointName = 'listOrderPages' | 'listPaymentPages' | 'listNoticePages';

function trimPages(endpointName: PagedEndpointName): AppThunk {
  return (dispatch, getState) => {
    // Offline, the pages could not be loaded again, and a queued change needs its order cached.
    if (selectIsOffline(getState()) || selectOutboxEntries(getState()).length > 0) {
      return;
    }
    for (const arg of api.util.selectCachedArgsForQuery(getState(), endpointName)) {
      dispatch(
        api.util.updateQueryData(endpointName, arg, ({ pages, pageParams }) => {
          pages.splice(1);
          pageParams.splice(1);
        }),
      );
    }
  };
}

/** For a list that stays subscribed off screen, where each live event would refetch every page. */
export function useTrimPagesOnUnmount(endpointName: PagedEndpointName): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(trimPages(endpointName)), [dispatch, endpointName]);
}
