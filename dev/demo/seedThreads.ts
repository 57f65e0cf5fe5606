import { subMinutes } from 'date-fns';

import { insertMessage, insertThread } from '../storefront/contract';
import { THREADS } from './threads';
import type { SeedContext } from './types';

export async function seedThreads(
  { api, database, shopId }: SeedContext,
  now: Date,
): Promise<void> {
  const { items: newestOrders } = await api.listOrders();

  for (const { customerName, hasOrder, isResolved, messages } of THREADS) {
    const orderId = newestOrders.find(
      (order) => hasOrder && order.customerName === customerName,
    )?.id;
    const { id: threadId } = await insertThread(database, { shopId, customerName, orderId });

    for (const { from, text, ageMinutes } of messages) {
      const sentAt = subMinutes(now, ageMinutes);
      const message = await insertMessage(database, { threadId, from, text, sentAt });
      if (from === 'vendor') {
        await api.markThreadRead(threadId, { lastMessageId: message.id });
      }
    }
    if (isResolved) {
      await api.updateThread(threadId, { status: 'Resolved' });
    }
  }
}
