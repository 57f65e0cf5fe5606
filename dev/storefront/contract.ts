import type { Client, QueryResultRow } from 'pg';

import type { MessageSender, PaymentMethod } from '@/api/generated';

export interface Customer {
  name: string;
  phone: string;
  deliveryAddress: string;
}

export interface StorefrontOrder {
  shopId: string;
  customer: Customer;
  items: { productId: string; qty: number }[];
  note?: string;
  deliveryFeeMinor?: number;
  /** Set only when seeding history; a storefront leaves it to the database. */
  createdAt?: Date;
}

export interface InsertedOrder {
  id: string;
  orderNo: number;
  totalMinor: number;
}

export interface StorefrontPayment {
  shopId: string;
  orderId: string;
  amountMinor: number;
  method: PaymentMethod;
  reference?: string;
  /** Set only when seeding history; a storefront leaves it to the database. */
  receivedAt?: Date;
}

export interface StorefrontThread {
  shopId: string;
  customerName: string;
  orderId?: string;
}

export interface StorefrontMessage {
  threadId: string;
  text: string;
  /** Like `sentAt`, set only when seeding history. */
  from?: MessageSender;
  sentAt?: Date;
}

interface UnpaidOrder {
  id: string;
  orderNo: number;
  dueMinor: number;
}

async function insertRow<Row extends QueryResultRow>(
  database: Client,
  statement: string,
  values: unknown[],
): Promise<Row> {
  const { rows } = await database.query<Row>(statement, values);
  return rows[0] as Row;
}

export function insertOrder(database: Client, order: StorefrontOrder): Promise<InsertedOrder> {
  // pg returns bigint as a string; float8 holds every permitted amount exactly.
  return insertRow(
    database,
    `INSERT INTO orders (
       shop_id, customer_name, customer_phone, delivery_address,
       note, delivery_fee_minor, items, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, now()))
     RETURNING id, order_no::integer AS "orderNo", total_minor::float8 AS "totalMinor"`,
    [
      order.shopId,
      order.customer.name,
      order.customer.phone,
      order.customer.deliveryAddress,
      order.note,
      order.deliveryFeeMinor ?? 0,
      JSON.stringify(order.items),
      order.createdAt,
    ],
  );
}

export function insertPayment(
  database: Client,
  payment: StorefrontPayment,
): Promise<{ id: string }> {
  return insertRow(
    database,
    `INSERT INTO payments (shop_id, order_id, amount_minor, method, reference, received_at)
     VALUES ($1, $2, $3, $4, $5, coalesce($6, now()))
     RETURNING id`,
    [
      payment.shopId,
      payment.orderId,
      payment.amountMinor,
      payment.method,
      payment.reference,
      payment.receivedAt,
    ],
  );
}

export function insertThread(database: Client, thread: StorefrontThread): Promise<{ id: string }> {
  return insertRow(
    database,
    `INSERT INTO inquiry_threads (shop_id, customer_name, order_id)
     VALUES ($1, $2, $3)
     RETURNING id`,
    [thread.shopId, thread.customerName, thread.orderId],
  );
}

export function insertMessage(
  database: Client,
  message: StorefrontMessage,
): Promise<{ id: string }> {
  return insertRow(
    database,
    `INSERT INTO inquiry_messages (thread_id, text, sender, sent_at)
     VALUES ($1, $2, $3, coalesce($4, now()))
     RETURNING id`,
    [message.threadId, message.text, message.from ?? 'customer', message.sentAt],
  );
}

export async function findNewestUnpaidOrder(
  database: Client,
  shopId: string,
): Promise<UnpaidOrder | undefined> {
  const { rows } = await database.query<UnpaidOrder>(
    `SELECT id, order_no::integer AS "orderNo", (total_minor - paid_minor)::float8 AS "dueMinor"
     FROM orders
     WHERE shop_id = $1 AND status <> 'Cancelled' AND paid_minor < total_minor
     ORDER BY order_no DESC
     LIMIT 1`,
    [shopId],
  );
  return rows[0];
}

export async function listAvailableProductIds(database: Client, shopId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id
     FROM products
     WHERE shop_id = $1 AND visible AND NOT archived AND stock_packs > 0`,
    [shopId],
  );
  return rows.map((row) => row.id);
}
