import type { Notice, Order, Product, Shop, Vendor } from '@/api/generated';

/** One vendor's records. Tests arrange and inspect them directly. */
export interface FakeServerState {
  vendor: Vendor;
  password: string;
  sessionToken: string | null;
  shop: Shop | null;
  products: Product[];
  orders: Order[];
  notices: Notice[];
}
