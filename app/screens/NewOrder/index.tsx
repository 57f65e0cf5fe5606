import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import {
  BackHeader,
  Button,
  Caption,
  Column,
  Figure,
  FormError,
  Row,
  ScrollScreen,
  useDiscardGuard,
  useSubmitHandler,
} from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { cacheOrder, useAppDispatch, useFormatter, useToast } from '@/store';

import { CartSection } from './CartSection';
import { CustomerSection } from './CustomerSection';
import { createOrderSchema, EMPTY_ORDER } from './orderForm';
import { useCart } from './useCart';

export function NewOrderScreen({ navigation }: StackScreenProps<'NewOrder'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const showToast = useToast();
  const [createOrder] = api.useCreateOrderMutation();
  const [idempotencyKey] = useState(() => nanoid());

  const schema = useMemo(() => createOrderSchema(formatter), [formatter]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY_ORDER });
  const { isDirty, isSubmitting } = form.formState;
  const cart = useCart(form);
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty);

  const submitForm = useSubmitHandler(form, async (values) => {
    const order = await createOrder({ createOrderRequest: { ...values, idempotencyKey } }).unwrap();
    dispatch(cacheOrder(order));
    showToast(t('newOrder.placed', { orderNo: order.orderNo }));
    allowRemoval();
    navigation.replace('OrderDetail', { orderId: order.id });
  });

  return (
    <>
      <ScrollScreen
        gap="md"
        header={<BackHeader title={t('newOrder.title')} caption={t('newOrder.caption')} />}
        footer={
          <>
            <FormError form={form} />
            <Row>
              <Column accessible fill>
                <Caption>{t('order.total')}</Caption>
                <Figure value={formatter.formatMoney(cart.totalMinor)} />
              </Column>
              <Column fill>
                <Button
                  label={t('newOrder.submit')}
                  isLoading={isSubmitting}
                  onPress={submitForm}
                />
              </Column>
            </Row>
          </>
        }
      >
        <CartSection form={form} cart={cart} />
        <CustomerSection form={form} />
      </ScrollScreen>
      {discardSheet}
    </>
  );
}
