import type {
  AuthSession,
  CreateProductRequest,
  Credentials,
  NoticePage,
  Order,
  Product,
  ProductList,
  SaveShopRequest,
  Shop,
  UpdateOrderStatusRequest,
  UpdateProductRequest,
} from '@/api/generated';

/** Calls the server's API from Node as one vendor. Any status but 2xx rejects. */
export class ApiClient {
  private token: string | undefined;

  constructor(private readonly serverUrl: string) {}

  async registerVendor(credentials: Credentials): Promise<AuthSession> {
    const session = await this.sendRequest<AuthSession>('POST', '/auth/register', credentials);
    this.token = session.token;
    return session;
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

  updateProduct(productId: string, request: UpdateProductRequest): Promise<Product> {
    return this.sendRequest('PATCH', `/products/${productId}`, request);
  }

  getOrder(orderId: string): Promise<Order> {
    return this.sendRequest('GET', `/orders/${orderId}`);
  }

  updateOrderStatus(orderId: string, request: UpdateOrderStatusRequest): Promise<Order> {
    return this.sendRequest('POST', `/orders/${orderId}/status`, request);
  }

  listNotices(): Promise<NoticePage> {
    return this.sendRequest('GET', '/notices');
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }
}
