import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { TopProduct } from '@/api';
import { Caption, MenuCard, ProductImage, SectionHeader } from '@/components';
import { useFormatter } from '@/store';

import { RankedRow } from './RankedRow';

const CAPTION_DIGIT_WIDTH = 7.5;

export function TopProducts({ products }: { products: TopProduct[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatPackCount } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [bestSeller] = products;
  const revenueLengths = products.map((product) => formatMoney(product.revenueMinor).length);
  const revenueWidth = Math.max(...revenueLengths) * CAPTION_DIGIT_WIDTH * fontScale;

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
            barAccessory={
              <Caption align="right" style={{ minWidth: revenueWidth }}>
                {formatMoney(product.revenueMinor)}
              </Caption>
            }
            ratio={product.qty / bestSeller.qty}
          />
        ))}
      </MenuCard>
    </>
  );
}
