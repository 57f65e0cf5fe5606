import { t } from 'i18next';

import { getDueMinor, type Order, type Shop } from '@/api';
import type { Formatter } from '@/store';
import { joinCaption } from '@/utils/text';

/** A plain-text receipt for the customer, laid out to read well in a chat message. */
export function buildReceipt(order: Order, shop: Shop, formatter: Formatter): string {
  const { formatDate, formatMoney, formatNumber, formatPackSize, getShopDate } = formatter;

  const heading = [
    shop.name,
    joinCaption(
      t('order.title', { orderNo: order.orderNo }),
      formatDate(getShopDate(order.createdAt), 'dayMonthYear'),
    ),
    order.customerName,
  ];
  const items = order.items.map(
    (item) =>
      `${formatNumber(item.qty)} × ${item.nameSnapshot} (${formatPackSize(item)}): ${formatMoney(item.lineMinor)}`,
  );
  const totals = [
    `${t('order.subtotal')}: ${formatMoney(order.subtotalMinor)}`,
    `${t('order.deliveryFee')}: ${formatMoney(order.deliveryFeeMinor)}`,
    `${t('order.total')}: ${formatMoney(order.totalMinor)}`,
    `${t('order.paid')}: ${formatMoney(order.paidMinor)}`,
    `${t('order.due')}: ${formatMoney(getDueMinor(order))}`,
  ];
  const contact = [shop.addressText, shop.phone];

  return [heading, items, totals, contact].map((lines) => lines.join('\n')).join('\n\n');
}
