import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api';
import { FormField, SectionHeader, Sheet } from '@/components';
import { useFormatter } from '@/store';

import { CustomerPicker } from './CustomerPicker';
import type { OrderForm } from './orderForm';

export function CustomerSection({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);

  function fillCustomer(customer: Customer): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('customerName', customer.name, options);
    form.setValue('customerPhone', customer.phone, options);
    form.setValue('deliveryAddress', customer.deliveryAddress, options);
    setIsPicking(false);
  }

  // Autofill stays off, because it would offer the vendor's own details.
  return (
    <>
      <SectionHeader
        title={t('newOrder.customer')}
        action={{ label: t('newOrder.pastCustomers'), onPress: () => setIsPicking(true) }}
      />
      <FormField
        form={form}
        name="customerName"
        nextName="customerPhone"
        label={t('newOrder.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        form={form}
        name="customerPhone"
        nextName="deliveryAddress"
        label={t('newOrder.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <FormField
        form={form}
        name="deliveryAddress"
        nextName="deliveryFeeMinor"
        label={t('newOrder.address')}
        autoCapitalize="words"
        autoComplete="off"
        multiline
      />
      <FormField
        form={form}
        name="deliveryFeeMinor"
        nextName="note"
        label={t('newOrder.deliveryFee')}
        prefix={currencySymbol}
        placeholder="0"
        inputMode="decimal"
      />
      <FormField form={form} name="note" label={t('newOrder.note')} multiline />
      <Sheet
        title={t('newOrder.pastCustomers')}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
      >
        <CustomerPicker onPick={fillCustomer} />
      </Sheet>
    </>
  );
}
