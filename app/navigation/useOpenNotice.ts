import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { api, type NoticeLink } from '@/api';
import { useAppDispatch } from '@/store';

/** Returns a function that marks a notice read and opens its order, product or thread. */
export function useOpenNotice(): (notice: NoticeLink) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return useCallback(
    ({ id, type, refId }) => {
      void dispatch(api.endpoints.markNoticeRead.initiate({ id }, { track: false }));
      switch (type) {
        case 'newOrder':
        case 'payment':
          return navigation.navigate('OrderDetail', { orderId: refId });
        case 'lowStock':
          return navigation.navigate('ProductEditor', { productId: refId });
        case 'inquiry':
          return navigation.navigate('Thread', { threadId: refId });
      }
    },
    [dispatch, navigation],
  );
}
