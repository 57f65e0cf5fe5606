import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStockLevel, type Product, type StockLevel } from '@/api';
import type { Tone } from '@/config';
import { useFormatter } from '@/store';

import { Badge } from '../Badge';

const LEVEL_TONES: Record<StockLevel, Tone> = {
  inStock: 'success',
  low: 'warning',
  outOfStock: 'error',
};

export function StockBadge({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const level = getStockLevel(product);

  return (
    <Badge
      tone={LEVEL_TONES[level]}
      label={t(`stockLevel.${level}`, { packs: formatNumber(product.stockPacks) })}
    />
  );
}
