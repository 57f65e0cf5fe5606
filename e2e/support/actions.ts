import { expect, type Locator, type Page } from '@playwright/test';

import type { Credentials, OrderStatus } from '@/api/generated';

import type { InsertedOrder } from '../../dev/storefront/contract';
import type { TestShop } from './TestShop';

export const TAB_NAMES = ['Dashboard', 'Orders', 'Products', 'Inquiries', 'Settings'] as const;

type TabName = (typeof TAB_NAMES)[number];

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Unlike `page.getByText`, skips the inactive screens that the navigator keeps mounted. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await getField(page, name).fill(value);
  }
}

export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
}

/** Opens the app and signs in to an account that has a shop. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(getText(page, 'Today’s sales')).toBeVisible();
}

export async function registerAccount(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Create account').click();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openOrders(page: Page, status: OrderStatus): Promise<void> {
  await openTab(page, 'Orders');
  await getButton(page, new RegExp(`^${status}`)).click();
}

export async function openNewestOrder(page: Page, status: OrderStatus): Promise<void> {
  await openOrders(page, status);
  await getButton(page, /#\d+/).first().click();
}

/** Places an order of 2 × Roasted Almonds for ₹2,400.00, signs in and opens it. */
export async function openPlacedOrder(
  page: Page,
  shop: TestShop,
  transitions: OrderStatus[] = [],
): Promise<InsertedOrder> {
  const order = await shop.placeOrder(await shop.createProduct(), 2, transitions);
  await signIn(page, shop.credentials);
  await openNewestOrder(page, transitions.at(-1) ?? 'Pending');
  return order;
}

export async function openOrder(page: Page, orderNo: number): Promise<void> {
  await page.getByRole('button', { name: `#${orderNo}` }).click();
}

export async function dispatchOrder(page: Page): Promise<void> {
  await getButton(page, 'Dispatch order').click();
  await getButton(page, 'Mark dispatched').click();
}

export async function deliverOrder(page: Page): Promise<void> {
  await getButton(page, 'Mark delivered').click();
  await getButton(page, 'Yes, it’s delivered').click();
}

export async function recordPayment(page: Page, amount: string): Promise<void> {
  await getButton(page, 'Record payment').click();
  await fillFields(page, { Amount: amount });
  await getButton(page, 'Save payment').click();
}

export async function openProduct(page: Page, name: string): Promise<void> {
  await openTab(page, 'Products');
  await page.getByRole('button', { name }).click();
}

export async function openNewProduct(page: Page): Promise<void> {
  await openTab(page, 'Products');
  await getButton(page, 'Add').click();
}

export async function deleteProduct(page: Page, name: string): Promise<void> {
  await openProduct(page, name);
  await getButton(page, 'Delete product').click();
  await getButton(page, 'Delete').click();
}

export async function openThread(page: Page, customerName: string): Promise<void> {
  await openTab(page, 'Inquiries');
  await page.getByRole('button', { name: customerName }).first().click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

export async function killApp(page: Page): Promise<void> {
  await page.goto('about:blank');
}

export function readStoredData(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The app writes its cache with a delay, so a test waits for that before it kills the app. */
export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await expect.poll(() => readStoredData(page)).toContain(text);
}
