import { t } from 'i18next';

import type { MoneyFormatter } from '@/utils/money';
import { joinCaption } from '@/utils/text';

import type { Notice } from './generated';

/** What it takes to open a notice's record. */
export type NoticeLink = Pick<Notice, 'id' | 'type' | 'refId'>;

/** Adds the amount, which the server leaves to the phone to format. */
export function describeNotice(
  { type, text, detail, amountMinor }: Notice,
  { formatMoney }: MoneyFormatter,
): { title: string; body: string } {
  const amount = amountMinor === null ? undefined : formatMoney(amountMinor);
  if (type === 'payment' && amount) {
    return { title: t('notices.paymentReceived', { amount }), body: detail };
  }
  return { title: text, body: joinCaption(detail, amount) };
}
