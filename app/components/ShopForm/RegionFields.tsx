import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { joinCaption } from '@/utils/text';

import { Field } from '../Field';
import { Column, Row } from '../Layout';
import { SelectField } from '../SelectField';
import type { ShopForm } from './useShopForm';

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

interface RegionFieldsProps {
  form: ShopForm;
  isCurrencyLocked: boolean;
}

export function RegionFields({ form, isCurrencyLocked }: RegionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const query = api.useGetShopOptionsQuery();
  const { currencies, timeZones } = query.data ?? {};
  const currency = useController({ control: form.control, name: 'currency' });
  const timeZone = useController({ control: form.control, name: 'timeZone' });

  const currencyOptions = useMemo(
    () =>
      currencies?.map(({ code, name, symbol }) => ({
        id: code,
        title: name,
        caption: joinCaption(code, symbol),
      })),
    [currencies],
  );
  const timeZoneOptions = useMemo(
    () => timeZones?.map((id) => ({ id, title: getCityName(id), caption: id })),
    [timeZones],
  );

  const currencyCode = currency.field.value;
  const currencySymbol = currencies?.find(({ code }) => code === currencyCode)?.symbol;

  return (
    <Field hint={isCurrencyLocked ? t('shop.currencyLocked') : undefined}>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <SelectField
            label={t('shop.currency')}
            selectedId={currencyCode}
            selectedLabel={currencySymbol ? `${currencyCode} (${currencySymbol})` : currencyCode}
            options={currencyOptions}
            optionsQuery={query}
            onChange={currency.field.onChange}
            error={currency.fieldState.error?.message}
            isLocked={isCurrencyLocked}
          />
        </Column>
        <Column fill>
          <SelectField
            label={t('shop.timeZone')}
            selectedId={timeZone.field.value}
            selectedLabel={getCityName(timeZone.field.value)}
            options={timeZoneOptions}
            optionsQuery={query}
            onChange={timeZone.field.onChange}
            error={timeZone.fieldState.error?.message}
          />
        </Column>
      </Row>
    </Field>
  );
}
