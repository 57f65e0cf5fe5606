import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/api';
import { AdjustStockSheet, MenuCard, MenuRow } from '@/components';

export function ProductMenu({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <>
      <MenuCard>
        <MenuRow
          icon="plus-minus-variant"
          label={t('stock.adjust')}
          onPress={() => setIsAdjusting(true)}
        />
        <MenuRow
          icon="history"
          label={t('stock.history')}
          onPress={() => navigation.navigate('StockHistory', { productId: product.id })}
        />
        <MenuRow
          icon="content-duplicate"
          label={t('editor.addPackSize')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('ProductEditor', { templateProductId: product.id }),
            )
          }
        />
      </MenuCard>
      <AdjustStockSheet
        product={product}
        isVisible={isAdjusting}
        onClose={() => setIsAdjusting(false)}
      />
    </>
  );
}
