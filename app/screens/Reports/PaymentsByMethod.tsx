import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api';
import {
  Caption,
  IconTile,
  ListItem,
  MenuCard,
  PAYMENT_METHOD_TILES,
  SectionHeader,
  Text,
} from '@/components';
import { useFormatter } from '@/store';

import { RankedRow } from './RankedRow';

export function PaymentsByMethod({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { paymentsByMethod, refundedMinor } = report;
  const receivedMinor = paymentsByMethod.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

  if (receivedMinor === 0 && refundedMinor === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('reports.paymentsByMethod')} />
      <MenuCard>
        {paymentsByMethod.map(({ method, amountMinor }) => (
          <RankedRow
            key={method}
            leading={<IconTile {...PAYMENT_METHOD_TILES[method]} />}
            title={t(`paymentMethod.${method}`)}
            value={formatMoney(amountMinor)}
            ratio={amountMinor / receivedMinor}
          />
        ))}
        {refundedMinor > 0 && (
          <ListItem
            leading={<IconTile icon="cash-refund" tone="error" />}
            title={t('reports.refunds')}
            titleAccessory={
              <Text variant="label" color="error">
                {formatMoney(-refundedMinor)}
              </Text>
            }
          />
        )}
      </MenuCard>
      <Caption>{t('reports.paymentsHint')}</Caption>
    </>
  );
}
