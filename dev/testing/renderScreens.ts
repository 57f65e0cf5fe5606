import { screen } from '@testing-library/react-native';

import type { Order } from '@/api/generated';

import { openTab, pressButton } from './actions';
import { buildOrder, buildProduct } from './factories';
import { renderApp, type RenderedApp, type RenderOptions } from './renderApp';

/** Opens the editor of the product named Roasted Almonds. */
export async function renderProductEditor(options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp({ products: [buildProduct()], ...options });
  await openTab('Products');
  await pressButton(/Roasted Almonds/);
  return app;
}

export async function renderOrderDetail(
  order: Order = buildOrder(),
  options?: RenderOptions,
): Promise<RenderedApp> {
  const app = await renderApp({ orders: [order], ...options });
  await pressButton(new RegExp(`#${order.orderNo}`));
  return app;
}

export async function renderOrders(options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab('Orders');
  return app;
}

export async function renderReports(options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressButton(/View reports/);
  await screen.findByText('Revenue');
  return app;
}
