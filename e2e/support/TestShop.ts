import type { Client } from 'pg';

import type { CreateProductRequest, Credentials, OrderStatus, Product } from '@/api/generated';

import type { ApiClient } from '../../dev/backend/apiClient';
import { CUSTOMERS } from '../../dev/demo/customers';
import {
  type InsertedOrder,
  insertMessage,
  insertOrder,
  insertPayment,
  insertThread,
} from '../../dev/storefront/contract';

/** Arranges one test's shop without the UI. */
export class TestShop {
  constructor(
    readonly id: string,
    readonly credentials: Credentials,
    private readonly api: ApiClient,
    private readonly database: Client,
  ) {}

  /** By default, the acceptance checks' Roasted Almonds: ₹1,200.00, stock 10, threshold 3. */
  createProduct(overrides: Partial<CreateProductRequest> = {}): Promise<Product> {
    return this.api.createProduct({
      name: 'Roasted Almonds',
      category: 'nuts',
      packSize: 500,
      unit: 'g',
      priceMinor: 1200_00,
      stockPacks: 10,
      lowStockThreshold: 3,
      ...overrides,
    });
  }

  /** Inserts Meera Nair's order as the storefront would, then applies `transitions` in order. */
  async placeOrder(
    product: Product,
    qty: number,
    transitions: OrderStatus[] = [],
    occurredAt?: Date,
  ): Promise<InsertedOrder> {
    const order = await insertOrder(this.database, {
      shopId: this.id,
      customer: CUSTOMERS.meera,
      items: [{ productId: product.id, qty }],
      createdAt: occurredAt,
    });
    for (const status of transitions) {
      await this.api.updateOrderStatus(order.id, { status, occurredAt: occurredAt?.toISOString() });
    }
    return order;
  }

  placeDeliveredOrder(product: Product, qty: number, deliveredAt?: Date): Promise<InsertedOrder> {
    return this.placeOrder(product, qty, ['Confirmed', 'Dispatched', 'Delivered'], deliveredAt);
  }

  /** Inserts a card payment as the storefront would. */
  async payOrder(order: InsertedOrder, amountMinor: number = order.totalMinor): Promise<void> {
    await insertPayment(this.database, {
      shopId: this.id,
      orderId: order.id,
      amountMinor,
      method: 'card',
    });
  }

  /** Inserts Meera Nair's thread with one message as the storefront would, and returns its id. */
  async askQuestion(text: string): Promise<string> {
    const { id } = await insertThread(this.database, {
      shopId: this.id,
      customerName: CUSTOMERS.meera.name,
    });
    await insertMessage(this.database, { threadId: id, text });
    return id;
  }

  async revokeSessions(): Promise<void> {
    await this.database.query(
      `DELETE FROM sessions
       USING shops
       WHERE shops.id = $1 AND sessions.vendor_id = shops.vendor_id`,
      [this.id],
    );
  }
}
