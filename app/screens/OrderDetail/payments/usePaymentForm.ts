import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getDueMinor, type Order, PAYMENT_METHODS, type PaymentMethod } from '@/api';
import { limits } from '@/config';
import { type PaymentRequest, useFormatter } from '@/store';
import { createMoneySchema, createOptionalTextSchema } from '@/utils/fieldSchemas';

interface PaymentFormInput {
  amountMinor: string;
  method: PaymentMethod;
  reference: string;
}

export type PaymentForm = UseFormReturn<PaymentFormInput, unknown, PaymentRequest>;

/** A form for one payment: however often it is submitted, the idempotency key is the same. */
export function usePaymentForm(order: Order): PaymentForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [idempotencyKey] = useState(() => nanoid());
  const dueMinor = getDueMinor(order);
  const overpaymentMessage = t('payment.overpayment', { amount: formatter.formatMoney(dueMinor) });

  const schema: z.ZodType<PaymentRequest, PaymentFormInput> = z
    .object({
      amountMinor: createMoneySchema(formatter).pipe(
        z.number().positive(t('payment.amountPositive')).max(dueMinor, overpaymentMessage),
      ),
      method: z.enum(PAYMENT_METHODS),
      reference: createOptionalTextSchema(limits.referenceLength),
    })
    .transform((values) => ({ ...values, idempotencyKey }));
  const defaultValues: PaymentFormInput = {
    amountMinor: formatter.formatMoneyInput(dueMinor),
    method: 'cashOnDelivery',
    reference: '',
  };

  return useForm({ resolver: zodResolver(schema), defaultValues });
}
