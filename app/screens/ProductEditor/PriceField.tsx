import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPricePerKilogram } from '@/api';
import { FormField } from '@/components';
import { useFormatter } from '@/store';

import { createPackSizeSchema, createPriceSchema, type ProductForm } from './productSchema';

export function PriceField({ form }: { form: ProductForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [priceText, packSizeText, unit] = useWatch({
    control: form.control,
    name: ['priceMinor', 'packSize', 'unit'],
  });

  const priceMinor = createPriceSchema(formatter).safeParse(priceText).data;
  const packSize = createPackSizeSchema(formatter).safeParse(packSizeText).data;
  const pricePerKilogram =
    priceMinor && packSize && getPricePerKilogram({ priceMinor, packSize, unit });

  return (
    <FormField
      form={form}
      name="priceMinor"
      nextName="stockPacks"
      label={t('editor.price')}
      hint={
        pricePerKilogram
          ? t('editor.pricePerKilogram', { price: formatter.formatMoney(pricePerKilogram) })
          : undefined
      }
      prefix={formatter.currencySymbol}
      inputMode="decimal"
    />
  );
}
