import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentPage } from '@/api';
import { Banner, Caption, Card, Figure, Icon, Row } from '@/components';
import { useFormatter } from '@/store';

interface PaymentTotalsProps {
  /** The totals of the selected dates and method. */
  totals: Pick<PaymentPage, 'receivedMinor' | 'refundedMinor'> | undefined;
  /** The shop's present balances, which no filter affects. */
  balances: Pick<PaymentPage, 'outstandingMinor' | 'refundDueMinor'> | undefined;
}

export function PaymentTotals({ totals, balances }: PaymentTotalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();

  return (
    <>
      <Row gap="sm" align="stretch">
        <Card style={styles.card}>
          <Caption>{t('paymentHistory.received')}</Caption>
          <Figure
            color="success"
            value={totals ? formatMoney(totals.receivedMinor) : t('common.noValue')}
          />
          {totals && totals.refundedMinor > 0 && (
            <Caption>
              {t('paymentHistory.refunded', { amount: formatMoney(totals.refundedMinor) })}
            </Caption>
          )}
        </Card>
        <Card
          style={styles.card}
          onPress={() => navigation.navigate('OrdersByBalance', { balance: 'due' })}
        >
          <Row gap="xs" style={styles.linkLabel}>
            <Caption>{t('paymentHistory.outstanding')}</Caption>
            <Icon name="chevron-right" size={18} color="secondaryText" />
          </Row>
          <Figure
            color="warning"
            value={balances ? formatMoney(balances.outstandingMinor) : t('common.noValue')}
          />
        </Card>
      </Row>
      {balances && balances.refundDueMinor > 0 && (
        <Banner
          tone="warning"
          icon="cash-refund"
          message={t('payment.toRefund', { amount: formatMoney(balances.refundDueMinor) })}
          action={{
            label: t('paymentHistory.viewRefunds'),
            onPress: () => navigation.navigate('OrdersByBalance', { balance: 'refundDue' }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0 },
  linkLabel: { justifyContent: 'space-between' },
});
