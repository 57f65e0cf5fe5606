import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RecordLink } from '@/store';

export function useOpenRecord(): (link: RecordLink) => void {
  const navigation = useNavigation();

  return useCallback(
    ({ type, id }) => {
      switch (type) {
        case 'order':
          return navigation.navigate('OrderDetail', { orderId: id });
        case 'product':
          return navigation.navigate('ProductEditor', { productId: id });
      }
    },
    [navigation],
  );
}
