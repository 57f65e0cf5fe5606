import type { ThreadStatus } from './generated';

export const THREAD_STATUSES: ThreadStatus[] = ['Open', 'Resolved'];
