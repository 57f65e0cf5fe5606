import type { Client } from 'pg';

import type { Credentials, OrderStatus, Product } from '@/api/generated';

import { ApiClient } from '../backend/apiClient';
import {
  type Customer,
  insertMessage,
  insertOrder,
  insertPayment,
  insertThread,
} from '../storefront/contract';
import { CATALOGUE } from './catalogue';
import { DEMO_CREDENTIALS, DEMO_SHOP } from './shop';

export const STRESS_CREDENTIALS: Credentials = {
  ...DEMO_CREDENTIALS,
  email: 'accounts.and.wholesale.orders@kashmir-valley-traders.example.com',
};

export const LONG_PRODUCT_NAME =
  'Premium Hand-Picked Kashmiri Mamra Almonds, Slow-Roasted with Pink Himalaya Salt';

export const LONG_NAMED_CUSTOMER: Customer = {
  name: 'Venkatanarasimharajuvaripeta Subrahmanyam Wholesale Caterers and Sweet Makers Co',
  phone: '+91 90000 00199',
  deliveryAddress:
    'Flat 1204, Tower C, Silver Oak Lakeside Residency, behind the old water tank, 14th Cross, Outer Ring Road, Marathahalli, Bengaluru, Karnataka 560037',
};

const URDU_CUSTOMER: Customer = {
  name: 'محمد عبدالرحمٰن صدیقی',
  phone: '+92 300 0000000',
  deliveryAddress: 'مکان ۱۲، گلی ۴، گلبرگ، لاہور',
};

const LONG_NOTE =
  'Pack each tin separately with a printed label, and call before arriving. '.repeat(4);
const FULFILMENT: OrderStatus[] = ['Confirmed', 'Dispatched', 'Delivered'];
const DELIVERED_COUNT = 2;
const RECORD_COUNT = 104;

function createProducts(api: ApiClient): Promise<Product[]> {
  return Promise.all([
    api.createProduct({
      ...CATALOGUE.almonds.product,
      name: LONG_PRODUCT_NAME,
      description: LONG_NOTE,
      priceMinor: 123_456_789_00,
      stockPacks: 999_999,
    }),
    api.createProduct({ ...CATALOGUE.figs.product, name: 'اعلیٰ درجے کی خشک انجیر، قندھار' }),
  ]);
}

/** Seeds a shop that strains layouts: long and Urdu text, nine-digit amounts, counts over 99. */
export async function seedStressShop(serverUrl: string, database: Client): Promise<void> {
  const api = new ApiClient(serverUrl);
  await api.registerVendor(STRESS_CREDENTIALS);
  const { id: shopId } = await api.saveShop({
    ...DEMO_SHOP,
    name: 'Kashmir Valley Saffron, Dry Fruit and Spice Traders and Sons',
    addressText: LONG_NAMED_CUSTOMER.deliveryAddress,
  });
  const items = (await createProducts(api)).map(({ id }) => ({ productId: id, qty: 1 }));

  for (let index = 0; index < RECORD_COUNT; index += 1) {
    const customer = index % 2 === 0 ? URDU_CUSTOMER : LONG_NAMED_CUSTOMER;
    const { id: orderId } = await insertOrder(database, {
      shopId,
      customer,
      items,
      note: LONG_NOTE,
    });
    await insertPayment(database, {
      shopId,
      orderId,
      amountMinor: 100_000_000_00,
      method: 'bankTransfer',
    });
    for (const status of index < DELIVERED_COUNT ? FULFILMENT : []) {
      await api.updateOrderStatus(orderId, { status });
    }
    const { id: threadId } = await insertThread(database, {
      shopId,
      customerName: customer.name,
      orderId,
    });
    await insertMessage(database, { threadId, text: LONG_NOTE });
    await insertMessage(database, { threadId, text: 'کیا یہ آرڈر کل شام تک پہنچ سکتا ہے؟' });
  }
}
