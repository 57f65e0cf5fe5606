import { Router } from 'express';

import type { Dashboard } from '@/api/generated';
import { getDueMinor } from '@/api/paymentRules';
import { matchesProductFilter } from '@/api/productRules';

import type { FakeServerState } from '../state';
import { listNewestOrders } from './orders';

/** Counts every Delivered order as today's: calendar arithmetic belongs to the real server. */
function getDashboard(state: FakeServerState): Dashboard {
  const products = state.products.filter((product) => !product.archived);
  const deliveredOrders = state.orders.filter((order) => order.status === 'Delivered');
  const dueAmounts = state.orders.map(getDueMinor).filter((dueMinor) => dueMinor > 0);
  return {
    date: '2026-06-01',
    todayRevenueMinor: deliveredOrders.reduce((sum, order) => sum + order.totalMinor, 0),
    todayOrderCount: deliveredOrders.length,
    revenueBuckets: [],
    unreadThreadCount: state.threads.filter((thread) => thread.unreadForVendor > 0).length,
    unreadNoticeCount: state.notices.filter((notice) => !notice.read).length,
    productCount: products.length,
    lowStockCount: products.filter((product) => matchesProductFilter(product, 'lowStock')).length,
    latestOrders: listNewestOrders(state).slice(0, 5),
    outstandingMinor: dueAmounts.reduce((sum, dueMinor) => sum + dueMinor, 0),
    outstandingOrderCount: dueAmounts.length,
  };
}

export function createDashboardRouter(state: FakeServerState): Router {
  return Router().get('/dashboard', (_request, response) => response.json(getDashboard(state)));
}
