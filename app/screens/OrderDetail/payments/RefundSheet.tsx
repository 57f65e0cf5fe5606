import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage, type Payment } from '@/api';
import { ConfirmSheet, type SheetControlProps } from '@/components';
import { cacheOrder, useAppDispatch, useFormatter, useToast } from '@/store';

export function RefundSheet({
  payment,
  ...sheetProps
}: SheetControlProps & { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const amount = useFormatter().formatMoney(payment.amountMinor);
  const [refundPayment, { isLoading, error, reset }] = api.useRefundPaymentMutation();

  async function confirmRefund(): Promise<void> {
    const { data: order } = await refundPayment({ id: payment.id });
    if (order) {
      dispatch(cacheOrder(order));
      showToast(t('payment.refund.done', { amount }));
      sheetProps.onClose();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('payment.refund.title')}
      message={t('payment.refund.message', { amount })}
      confirmAction={{ label: t('payment.refund.submit'), isLoading, onPress: confirmRefund }}
      cancelLabel={t('payment.refund.cancel')}
      error={error && getErrorMessage(error)}
      onHidden={reset}
    />
  );
}
