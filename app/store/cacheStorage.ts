import { ORDER_STATUSES, THREAD_STATUSES } from '@/api';
import type { Services } from '@/services';

import { createChunkedStorage } from './chunkedStorage';

/** The stored cache is bounded: it holds one response for each of these, and nothing else. */
const CACHE_KEYS = [
  'shop',
  'dashboard',
  'orderCounts',
  'products',
  'notices',
  'payments',
  'report',
  ...ORDER_STATUSES.map((status) => `orders:${status}` as const),
  ...THREAD_STATUSES.map((status) => `threads:${status}` as const),
] as const;

export type CacheKey = (typeof CACHE_KEYS)[number];

export interface CacheEntry {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

interface CacheRecord {
  appVersion: string;
  vendorId: string;
  entry: CacheEntry;
}

/** Never rejects: the cache can be refetched, so a failure costs only its offline copy. */
export interface CacheStorage {
  /** Skips records of another vendor or app version, and unreadable ones. */
  readEntries: (vendorId: string) => Promise<CacheEntry[]>;
  writeEntry: (vendorId: string, key: CacheKey, entry: CacheEntry) => Promise<unknown>;
  removeEntries: () => Promise<unknown>;
}

export function createCacheStorage({ keyValueStorage, appVersion }: Services): CacheStorage {
  const storage = createChunkedStorage(keyValueStorage);
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Writes span several rows, so they must not interleave with each other or with a removal.
  function enqueueOperation(operation: () => Promise<unknown>): Promise<unknown> {
    lastOperation = lastOperation
      .then(operation)
      .catch((error: unknown) => console.warn('cache storage operation failed', error));
    return lastOperation;
  }

  async function readEntry(vendorId: string, key: CacheKey): Promise<CacheEntry | undefined> {
    const record = JSON.parse(
      (await storage.getItem(`cache:${key}`)) ?? 'null',
    ) as CacheRecord | null;
    return record?.vendorId === vendorId && record.appVersion === appVersion
      ? record.entry
      : undefined;
  }

  return {
    readEntries: async (vendorId) => {
      const results = await Promise.allSettled(CACHE_KEYS.map((key) => readEntry(vendorId, key)));
      return results.flatMap((result) => (result.status === 'fulfilled' && result.value) || []);
    },
    writeEntry: (vendorId, key, entry) => {
      const record: CacheRecord = { appVersion, vendorId, entry };
      return enqueueOperation(() => storage.setItem(`cache:${key}`, JSON.stringify(record)));
    },
    removeEntries: () =>
      enqueueOperation(() =>
        Promise.all(CACHE_KEYS.map((key) => storage.removeItem(`cache:${key}`))),
      ),
  };
}
