import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getPageItems } from '@/api';
import { BackHeader, DataList, EmptyState, Screen } from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useCatalogue, useFormatter, useNow } from '@/store';

import { StockChangeRow } from './StockChangeRow';

export function StockHistoryScreen({ route }: StackScreenProps<'StockHistory'>): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const now = useNow();
  const { productId } = route.params;
  const product = useCatalogue().findProduct(productId);
  const query = api.useListStockChangePagesInfiniteQuery(productId);

  return (
    <Screen header={<BackHeader title={t('stock.history')} caption={product?.name} />}>
      <DataList
        items={getPageItems(query.currentData)}
        query={query}
        getSectionTitle={(change) => formatDay(change.createdAt, now)}
        renderItem={(change) => <StockChangeRow change={change} />}
        emptyState={
          <EmptyState
            illustration="history"
            title={t('stock.noHistory')}
            message={t('stock.noHistoryHint')}
          />
        }
      />
    </Screen>
  );
}
