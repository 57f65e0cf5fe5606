import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustStockSheet, Banner, type TextButtonProps } from '@/components';
import {
  dismissRejection,
  type Rejection,
  retryOrderEntries,
  selectOrderSyncState,
  selectRejections,
  useAppDispatch,
  useAppSelector,
  useCatalogue,
  useFormatter,
} from '@/store';

/** Reports the order's changes that the server rejected or keeps failing on. */
export function SyncBanners({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatter();
  const syncState = useAppSelector((state) => selectOrderSyncState(state, orderId));
  const rejections = useAppSelector(selectRejections).filter(
    (rejection) => rejection.orderId === orderId,
  );

  const [stockRejection, setStockRejection] = useState<Rejection>();
  const [isRestocking, setIsRestocking] = useState(false);
  const shortProduct = useCatalogue().findProduct(stockRejection?.error.productId);

  function describeDue(dueMinor: number): string {
    return dueMinor > 0
      ? t('payment.overpayment', { amount: formatMoney(dueMinor) })
      : t('payment.alreadyPaid');
  }

  function describeCause({ change, error }: Rejection): string {
    if (change.kind === 'transition') {
      return error.message;
    }
    const reason = typeof error.dueMinor === 'number' ? describeDue(error.dueMinor) : error.message;
    return t('payment.rejected', { amount: formatMoney(change.request.amountMinor), reason });
  }

  function describeRejection(rejection: Rejection): string {
    const cause = describeCause(rejection);
    const statuses = rejection.droppedStatuses
      .map((status) => t(`orderStatus.${status}`))
      .join(', ');
    return statuses ? t('sync.rejectedWithDropped', { cause, statuses }) : cause;
  }

  function getRestockAction(rejection: Rejection): TextButtonProps | undefined {
    if (rejection.error.code !== 'insufficientStock') {
      return undefined;
    }
    return {
      label: t('order.restock'),
      onPress: () => {
        setStockRejection(rejection);
        setIsRestocking(true);
      },
    };
  }

  return (
    <>
      {syncState === 'suspended' && (
        <Banner
          message={t('sync.suspendedDetail')}
          action={{ label: t('common.retry'), onPress: () => dispatch(retryOrderEntries(orderId)) }}
        />
      )}
      {rejections.map((rejection) => (
        <Banner
          key={rejection.id}
          message={describeRejection(rejection)}
          action={getRestockAction(rejection)}
          onDismiss={() => dispatch(dismissRejection(rejection.id))}
        />
      ))}
      {stockRejection && shortProduct && (
        <AdjustStockSheet
          product={shortProduct}
          isVisible={isRestocking}
          onClose={() => setIsRestocking(false)}
          onSaved={() => dispatch(dismissRejection(stockRejection.id))}
        />
      )}
    </>
  );
}
