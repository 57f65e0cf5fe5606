import { randomUUID } from 'node:crypto';

import type {
  Notice,
  Order,
  OrderItem,
  OrderStatus,
  Payment,
  Product,
  Shop,
  StockChange,
  Vendor,
} from '@/api/generated';

/** 1 June 2026, 9:39 am in the shop's time zone. */
export const CREATED_AT = '2026-06-01T04:09:00Z';

const STATUS_HISTORY: Record<OrderStatus, OrderStatus[]> = {
  Pending: ['Pending'],
  Confirmed: ['Pending', 'Confirmed'],
  Dispatched: ['Pending', 'Confirmed', 'Dispatched'],
  Delivered: ['Pending', 'Confirmed', 'Dispatched', 'Delivered'],
  Cancelled: ['Pending', 'Cancelled'],
};

export function buildVendor(overrides: Partial<Vendor> = {}): Vendor {
  return {
    id: randomUUID(),
    email: 'owner@example.com',
    displayName: 'owner',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    id: randomUUID(),
    name: 'Kashmir Dry Fruits',
    phone: '+91 90000 00100',
    email: 'owner@example.com',
    addressText: '22 Market Road, Bengaluru',
    lat: null,
    lng: null,
    currency: 'INR',
    currencyExponent: 2,
    currencyLocked: false,
    timeZone: 'Asia/Kolkata',
    defaultLowStock: 5,
    notificationPrefs: { newOrder: true, payment: true, lowStock: true, inquiry: true },
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    name: 'Roasted Almonds',
    description: 'Slow-roasted, lightly salted, no oil.',
    category: 'nuts',
    unit: 'g',
    packSize: 500,
    priceMinor: 1200_00,
    stockPacks: 10,
    lowStockThreshold: 3,
    visible: true,
    archived: false,
    imageUrls: [],
    thumbnailUrl: null,
    stockDaysLeft: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildStockChange(overrides: Partial<StockChange> = {}): StockChange {
  return {
    id: randomUUID(),
    reason: 'openingBalance',
    deltaPacks: 10,
    balancePacks: 10,
    note: null,
    orderId: null,
    orderNo: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOrderItem(product: Product = buildProduct(), qty = 2): OrderItem {
  return {
    productId: product.id,
    nameSnapshot: product.name,
    packSize: product.packSize,
    unit: product.unit,
    priceMinor: product.priceMinor,
    qty,
    lineMinor: product.priceMinor * qty,
    thumbnailUrl: product.thumbnailUrl,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: randomUUID(),
    orderId: randomUUID(),
    amountMinor: 1000_00,
    method: 'cashOnDelivery',
    reference: null,
    source: 'manual',
    receivedAt: CREATED_AT,
    voidedAt: null,
    voidReason: null,
    refundedAt: null,
    idempotencyKey: null,
    ...overrides,
  };
}

export function getPaymentTotals(
  totalMinor: number,
  payments: Payment[],
): Pick<Order, 'paidMinor' | 'paymentState'> {
  const paidMinor = payments
    .filter((payment) => !payment.voidedAt && !payment.refundedAt)
    .reduce((sum, payment) => sum + payment.amountMinor, 0);
  if (paidMinor === 0) {
    return { paidMinor, paymentState: 'Unpaid' };
  }
  return { paidMinor, paymentState: paidMinor < totalMinor ? 'Partial' : 'Paid' };
}

/** By default, Meera Nair's Pending order #1048 of 2 × Roasted Almonds for ₹2,400.00. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const {
    status = 'Pending',
    items = [buildOrderItem()],
    deliveryFeeMinor = 0,
    payments = [],
    createdAt = CREATED_AT,
  } = overrides;
  const subtotalMinor = items.reduce((sum, item) => sum + item.lineMinor, 0);
  const totalMinor = subtotalMinor + deliveryFeeMinor;
  return {
    id: randomUUID(),
    orderNo: 1048,
    customerName: 'Meera Nair',
    customerPhone: '+91 90000 00142',
    deliveryAddress: '14 Lake View Road, Indiranagar, Bengaluru',
    note: null,
    status,
    source: 'storefront',
    items,
    subtotalMinor,
    deliveryFeeMinor,
    totalMinor,
    payments,
    ...getPaymentTotals(totalMinor, payments),
    courier: null,
    trackingRef: null,
    cancelReason: null,
    history: STATUS_HISTORY[status].map((pastStatus) => ({ status: pastStatus, at: createdAt })),
    createdAt,
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: randomUUID(),
    type: 'newOrder',
    refId: randomUUID(),
    text: 'New order #1048',
    detail: 'Meera Nair',
    amountMinor: null,
    read: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
