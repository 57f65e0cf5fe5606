import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { CreateOrderRequest, Order, Product } from '@/api';
import { limits } from '@/config';
import type { Formatter } from '@/store';
import {
  createMoneySchema,
  createOptionalTextSchema,
  createPackCountSchema,
  createPhoneSchema,
  createRequiredTextSchema,
} from '@/utils/fieldSchemas';

export interface CartItem {
  /** As it was when picked, so that a product deleted meanwhile can still be shown and removed. */
  product: Product;
  qty: string;
}

export interface OrderFormInput {
  items: CartItem[];
  customerName: string;
  customerPhone: string;
  deliveryAddress: string;
  deliveryFeeMinor: string;
  note: string;
}

export type OrderForm = UseFormReturn<OrderFormInput, unknown, CreateOrderRequest>;

export const EMPTY_ORDER: OrderFormInput = {
  items: [],
  customerName: '',
  customerPhone: '',
  deliveryAddress: '',
  deliveryFeeMinor: '',
  note: '',
};

export function createOrderSchema(
  formatter: Formatter,
): z.ZodType<CreateOrderRequest, OrderFormInput> {
  const itemSchema = z
    .object({
      product: z.custom<Product>(),
      qty: createPackCountSchema(formatter).refine((qty) => qty > 0, t('stock.packsPositive')),
    })
    .transform(({ product, qty }) => ({ productId: product.id, qty }));

  return z.object({
    items: z
      .array(itemSchema)
      .min(1, t('newOrder.itemsRequired'))
      .max(limits.orderLineCount, t('newOrder.tooManyItems', { count: limits.orderLineCount })),
    customerName: createRequiredTextSchema(t('newOrder.nameRequired'), {
      max: limits.customerNameLength,
    }),
    customerPhone: createPhoneSchema(),
    deliveryAddress: createRequiredTextSchema(t('newOrder.addressRequired'), {
      max: limits.addressLength,
    }),
    deliveryFeeMinor: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(createMoneySchema(formatter)),
    note: createOptionalTextSchema(limits.orderNoteLength),
  });
}

function serializeOrder(order: CreateOrderRequest | Order): string {
  return JSON.stringify([
    order.items.map(({ productId, qty }) => `${productId}:${qty}`).sort(),
    order.customerName,
    order.customerPhone,
    order.deliveryAddress,
    order.deliveryFeeMinor,
    order.note ?? '',
  ]);
}

export function matchesRequest(order: Order, request: CreateOrderRequest): boolean {
  return serializeOrder(order) === serializeOrder(request);
}
