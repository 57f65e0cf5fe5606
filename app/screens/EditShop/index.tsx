import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import {
  BackHeader,
  Button,
  FormError,
  ScrollScreen,
  ShopFields,
  useDiscardGuard,
  useShopForm,
  useSubmitHandler,
} from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useShop, useToast } from '@/store';

export function EditShopScreen({ navigation }: StackScreenProps<'EditShop'>): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const showToast = useToast();
  const [saveShop] = api.useSaveShopMutation();

  const form = useShopForm({
    name: shop.name,
    phone: shop.phone,
    email: shop.email,
    addressText: shop.addressText,
    pin: shop.lat === null || shop.lng === null ? null : { lat: shop.lat, lng: shop.lng },
    currency: shop.currency,
    timeZone: shop.timeZone,
    defaultLowStock: String(shop.defaultLowStock),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty);

  const submitForm = useSubmitHandler(form, async (saveShopRequest) => {
    await saveShop({ saveShopRequest }).unwrap();
    showToast(t('shop.saved'));
    allowRemoval();
    navigation.goBack();
  });

  return (
    <>
      <ScrollScreen
        gap="md"
        header={<BackHeader title={t('shop.editTitle')} />}
        footer={
          <>
            <FormError form={form} />
            <Button label={t('shop.save')} isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <ShopFields form={form} isCurrencyLocked={shop.currencyLocked} />
      </ScrollScreen>
      {discardSheet}
    </>
  );
}
