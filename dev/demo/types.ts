import type { Client } from 'pg';

import type { CreateStockChangeRequest, Product, UpdateOrderStatusRequest } from '@/api/generated';

import type { ApiClient } from '../backend/apiClient';
import type { Customer } from '../storefront/contract';
import type { ProductKey } from './catalogue';

export type Quantities = Partial<Record<ProductKey, number>>;

export interface PlannedTransition extends Omit<UpdateOrderStatusRequest, 'occurredAt' | 'sentAt'> {
  occurredAt: Date;
}

export interface PlannedOrder {
  customer: Customer;
  quantities: Quantities;
  note?: string;
  createdAt: Date;
  transitions: PlannedTransition[];
}

/** A supplier delivery, and the orders up to the next one. */
export interface PlannedBatch {
  startsAt: Date;
  stockChanges: (CreateStockChangeRequest & { productKey: ProductKey })[];
  orders: PlannedOrder[];
}

export interface SeedContext {
  api: ApiClient;
  database: Client;
  shopId: string;
  products: Record<ProductKey, Product>;
}
