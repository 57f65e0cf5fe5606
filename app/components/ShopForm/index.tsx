import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { emailInputProps, FormField } from '../Form';
import { LocationField } from './LocationField';
import { RegionFields } from './RegionFields';
import type { ShopForm } from './useShopForm';

export * from './useShopForm';

interface ShopFieldsProps {
  form: ShopForm;
  isCurrencyLocked?: boolean;
}

export function ShopFields({ form, isCurrencyLocked = false }: ShopFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        form={form}
        name="name"
        nextName="phone"
        label={t('shop.name')}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <FormField
        form={form}
        name="phone"
        nextName="email"
        label={t('shop.phone')}
        placeholder={t('shop.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField
        form={form}
        name="email"
        nextName="addressText"
        label={t('shop.email')}
        {...emailInputProps}
      />
      <FormField
        form={form}
        name="addressText"
        label={t('shop.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <Controller
        control={form.control}
        name="pin"
        render={({ field }) => <LocationField pin={field.value} onChange={field.onChange} />}
      />
      <RegionFields form={form} isCurrencyLocked={isCurrencyLocked} />
      <FormField
        form={form}
        name="defaultLowStock"
        label={t('shop.defaultLowStock')}
        suffix={t('shop.packs')}
        inputMode="numeric"
      />
    </>
  );
}
