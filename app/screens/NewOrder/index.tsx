import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, type Order } from '@/api';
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

import { AlreadyPlacedSheet } from './AlreadyPlacedSheet';
import { CartSection } from './CartSection';
import { CustomerSection } from './CustomerSection';
import { createOrderSchema, EMPTY_ORDER, matchesRequest } from './orderForm';
import { useCart } from './useCart';

export function NewOrderScreen({ navigation }: StackScreenProps<'NewOrder'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const showToast = useToast();
  const [createOrder] = api.useCreateOrderMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const [earlierOrder, setEarlierOrder] = useState<Order>();

  const schema = useMemo(() => createOrderSchema(formatter), [formatter]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY_ORDER });
  const { isDirty, isSubmitting } = form.formState;
  const cart = useCart(form);
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty);

  function openOrder(order: Order): void {
    allowRemoval();
    navigation.replace('OrderDetail', { orderId: order.id });
  }

  const submitForm = useSubmitHandler(form, async (values) => {
    const order = await createOrder({ createOrderRequest: { ...values, idempotencyKey } }).unwrap();
    dispatch(cacheOrder(order));
    // After a lost response, the repeat returns the first attempt's order, without later edits.
    if (!matchesRequest(order, values)) {
      setEarlierOrder(order);
      return;
    }
    showToast(t('newOrder.placed', { orderNo: order.orderNo }));
    openOrder(order);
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
      {earlierOrder && (
        <AlreadyPlacedSheet
          orderNo={earlierOrder.orderNo}
          onHidden={() => openOrder(earlierOrder)}
        />
      )}
    </>
  );
}
