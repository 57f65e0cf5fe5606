import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import {
  Button,
  useSubmitHandler,
  FormError,
  LargeHeader,
  ScrollScreen,
  ShopFields,
  TextButton,
  useShopForm,
} from '@/components';
import { useServices } from '@/services';
import { selectVendor, signOut, useAppDispatch, useAppSelector } from '@/store';

const DEFAULT_LOW_STOCK_PACKS = 5;

export function ShopSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const vendor = useAppSelector(selectVendor);
  const [saveShop] = api.useSaveShopMutation();

  const form = useShopForm({
    name: '',
    phone: '',
    email: vendor?.email ?? '',
    addressText: '',
    pin: null,
    currency: locale.currency ?? '',
    timeZone: locale.timeZone,
    defaultLowStock: String(DEFAULT_LOW_STOCK_PACKS),
  });

  const submitForm = useSubmitHandler(form, async (saveShopRequest) => {
    const shop = await saveShop({ saveShopRequest }).unwrap();
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'getShop', arg: undefined, value: shop }]),
    );
  });

  return (
    <ScrollScreen
      gap="md"
      header={<LargeHeader title={t('shop.setupTitle')} caption={t('shop.setupCaption')} />}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('shop.open')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ShopFields form={form} />
      <TextButton
        label={t('auth.signOut')}
        color="secondaryText"
        onPress={() => dispatch(signOut())}
      />
    </ScrollScreen>
  );
}
