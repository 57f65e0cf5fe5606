import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { SaveShopRequest } from '@/api';
import { limits } from '@/config';
import { type Coordinates, useServices } from '@/services';
import { isSupportedTimeZone } from '@/utils/dates';
import {
  createEmailSchema,
  createPackCountSchema,
  createPhoneSchema,
  createRequiredTextSchema,
} from '@/utils/fieldSchemas';
import { createNumberFormatter } from '@/utils/numbers';

export interface ShopFormInput {
  name: string;
  phone: string;
  email: string;
  addressText: string;
  pin: Coordinates | null;
  currency: string;
  timeZone: string;
  defaultLowStock: string;
}

export type ShopForm = UseFormReturn<ShopFormInput, unknown, SaveShopRequest>;

function createShopSchema(languageTag: string): z.ZodType<SaveShopRequest, ShopFormInput> {
  return z
    .object({
      name: createRequiredTextSchema(t('shop.nameRequired'), limits.shopNameLength),
      phone: createPhoneSchema(),
      email: createEmailSchema(),
      addressText: createRequiredTextSchema(t('shop.addressRequired'), {
        max: limits.addressLength,
      }),
      pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
      currency: z.string().min(1, t('shop.currencyRequired')),
      timeZone: z.string().refine(isSupportedTimeZone, t('shop.timeZoneUnsupported')),
      defaultLowStock: createPackCountSchema(createNumberFormatter(languageTag)),
    })
    .transform(({ pin, ...values }) => ({ ...values, ...pin }));
}

/** Fields that the vendor has not edited follow `values`, so a save cannot undo another phone's. */
export function useShopForm(values: ShopFormInput): ShopForm {
  const { languageTag } = useServices().locale;
  const schema = useMemo(() => createShopSchema(languageTag), [languageTag]);
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: values,
    values,
    resetOptions: { keepDirtyValues: true },
  });
}
