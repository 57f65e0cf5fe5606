import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopProduct } from '@/api';
import { MenuCard, ProductImage, SectionHeader } from '@/components';
import { useFormatter } from '@/store';

import { RankedRow } from './RankedRow';

export function TopProducts({ products }: { products: TopProduct[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatPackCount } = useFormatter();
  const [bestSeller] = products;

  if (!bestSeller) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('reports.topProducts')} />
      <MenuCard>
        {products.map((product) => (
          <RankedRow
            key={product.productId}
            leading={<ProductImage url={product.thumbnailUrl} size={40} />}
            title={product.name}
            value={formatPackCount(product.qty)}
            secondaryValue={formatMoney(product.revenueMinor)}
            ratio={product.qty / bestSeller.qty}
          />
        ))}
      </MenuCard>
    </>
  );
}
