import type { Client } from 'pg';

import type { Product, UpdateOrderStatusRequest } from '@/api/generated';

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

export interface SeedContext {
  api: ApiClient;
  database: Client;
  shopId: string;
  products: Record<ProductKey, Product>;
}
