import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, NotFoundState, QueryFallback, ScrollScreen } from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useCatalogue } from '@/store';

import { ProductEditor } from './ProductEditor';

export function ProductEditorScreen({ route }: StackScreenProps<'ProductEditor'>): ReactElement {
  const { t } = useTranslation();
  const { productId, templateProductId } = route.params;
  const { products, findProduct, query } = useCatalogue();
  const product = findProduct(productId);
  const [templateProduct] = useState(() => findProduct(templateProductId));

  if (productId && !product) {
    return (
      <ScrollScreen header={<BackHeader title={t('editor.editTitle')} />}>
        {products && !query.isFetching ? <NotFoundState /> : <QueryFallback query={query} />}
      </ScrollScreen>
    );
  }
  return <ProductEditor product={product} templateProduct={templateProduct} />;
}
