import type { Client } from 'pg';

import type {
  CreateStockChangeRequest,
  PaymentMethod,
  Product,
  UpdateOrderStatusRequest,
} from '@/api/generated';

import type { ApiClient } from '../backend/apiClient';
import type { Customer, InsertedOrder } from '../storefront/contract';
import type { ProductKey } from './catalogue';

export type Quantities = Partial<Record<ProductKey, number>>;

export interface PlannedTransition extends Omit<UpdateOrderStatusRequest, 'occurredAt' | 'sentAt'> {
  occurredAt: Date;
}

export interface PlannedPayment {
  method: PaymentMethod;
  /** Defaults to the order's total. */
  amountMinor?: number;
  reference?: string;
}

export interface PlannedOrder {
  customer: Customer;
  quantities: Quantities;
  note?: string;
  createdAt: Date;
  transitions: PlannedTransition[];
  /** Paid on the storefront when the order is placed. */
  prepayment?: PlannedPayment;
  /** Recorded by the vendor at the order's last transition. */
  manualPayments?: (PlannedPayment & { voidReason?: string })[];
  isRefunded?: boolean;
}

export type PlacedOrder = PlannedOrder & InsertedOrder;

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
