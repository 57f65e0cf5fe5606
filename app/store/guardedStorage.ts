import type { KeyValueStorage } from '@/services';

/**
 * Refuses to overwrite a key that could not be read. After a failed read, redux-persist starts from
 * the initial state and would otherwise store that over the unread value.
 */
export function createGuardedStorage(storage: KeyValueStorage): KeyValueStorage {
  const readKeys = new Set<string>();

  return {
    getItem: async (key) => {
      const value = await storage.getItem(key);
      readKeys.add(key);
      return value;
    },
    setItem: async (key, value) => {
      if (!readKeys.has(key)) {
        throw new Error(`cannot write storage key "${key}": its stored value was never read`);
      }
      await storage.setItem(key, value);
    },
    removeItem: (key) => storage.removeItem(key),
  };
}
