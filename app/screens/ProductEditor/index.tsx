import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { BackHeader, NotFoundState, QueryFallback, ScrollScreen } from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useFormatter, useShop } from '@/store';

import { ProductEditor } from './ProductEditor';
import { convertToInput, createEmptyInput } from './productSchema';

export function ProductEditorScreen({ route }: StackScreenProps<'ProductEditor'>): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const formatter = useFormatter();
  const { productId } = route.params;
  const query = api.useListProductsQuery(undefined, { refetchOnMountOrArgChange: false });
  const product = query.data?.items.find(({ id }) => id === productId);

  if (!productId) {
    return <ProductEditor defaultValues={createEmptyInput(shop.defaultLowStock)} />;
  }
  if (product) {
    return <ProductEditor product={product} defaultValues={convertToInput(product, formatter)} />;
  }
  return (
    <ScrollScreen header={<BackHeader title={t('editor.editTitle')} />}>
      {query.isSuccess && !query.isFetching ? <NotFoundState /> : <QueryFallback query={query} />}
    </ScrollScreen>
  );
}
