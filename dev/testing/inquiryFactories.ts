import { randomUUID } from 'node:crypto';

import type { Message, Thread } from '@/api/generated';

import { CREATED_AT } from './factories';

const QUESTION = 'Could it reach me before 6 pm?';

/** By default, Meera Nair's open thread with one unread message. */
export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: randomUUID(),
    customerName: 'Meera Nair',
    orderId: null,
    status: 'Open',
    unreadForVendor: 1,
    lastMessageAt: CREATED_AT,
    lastMessage: { from: 'customer', text: QUESTION },
    ...overrides,
  };
}

export function buildMessage(thread: Thread, overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    threadId: thread.id,
    from: 'customer',
    text: QUESTION,
    sentAt: CREATED_AT,
    idempotencyKey: null,
    ...overrides,
  };
}
