import { simpleFaker as random } from '@faker-js/faker';
import type { Client } from 'pg';

import { CUSTOMERS } from '../demo/customers';
import { DELIVERY_FEE_MINOR } from '../demo/shop';
import {
  findNewestUnpaidOrder,
  insertMessage,
  insertOrder,
  insertPayment,
  insertThread,
  listAvailableProductIds,
} from './contract';

const QUESTIONS = [
  'Do you deliver on Sundays?',
  'Can you pack a gift box for about ₹2,000?',
  'Are the pistachios available unsalted?',
  'When will pumpkin seeds be back in stock?',
];

/** Acts as a random customer of the shop, and returns a line that describes the result. */
type Simulation = (database: Client, shopId: string) => Promise<string>;

async function simulateOrder(database: Client, shopId: string): Promise<string> {
  const productIds = await listAvailableProductIds(database, shopId);
  if (productIds.length === 0) {
    throw new Error(`shop ${shopId} has no visible product in stock`);
  }
  const customer = random.helpers.objectValue(CUSTOMERS);
  const order = await insertOrder(database, {
    shopId,
    customer,
    deliveryFeeMinor: DELIVERY_FEE_MINOR,
    items: random.helpers
      .arrayElements(productIds, { min: 1, max: 3 })
      .map((productId) => ({ productId, qty: random.number.int({ min: 1, max: 2 }) })),
  });
  return `${customer.name} placed order #${order.orderNo}.`;
}

async function simulatePayment(database: Client, shopId: string): Promise<string> {
  const order = await findNewestUnpaidOrder(database, shopId);
  if (!order) {
    throw new Error(`shop ${shopId} has no unpaid order`);
  }
  await insertPayment(database, {
    shopId,
    orderId: order.id,
    amountMinor: order.dueMinor,
    method: random.helpers.arrayElement(['bankTransfer', 'card', 'wallet']),
    reference: random.string.numeric(12),
  });
  return `The balance of order #${order.orderNo} was paid.`;
}

async function simulateInquiry(database: Client, shopId: string): Promise<string> {
  const customerName = random.helpers.objectValue(CUSTOMERS).name;
  const question = random.helpers.arrayElement(QUESTIONS);
  const thread = await insertThread(database, { shopId, customerName });
  await insertMessage(database, { threadId: thread.id, text: question });
  return `${customerName} asked: ${question}`;
}

export const SIMULATIONS = new Map<string, Simulation>([
  ['order', simulateOrder],
  ['payment', simulatePayment],
  ['inquiry', simulateInquiry],
]);
