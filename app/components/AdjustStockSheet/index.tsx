import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/api';
import { useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

import { Sheet, type SheetControlProps } from '../Sheet';
import { AdjustStockForm } from './AdjustStockForm';

interface AdjustStockSheetProps extends SheetControlProps {
  product: Product;
  onSaved?: () => void;
}

export function AdjustStockSheet({
  product,
  onSaved,
  ...sheetProps
}: AdjustStockSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatter();

  function handleSaved(): void {
    onSaved?.();
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      hasForm
      title={t('stock.adjust')}
      caption={joinCaption(product.name, formatPackSize(product))}
    >
      <AdjustStockForm product={product} onSaved={handleSaved} />
    </Sheet>
  );
}
