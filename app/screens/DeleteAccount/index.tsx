import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api';
import {
  BackHeader,
  Banner,
  Button,
  Caption,
  Card,
  FormError,
  FormField,
  Icon,
  ListItem,
  ScrollScreen,
  SectionHeader,
  useSubmitHandler,
} from '@/components';
import { eraseAccountData, selectVendor, useAppDispatch, useAppSelector, useShop } from '@/store';

const LOSSES = [
  { key: 'products', icon: 'peanut-outline' },
  { key: 'orders', icon: 'receipt-text-outline' },
  { key: 'inquiries', icon: 'message-text-outline' },
  { key: 'shop', icon: 'storefront-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const vendor = useAppSelector(selectVendor);
  const shop = useShop();
  const [deleteAccount] = api.useDeleteAccountMutation();

  const schema = z.object({ password: z.string().min(1, t('auth.passwordRequired')) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });

  const submitForm = useSubmitHandler(form, async (deleteAccountRequest) => {
    await deleteAccount({ deleteAccountRequest }).unwrap();
    if (vendor) {
      dispatch(eraseAccountData(vendor.id));
    }
  });

  return (
    <ScrollScreen
      gap="md"
      header={<BackHeader title={t('deleteAccount.title')} />}
      footer={
        <>
          <FormError form={form} />
          <Button
            variant="destructive"
            label={t('deleteAccount.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Banner icon="alert-outline" message={t('deleteAccount.warning', { shopName: shop.name })} />
      <SectionHeader title={t('deleteAccount.lossesTitle')} />
      <Card>
        {LOSSES.map(({ key, icon }) => (
          <ListItem
            key={key}
            leading={<Icon name={icon} color="secondaryText" />}
            title={t(`deleteAccount.losses.${key}`)}
          />
        ))}
      </Card>
      <Caption>{t('deleteAccount.exportHint')}</Caption>
      <FormField
        form={form}
        name="password"
        label={t('deleteAccount.password')}
        isPassword
        autoComplete="current-password"
      />
    </ScrollScreen>
  );
}
