import { useEffect, useRef } from 'react';

import { api } from '@/api';
import { showToast, useAppDispatch } from '@/store';
import { joinCaption } from '@/utils/text';

/** Shows a toast for each new order that arrives while the app is open. */
export function useNoticeAlerts(): void {
  const dispatch = useAppDispatch();
  const notices = api.useListNoticePagesInfiniteQuery().data?.pages[0]?.items;
  const knownIdsRef = useRef<Set<string>>(null);

  useEffect(() => {
    if (!notices) {
      return;
    }
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(notices.map((notice) => notice.id));
    const notice = notices.find(
      ({ id, type }) => type === 'newOrder' && knownIds?.has(id) === false,
    );
    if (notice) {
      const message = joinCaption(notice.text, notice.detail);
      dispatch(showToast({ message, link: { type: 'order', id: notice.refId } }));
    }
  }, [dispatch, notices]);
}
