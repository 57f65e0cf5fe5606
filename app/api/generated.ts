import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/auth/account`,
        method: 'DELETE',
        body: queryArg.deleteAccountRequest,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.credentials }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/auth/password`,
        method: 'POST',
        body: queryArg.changePasswordRequest,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    confirmPasswordReset: build.mutation<
      ConfirmPasswordResetApiResponse,
      ConfirmPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.confirmPasswordResetRequest,
      }),
    }),
    registerVendor: build.mutation<RegisterVendorApiResponse, RegisterVendorApiArg>({
      query: (queryArg) => ({ url: `/auth/register`, method: 'POST', body: queryArg.credentials }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: (queryArg) => ({
        url: `/customers`,
        params: {
          search: queryArg.search,
        },
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: () => ({ url: `/dashboard` }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices`,
        method: 'POST',
        body: queryArg.registerDeviceRequest,
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getImageFile: build.query<GetImageFileApiResponse, GetImageFileApiArg>({
      query: (queryArg) => ({ url: `/images/${encodeURIComponent(String(queryArg.fileName))}` }),
    }),
    openLiveSocket: build.query<OpenLiveSocketApiResponse, OpenLiveSocketApiArg>({
      query: () => ({ url: `/live` }),
    }),
    listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
      query: (queryArg) => ({
        url: `/notices`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markAllNoticesRead: build.mutation<MarkAllNoticesReadApiResponse, MarkAllNoticesReadApiArg>({
      query: () => ({ url: `/notices/read`, method: 'POST' }),
    }),
    markNoticeRead: build.mutation<MarkNoticeReadApiResponse, MarkNoticeReadApiArg>({
      query: (queryArg) => ({
        url: `/notices/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          status: queryArg.status,
          search: queryArg.search,
          balance: queryArg.balance,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: (queryArg) => ({ url: `/orders`, method: 'POST', body: queryArg.createOrderRequest }),
    }),
    getOrderCounts: build.query<GetOrderCountsApiResponse, GetOrderCountsApiArg>({
      query: () => ({ url: `/orders/counts` }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    createPayment: build.mutation<CreatePaymentApiResponse, CreatePaymentApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/payments`,
        method: 'POST',
        body: queryArg.createPaymentRequest,
      }),
    }),
    updateOrderStatus: build.mutation<UpdateOrderStatusApiResponse, UpdateOrderStatusApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/status`,
        method: 'POST',
        body: queryArg.updateOrderStatusRequest,
      }),
    }),
    listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
      query: (queryArg) => ({
        url: `/payments`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          method: queryArg.method,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    refundPayment: build.mutation<RefundPaymentApiResponse, RefundPaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/refund`,
        method: 'POST',
      }),
    }),
    voidPayment: build.mutation<VoidPaymentApiResponse, VoidPaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/void`,
        method: 'POST',
        body: queryArg.voidPaymentRequest,
      }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: () => ({ url: `/products` }),
    }),
    createProduct: build.mutation<CreateProductApiResponse, CreateProductApiArg>({
      query: (queryArg) => ({
        url: `/products`,
        method: 'POST',
        body: queryArg.createProductRequest,
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({ url: `/products/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    deleteProduct: build.mutation<DeleteProductApiResponse, DeleteProductApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    updateProduct: build.mutation<UpdateProductApiResponse, UpdateProductApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateProductRequest,
      }),
    }),
    reorderProductImages: build.mutation<
      ReorderProductImagesApiResponse,
      ReorderProductImagesApiArg
    >({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/images`,
        method: 'PUT',
        body: queryArg.reorderProductImagesRequest,
      }),
    }),
    uploadProductImage: build.mutation<UploadProductImageApiResponse, UploadProductImageApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/images`,
        method: 'POST',
        body: queryArg.imageUpload,
      }),
    }),
    deleteProductImage: build.mutation<DeleteProductImageApiResponse, DeleteProductImageApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/images/${encodeURIComponent(String(queryArg.fileName))}`,
        method: 'DELETE',
      }),
    }),
    listStockChanges: build.query<ListStockChangesApiResponse, ListStockChangesApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/stock-changes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createStockChange: build.mutation<CreateStockChangeApiResponse, CreateStockChangeApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/stock-changes`,
        method: 'POST',
        body: queryArg.createStockChangeRequest,
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        params: {
          period: queryArg.period,
          date: queryArg.date,
        },
      }),
    }),
    exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/export`,
        params: {
          period: queryArg.period,
          date: queryArg.date,
          kind: queryArg.kind,
        },
      }),
    }),
    getShop: build.query<GetShopApiResponse, GetShopApiArg>({
      query: () => ({ url: `/shop` }),
    }),
    saveShop: build.mutation<SaveShopApiResponse, SaveShopApiArg>({
      query: (queryArg) => ({ url: `/shop`, method: 'PUT', body: queryArg.saveShopRequest }),
    }),
    updateNotificationPrefs: build.mutation<
      UpdateNotificationPrefsApiResponse,
      UpdateNotificationPrefsApiArg
    >({
      query: (queryArg) => ({
        url: `/shop/notification-prefs`,
        method: 'PATCH',
        body: queryArg.updateNotificationPrefsRequest,
      }),
    }),
    getShopOptions: build.query<GetShopOptionsApiResponse, GetShopOptionsApiArg>({
      query: () => ({ url: `/shop/options` }),
    }),
    listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
      query: (queryArg) => ({
        url: `/threads`,
        params: {
          status: queryArg.status,
          orderId: queryArg.orderId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createThread: build.mutation<CreateThreadApiResponse, CreateThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads`,
        method: 'POST',
        body: queryArg.createThreadRequest,
      }),
    }),
    getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
      query: (queryArg) => ({ url: `/threads/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    updateThread: build.mutation<UpdateThreadApiResponse, UpdateThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateThreadRequest,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createMessage: build.mutation<CreateMessageApiResponse, CreateMessageApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        method: 'POST',
        body: queryArg.createMessageRequest,
      }),
    }),
    markThreadRead: build.mutation<MarkThreadReadApiResponse, MarkThreadReadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
        body: queryArg.markThreadReadRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest;
};
export type LogInApiResponse = /** status 200 undefined */ AuthSession;
export type LogInApiArg = {
  credentials: Credentials;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse = /** status 200 undefined */ AuthSession;
export type ConfirmPasswordResetApiArg = {
  confirmPasswordResetRequest: ConfirmPasswordResetRequest;
};
export type RegisterVendorApiResponse = /** status 201 undefined */ AuthSession;
export type RegisterVendorApiArg = {
  credentials: Credentials;
};
export type ListCustomersApiResponse = /** status 200 undefined */ CustomerList;
export type ListCustomersApiArg = {
  /** Part of a name or phone number, or the number of one of the customer's orders. */
  search?: string;
};
export type GetDashboardApiResponse = /** status 200 undefined */ Dashboard;
export type GetDashboardApiArg = void;
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  registerDeviceRequest: RegisterDeviceRequest;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetImageFileApiResponse = /** status 200 undefined */ Blob;
export type GetImageFileApiArg = {
  fileName: string;
};
export type OpenLiveSocketApiResponse = unknown;
export type OpenLiveSocketApiArg = void;
export type ListNoticesApiResponse = /** status 200 undefined */ NoticePage;
export type ListNoticesApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size. Defaults to 50. */
  limit?: number;
};
export type MarkAllNoticesReadApiResponse = unknown;
export type MarkAllNoticesReadApiArg = void;
export type MarkNoticeReadApiResponse = unknown;
export type MarkNoticeReadApiArg = {
  id: string;
};
export type ListOrdersApiResponse = /** status 200 undefined */ OrderPage;
export type ListOrdersApiArg = {
  status?: OrderStatus;
  /** An order number, or part of the customer's name or phone number. */
  search?: string;
  balance?: 'due' | 'refundDue';
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size. Defaults to 50. */
  limit?: number;
};
export type CreateOrderApiResponse = /** status 201 undefined */ Order;
export type CreateOrderApiArg = {
  createOrderRequest: CreateOrderRequest;
};
export type GetOrderCountsApiResponse = /** status 200 undefined */ OrderCounts;
export type GetOrderCountsApiArg = void;
export type GetOrderApiResponse = /** status 200 undefined */ Order;
export type GetOrderApiArg = {
  id: string;
};
export type CreatePaymentApiResponse = /** status 201 undefined */ Order;
export type CreatePaymentApiArg = {
  id: string;
  createPaymentRequest: CreatePaymentRequest;
};
export type UpdateOrderStatusApiResponse = /** status 200 undefined */ Order;
export type UpdateOrderStatusApiArg = {
  id: string;
  updateOrderStatusRequest: UpdateOrderStatusRequest;
};
export type ListPaymentsApiResponse = /** status 200 undefined */ PaymentPage;
export type ListPaymentsApiArg = {
  /** First date, in the shop's time zone. */
  from?: string;
  /** Last date, inclusive. */
  to?: string;
  method?: PaymentMethod;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size. Defaults to 50. */
  limit?: number;
};
export type RefundPaymentApiResponse = /** status 200 undefined */ Order;
export type RefundPaymentApiArg = {
  id: string;
};
export type VoidPaymentApiResponse = /** status 200 undefined */ Order;
export type VoidPaymentApiArg = {
  id: string;
  voidPaymentRequest: VoidPaymentRequest;
};
export type ListProductsApiResponse = /** status 200 undefined */ ProductList;
export type ListProductsApiArg = void;
export type CreateProductApiResponse = /** status 201 undefined */ Product;
export type CreateProductApiArg = {
  createProductRequest: CreateProductRequest;
};
export type GetProductApiResponse = /** status 200 undefined */ Product;
export type GetProductApiArg = {
  id: string;
};
export type DeleteProductApiResponse = /** status 200 undefined */ ProductDeletion;
export type DeleteProductApiArg = {
  id: string;
};
export type UpdateProductApiResponse = /** status 200 undefined */ Product;
export type UpdateProductApiArg = {
  id: string;
  updateProductRequest: UpdateProductRequest;
};
export type ReorderProductImagesApiResponse = /** status 200 undefined */ Product;
export type ReorderProductImagesApiArg = {
  id: string;
  reorderProductImagesRequest: ReorderProductImagesRequest;
};
export type UploadProductImageApiResponse = /** status 201 undefined */ Product;
export type UploadProductImageApiArg = {
  id: string;
  imageUpload: ImageUpload;
};
export type DeleteProductImageApiResponse = /** status 200 undefined */ Product;
export type DeleteProductImageApiArg = {
  id: string;
  fileName: string;
};
export type ListStockChangesApiResponse = /** status 200 undefined */ StockChangePage;
export type ListStockChangesApiArg = {
  id: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size. Defaults to 50. */
  limit?: number;
};
export type CreateStockChangeApiResponse = /** status 201 undefined */ Product;
export type CreateStockChangeApiArg = {
  id: string;
  createStockChangeRequest: CreateStockChangeRequest;
};
export type GetReportApiResponse = /** status 200 undefined */ Report;
export type GetReportApiArg = {
  period: ReportPeriod;
  /** Any date of the period, in the shop's time zone. Defaults to today. */
  date?: string;
};
export type ExportReportApiResponse = /** status 200 undefined */ ReportExport;
export type ExportReportApiArg = {
  period: ReportPeriod;
  /** Any date of the period, in the shop's time zone. Defaults to today. */
  date?: string;
  kind: 'orders' | 'payments';
};
export type GetShopApiResponse = /** status 200 undefined */ Shop;
export type GetShopApiArg = void;
export type SaveShopApiResponse = /** status 200 undefined */ Shop;
export type SaveShopApiArg = {
  saveShopRequest: SaveShopRequest;
};
export type UpdateNotificationPrefsApiResponse = /** status 200 undefined */ Shop;
export type UpdateNotificationPrefsApiArg = {
  updateNotificationPrefsRequest: UpdateNotificationPrefsRequest;
};
export type GetShopOptionsApiResponse = /** status 200 undefined */ ShopOptions;
export type GetShopOptionsApiArg = void;
export type ListThreadsApiResponse = /** status 200 undefined */ ThreadPage;
export type ListThreadsApiArg = {
  status?: ThreadStatus;
  orderId?: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size. Defaults to 50. */
  limit?: number;
};
export type CreateThreadApiResponse = /** status 201 undefined */ Thread;
export type CreateThreadApiArg = {
  createThreadRequest: CreateThreadRequest;
};
export type GetThreadApiResponse = /** status 200 undefined */ Thread;
export type GetThreadApiArg = {
  id: string;
};
export type UpdateThreadApiResponse = /** status 200 undefined */ Thread;
export type UpdateThreadApiArg = {
  id: string;
  updateThreadRequest: UpdateThreadRequest;
};
export type ListMessagesApiResponse = /** status 200 undefined */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size. Defaults to 50. */
  limit?: number;
};
export type CreateMessageApiResponse = /** status 201 undefined */ Message;
export type CreateMessageApiArg = {
  id: string;
  createMessageRequest: CreateMessageRequest;
};
export type MarkThreadReadApiResponse = /** status 200 undefined */ Thread;
export type MarkThreadReadApiArg = {
  id: string;
  markThreadReadRequest: MarkThreadReadRequest;
};
export type ErrorCode =
  | 'unauthorized'
  | 'invalidCredentials'
  | 'tooManyAttempts'
  | 'notFound'
  | 'shopNotFound'
  | 'methodNotAllowed'
  | 'payloadTooLarge'
  | 'validationFailed'
  | 'emailTaken'
  | 'currencyLocked'
  | 'duplicateName'
  | 'archivedName'
  | 'productLimitReached'
  | 'stockChanged'
  | 'insufficientStock'
  | 'statusAlreadyReached'
  | 'invalidTransition'
  | 'imageLimitReached'
  | 'imagesChanged'
  | 'productUnavailable'
  | 'overpayment'
  | 'orderCancelled'
  | 'paymentNotVoidable'
  | 'paymentNotRefundable'
  | 'mailUnavailable'
  | 'alreadySaved'
  | 'serviceUnavailable'
  | 'imageStorageUnavailable'
  | 'internalError';
export type ErrorBody = {
  code: ErrorCode;
  /** Text to show to the vendor. */
  message: string;
  /** Messages by request field name. */
  fieldErrors?: {
    [key: string]: string;
  };
  /** Present for `archivedName` and `insufficientStock`. */
  productId?: string;
  /** Present for `overpayment`. */
  dueMinor?: number;
};
export type DeleteAccountRequest = {
  password: string;
};
export type Vendor = {
  id: string;
  email: string;
  displayName: string;
  createdAt: string;
};
export type AuthSession = {
  /** Bearer token. It expires after 90 days without use. */
  token: string;
  vendor: Vendor;
};
export type Credentials = {
  email: string;
  /** 8 to 128 characters. */
  password: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type ConfirmPasswordResetRequest = {
  email: string;
  /** The six digits from the mail. Spaces are ignored. */
  code: string;
  newPassword: string;
};
export type Customer = {
  name: string;
  phone: string;
  deliveryAddress: string;
};
export type CustomerList = {
  items: Customer[];
};
export type RevenueBucket = {
  startsAt: string;
  date: string;
  revenueMinor: number;
  orderCount: number;
};
export type OrderStatus = 'Pending' | 'Confirmed' | 'Dispatched' | 'Delivered' | 'Cancelled';
export type RecordSource = 'storefront' | 'manual';
export type PackUnit = 'g' | 'kg' | 'piece';
export type OrderItem = {
  productId: string;
  nameSnapshot: string;
  packSize: number;
  unit: PackUnit;
  priceMinor: number;
  qty: number;
  lineMinor: number;
  /** The product's present cover. It is not part of the stored snapshot. */
  thumbnailUrl: string | null;
};
export type PaymentState = 'Unpaid' | 'Partial' | 'Paid';
export type OrderHistoryEntry = {
  status: OrderStatus;
  at: string;
};
export type PaymentMethod = 'cashOnDelivery' | 'bankTransfer' | 'card' | 'wallet';
export type Payment = {
  id: string;
  orderId: string;
  amountMinor: number;
  method: PaymentMethod;
  reference: string | null;
  source: RecordSource;
  receivedAt: string;
  voidedAt: string | null;
  voidReason: string | null;
  refundedAt: string | null;
  idempotencyKey: string | null;
};
export type Order = {
  id: string;
  orderNo: number;
  customerName: string;
  customerPhone: string;
  deliveryAddress: string;
  note: string | null;
  status: OrderStatus;
  source: RecordSource;
  items: OrderItem[];
  subtotalMinor: number;
  deliveryFeeMinor: number;
  totalMinor: number;
  paidMinor: number;
  paymentState: PaymentState;
  courier: string | null;
  trackingRef: string | null;
  cancelReason: string | null;
  /** Oldest entry first. */
  history: OrderHistoryEntry[];
  /** Oldest first, voided and refunded ones included. */
  payments: Payment[];
  createdAt: string;
};
export type Dashboard = {
  /** Today in the shop's time zone. */
  date: string;
  /** Total of the orders delivered today. */
  todayRevenueMinor: number;
  /** Number of orders delivered today. */
  todayOrderCount: number;
  /** Excludes archived products. */
  productCount: number;
  /** Includes out-of-stock and hidden products; excludes archived ones. */
  lowStockCount: number;
  unreadThreadCount: number;
  unreadNoticeCount: number;
  /** Unpaid balance of all orders that are not Cancelled. */
  outstandingMinor: number;
  outstandingOrderCount: number;
  /** The last seven days, ending with today. */
  revenueBuckets: RevenueBucket[];
  latestOrders: Order[];
};
export type DevicePlatform = 'android' | 'ios';
export type RegisterDeviceRequest = {
  /** Identifies one installation of the app. */
  token: string;
  platform: DevicePlatform;
};
export type NoticeType = 'newOrder' | 'payment' | 'lowStock' | 'inquiry';
export type Notice = {
  id: string;
  type: NoticeType;
  /** An order for `newOrder` and `payment`, a product for `lowStock`, a thread for `inquiry`. */
  refId: string;
  text: string;
  detail: string;
  amountMinor: number | null;
  read: boolean;
  createdAt: string;
};
export type LiveEvent =
  | {
      type: 'resync';
    }
  | {
      type: 'pong';
    }
  | {
      id: string;
      type: 'order';
    }
  | {
      id: string;
      type: 'product';
    }
  | {
      id: string;
      notice: Notice | null;
      type: 'notice';
    }
  | {
      id: string;
      type: 'thread';
    }
  | {
      id: string;
      type: 'shop';
    };
export type NoticePage = {
  items: Notice[];
  nextCursor: string | null;
};
export type OrderPage = {
  items: Order[];
  nextCursor: string | null;
};
export type OrderLine = {
  productId: string;
  qty: number;
};
export type CreateOrderRequest = {
  customerName: string;
  customerPhone: string;
  deliveryAddress: string;
  note?: string | null;
  deliveryFeeMinor: number;
  items: OrderLine[];
  idempotencyKey?: string | null;
};
export type OrderCounts = {
  Pending: number;
  Confirmed: number;
  Dispatched: number;
  Delivered: number;
  Cancelled: number;
};
export type CreatePaymentRequest = {
  amountMinor: number;
  method: PaymentMethod;
  reference?: string | null;
  /** When the vendor recorded the payment, by the client's clock. Defaults to now. */
  receivedAt?: string | null;
  /** When this request was sent, by the client's clock. Corrects `receivedAt` for clock offset. */
  sentAt?: string | null;
  idempotencyKey?: string | null;
};
export type UpdateOrderStatusRequest = {
  status: OrderStatus;
  /** Required for Cancelled, ignored otherwise. */
  cancelReason?: string | null;
  /** Stored for Dispatched, ignored otherwise. */
  courier?: string | null;
  /** Stored for Dispatched, ignored otherwise. */
  trackingRef?: string | null;
  /** When the vendor made the transition, by the client's clock. Defaults to now. */
  occurredAt?: string | null;
  /** When this request was sent, by the client's clock. Corrects `occurredAt` for clock offset. */
  sentAt?: string | null;
};
export type PaymentListItem = Payment & {
  orderNo: number;
  customerName: string;
  orderStatus: OrderStatus;
};
export type PaymentPage = {
  items: PaymentListItem[];
  nextCursor: string | null;
  /** Total of the payments that match the filters, refunded ones included, voided ones not. */
  receivedMinor: number;
  /** Total of the refunds that match the filters, by the date of the refund. */
  refundedMinor: number;
  /** Present unpaid balance of all orders that are not Cancelled, whatever the filters. */
  outstandingMinor: number;
  /** Money still held for Cancelled orders, whatever the filters. */
  refundDueMinor: number;
};
export type VoidPaymentRequest = {
  reason: string;
};
export type ProductCategory = 'nuts' | 'driedFruit' | 'seeds' | 'mixes' | 'other';
export type Product = {
  id: string;
  name: string;
  description: string;
  category: ProductCategory;
  unit: PackUnit;
  packSize: number;
  priceMinor: number;
  stockPacks: number;
  lowStockThreshold: number;
  visible: boolean;
  archived: boolean;
  /** Relative to the server's address. The first is the cover. */
  imageUrls: string[];
  thumbnailUrl: string | null;
  /** Whole days of stock at the last 30 days' rate of sale. Only for low stock that has sales. */
  stockDaysLeft: number | null;
  updatedAt: string;
};
export type ProductList = {
  items: Product[];
};
export type CreateProductRequest = {
  name: string;
  description?: string;
  category: ProductCategory;
  unit: PackUnit;
  packSize: number;
  priceMinor: number;
  stockPacks: number;
  /** Defaults to the shop's `defaultLowStock`. */
  lowStockThreshold?: number | null;
  /** Defaults to true. */
  visible?: boolean | null;
  idempotencyKey?: string | null;
};
export type ProductDeletion = {
  /** True when an open order contains the product, so that it was archived instead. */
  archived: boolean;
};
export type UpdateProductRequest = {
  name?: string | null;
  description?: string | null;
  category?: ProductCategory | null;
  unit?: PackUnit | null;
  packSize?: number | null;
  priceMinor?: number | null;
  stockPacks?: number | null;
  /** The stock that the client last read. Required with `stockPacks`. */
  expectedStockPacks?: number | null;
  lowStockThreshold?: number | null;
  /** Has no effect on a product that stays archived. */
  visible?: boolean | null;
  /** False restores an archived product, which stays hidden unless `visible` is true. */
  archived?: boolean | null;
};
export type ReorderProductImagesRequest = {
  /** All of the product's `imageUrls` in their new order, the cover first. */
  imageUrls: string[];
};
export type ImageUpload = {
  /** JPEG, PNG or WebP of up to 10 MiB and 8,000 pixels a side. */
  image: Blob;
  idempotencyKey?: string;
};
export type StockReason =
  'openingBalance' | 'orderConfirmed' | 'orderCancelled' | 'restock' | 'stockCount' | 'spoilage';
export type StockChange = {
  id: string;
  reason: StockReason;
  deltaPacks: number;
  /** The stock after this change. */
  balancePacks: number;
  note: string | null;
  orderId: string | null;
  orderNo: number | null;
  createdAt: string;
};
export type StockChangePage = {
  items: StockChange[];
  nextCursor: string | null;
};
export type ManualStockReason = 'restock' | 'stockCount' | 'spoilage';
export type CreateStockChangeRequest = {
  reason: ManualStockReason;
  /** Packs received or spoiled, or the counted total for `stockCount`. */
  packs: number;
  note?: string | null;
  idempotencyKey?: string | null;
};
export type SalesTotals = {
  revenueMinor: number;
  orderCount: number;
  /** Rounded half up. */
  averageOrderValueMinor: number | null;
};
export type ReportPeriod = 'day' | 'week' | 'month';
export type TopProduct = {
  productId: string;
  /** The present name, or for a deleted product the last name that it was ordered under. */
  name: string;
  thumbnailUrl: string | null;
  qty: number;
  revenueMinor: number;
};
export type PaymentMethodTotal = {
  method: PaymentMethod;
  amountMinor: number;
};
export type Report = SalesTotals & {
  period: ReportPeriod;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** First date of the previous period. */
  previousDate: string;
  /** First date of the next period, unless this is the present one. */
  nextDate: string | null;
  /** For a period in progress, covers only the same elapsed part of the previous period. */
  previous: SalesTotals;
  /** Every hour of a day, or every day of a week or month. */
  revenueBuckets: RevenueBucket[];
  topProducts: TopProduct[];
  /** Payments received in the period, largest total first. */
  paymentsByMethod: PaymentMethodTotal[];
  refundedMinor: number;
};
export type ReportExport = {
  fileName: string;
  /** Sent inside JSON because `fetch` strips the byte order mark of a text body. */
  csv: string;
};
export type NotificationPrefs = {
  newOrder: boolean;
  payment: boolean;
  lowStock: boolean;
  inquiry: boolean;
};
export type Shop = {
  id: string;
  name: string;
  phone: string;
  email: string;
  addressText: string;
  lat: number | null;
  lng: number | null;
  currency: string;
  /** Number of decimals in an amount, from ISO 4217. */
  currencyExponent: number;
  /** True while the shop has a product or an order. */
  currencyLocked: boolean;
  timeZone: string;
  defaultLowStock: number;
  notificationPrefs: NotificationPrefs;
  createdAt: string;
};
export type SaveShopRequest = {
  name: string;
  phone: string;
  email: string;
  addressText: string;
  lat?: number | null;
  lng?: number | null;
  /** ISO 4217 code. */
  currency: string;
  /** IANA time zone name. */
  timeZone: string;
  defaultLowStock: number;
};
export type UpdateNotificationPrefsRequest = {
  newOrder?: boolean | null;
  payment?: boolean | null;
  lowStock?: boolean | null;
  inquiry?: boolean | null;
};
export type CurrencyOption = {
  code: string;
  name: string;
  symbol: string;
};
export type ShopOptions = {
  currencies: CurrencyOption[];
  timeZones: string[];
};
export type ThreadStatus = 'Open' | 'Resolved';
export type MessageSender = 'customer' | 'vendor';
export type MessagePreview = {
  from: MessageSender;
  text: string;
};
export type Thread = {
  id: string;
  customerName: string;
  orderId: string | null;
  status: ThreadStatus;
  unreadForVendor: number;
  lastMessageAt: string;
  lastMessage: MessagePreview | null;
};
export type ThreadPage = {
  items: Thread[];
  nextCursor: string | null;
};
export type CreateThreadRequest = {
  customerName: string;
  orderId?: string | null;
};
export type UpdateThreadRequest = {
  status?: ThreadStatus | null;
  /** Null removes the link. */
  orderId?: string | null;
};
export type Message = {
  id: string;
  threadId: string;
  from: MessageSender;
  text: string;
  sentAt: string;
  idempotencyKey: string | null;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type CreateMessageRequest = {
  text: string;
  idempotencyKey?: string | null;
};
export type MarkThreadReadRequest = {
  /** The newest message that the vendor was shown. Later messages stay unread. */
  lastMessageId: string;
};
