import { openAsBlob } from 'node:fs';

import type {
  AuthSession,
  CreatePaymentRequest,
  CreateProductRequest,
  CreateStockChangeRequest,
  Credentials,
  MarkThreadReadRequest,
  NoticePage,
  Order,
  OrderPage,
  Product,
  ProductList,
  SaveShopRequest,
  Shop,
  Thread,
  UpdateOrderStatusRequest,
  UpdateThreadRequest,
  VoidPaymentRequest,
} from '@/api/generated';

/** Calls the server's API from Node as one vendor. Any status but 2xx rejects. */
export class ApiClient {
  private token: string | undefined;

  constructor(private readonly serverUrl: string) {}

  registerVendor(credentials: Credentials): Promise<AuthSession> {
    return this.startSession('/auth/register', credentials);
  }

  logIn(credentials: Credentials): Promise<AuthSession> {
    return this.startSession('/auth/login', credentials);
  }

  saveShop(request: SaveShopRequest): Promise<Shop> {
    return this.sendRequest('PUT', '/shop', request);
  }

  createProduct(request: CreateProductRequest): Promise<Product> {
    return this.sendRequest('POST', '/products', request);
  }

  listProducts(): Promise<ProductList> {
    return this.sendRequest('GET', '/products');
  }

  getProduct(productId: string): Promise<Product> {
    return this.sendRequest('GET', `/products/${productId}`);
  }

  async uploadProductImage(productId: string, filePath: string): Promise<Product> {
    const body = new FormData();
    body.append('image', await openAsBlob(filePath));
    return this.fetchJson(`/products/${productId}/images`, { method: 'POST', body });
  }

  createStockChange(productId: string, request: CreateStockChangeRequest): Promise<Product> {
    return this.sendRequest('POST', `/products/${productId}/stock-changes`, request);
  }

  listOrders(): Promise<OrderPage> {
    return this.sendRequest('GET', '/orders');
  }

  getOrder(orderId: string): Promise<Order> {
    return this.sendRequest('GET', `/orders/${orderId}`);
  }

  updateOrderStatus(orderId: string, request: UpdateOrderStatusRequest): Promise<Order> {
    return this.sendRequest('POST', `/orders/${orderId}/status`, request);
  }

  createPayment(orderId: string, request: CreatePaymentRequest): Promise<Order> {
    return this.sendRequest('POST', `/orders/${orderId}/payments`, request);
  }

  voidPayment(paymentId: string, request: VoidPaymentRequest): Promise<Order> {
    return this.sendRequest('POST', `/payments/${paymentId}/void`, request);
  }

  refundPayment(paymentId: string): Promise<Order> {
    return this.sendRequest('POST', `/payments/${paymentId}/refund`);
  }

  getThread(threadId: string): Promise<Thread> {
    return this.sendRequest('GET', `/threads/${threadId}`);
  }

  updateThread(threadId: string, request: UpdateThreadRequest): Promise<Thread> {
    return this.sendRequest('PATCH', `/threads/${threadId}`, request);
  }

  markThreadRead(threadId: string, request: MarkThreadReadRequest): Promise<Thread> {
    return this.sendRequest('POST', `/threads/${threadId}/read`, request);
  }

  listNotices(): Promise<NoticePage> {
    return this.sendRequest('GET', '/notices');
  }

  private async startSession(path: string, credentials: Credentials): Promise<AuthSession> {
    const session = await this.sendRequest<AuthSession>('POST', path, credentials);
    this.token = session.token;
    return session;
  }

  private sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const headers = { 'Content-Type': 'application/json' };
    return this.fetchJson(path, { method, headers, body: JSON.stringify(body) });
  }

  private async fetchJson<Result>(path: string, init: RequestInit): Promise<Result> {
    const headers = new Headers(init.headers);
    if (this.token) {
      headers.set('Authorization', `Bearer ${this.token}`);
    }
    const response = await fetch(this.serverUrl + path, { ...init, headers });
    if (!response.ok) {
      throw new Error(
        `${init.method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return (await response.json()) as Result;
  }
}
