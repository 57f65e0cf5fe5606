import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { api, getPageItems } from '@/api';

import { useAppDispatch, useAppSelector } from './hooks';
import { useIsAppActive } from './useIsAppActive';

const selectNoticePages = api.endpoints.listNoticePages.select();

/** Marks the loaded notices about a record read, one after another, while it is on screen. */
export function useMarkNoticesRead(recordId: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const noticeId = useAppSelector(
    (state) =>
      getPageItems(selectNoticePages(state).data)?.find(
        ({ refId, read }) => refId === recordId && !read,
      )?.id,
  );

  useEffect(() => {
    if (noticeId && isFocused && isAppActive) {
      void dispatch(api.endpoints.markNoticeRead.initiate({ id: noticeId }, { track: false }));
    }
  }, [dispatch, isAppActive, isFocused, noticeId]);
}
