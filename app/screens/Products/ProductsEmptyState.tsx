import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductFilter } from '@/api';
import { EmptyState, FirstProductPrompt } from '@/components';

interface ProductsEmptyStateProps {
  filter: ProductFilter;
  isSearching: boolean;
}

export function ProductsEmptyState({ filter, isSearching }: ProductsEmptyStateProps): ReactElement {
  const { t } = useTranslation();

  if (isSearching) {
    return (
      <EmptyState
        illustration="magnify"
        title={t('products.noResults')}
        message={t('products.noResultsHint')}
      />
    );
  }
  if (filter === 'all') {
    return <FirstProductPrompt />;
  }
  return (
    <EmptyState
      illustration={filter === 'hidden' ? 'eye-outline' : 'check-circle-outline'}
      tone="success"
      title={t(`products.empty.${filter}.title`)}
      message={t(`products.empty.${filter}.message`)}
    />
  );
}
