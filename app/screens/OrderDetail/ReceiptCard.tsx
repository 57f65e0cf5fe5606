import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api';
import { MenuCard, MenuRow } from '@/components';
import { useServices } from '@/services';
import { useFormatter, useShop, useToast } from '@/store';

import { buildReceipt } from './receipt';

export function ReceiptCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const shop = useShop();
  const formatter = useFormatter();
  const showToast = useToast();

  function shareReceipt(): void {
    sharing
      .shareText(buildReceipt(order, shop, formatter))
      .catch(() => showToast(t('errors.shareFailed')));
  }

  return (
    <MenuCard>
      <MenuRow
        icon="share-variant-outline"
        label={t('order.shareReceipt')}
        onPress={shareReceipt}
      />
    </MenuCard>
  );
}
