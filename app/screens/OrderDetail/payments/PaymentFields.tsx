import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAYMENT_METHODS } from '@/api';
import { FormField, Icon, PAYMENT_METHOD_TILES, Text, Touchable } from '@/components';
import { radii, sizes, spacing, useAppTheme } from '@/config';
import { useFormatter } from '@/store';

import type { PaymentForm } from './usePaymentForm';

export function PaymentFields({ form }: { form: PaymentForm }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { currencySymbol } = useFormatter();
  const { field } = useController({ control: form.control, name: 'method' });

  return (
    <>
      <FormField
        form={form}
        name="amountMinor"
        label={t('payment.amount')}
        prefix={currencySymbol}
        inputMode="decimal"
        isLarge
        selectTextOnFocus
      />
      <View role="radiogroup" style={styles.methods}>
        {PAYMENT_METHODS.map((method) => {
          const isSelected = method === field.value;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={method}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(method)}
              style={[
                styles.method,
                { backgroundColor: isSelected ? colors.primary : colors.card },
              ]}
            >
              <Icon name={PAYMENT_METHOD_TILES[method].icon} color={color} />
              <Text variant="bodyMedium" color={color} style={styles.methodLabel}>
                {t(`paymentMethod.${method}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FormField form={form} name="reference" label={t('payment.reference')} autoCorrect={false} />
    </>
  );
}

const styles = StyleSheet.create({
  methods: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  method: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  methodLabel: { flex: 1, fontSize: 14, lineHeight: 18 },
});
