import type {
  Message,
  Notice,
  Order,
  Product,
  Report,
  Shop,
  StockChange,
  Thread,
  Vendor,
} from '@/api/generated';

/** One vendor's records. Tests arrange and inspect them directly. */
export interface FakeServerState {
  vendor: Vendor;
  password: string;
  sessionToken: string | null;
  shop: Shop | null;
  products: Product[];
  /** Served as the ledger of any product, newest first. */
  stockChanges: StockChange[];
  orders: Order[];
  notices: Notice[];
  threads: Thread[];
  /** Newest first. */
  messages: Message[];
  /** Served as they are: period arithmetic belongs to the real server. */
  reports: Report[];
  /** Lets a paging test work with a few records. */
  pageSize?: number;
}
