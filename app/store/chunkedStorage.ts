import type { KeyValueStorage } from '@/services';

// Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes as UTF-8.
export const MAX_CHUNK_LENGTH = 500_000;
export const MAX_CHUNK_COUNT = 8;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 form.
    const splitsPair = /[\udc00-\udfff]/.test(value.charAt(end));
    const chunk = value.slice(start, splitsPair ? end - 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

function getTailKeys(key: string, tailCount: number): string[] {
  return Array.from({ length: tailCount }, (_, index) => `${key}:${index + 1}`);
}

/**
 * Spreads a long value over several rows. The first row starts with one digit, the number of
 * further rows. A value that needs more than `MAX_CHUNK_COUNT` rows is not stored.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  async function getItem(key: string): Promise<string | null> {
    const head = await storage.getItem(key);
    if (head === null) {
      return null;
    }
    const tailKeys = getTailKeys(key, Number(head.charAt(0)));
    const tail = await Promise.all(tailKeys.map((tailKey) => storage.getItem(tailKey)));
    return head.slice(1) + tail.join('');
  }

  async function setItem(key: string, value: string): Promise<void> {
    const [head = '', ...tail] = splitIntoChunks(value);
    if (tail.length > 0) {
      // An interrupted write then reads as no value, and never as a mix of two.
      await removeItem(key);
    }
    if (tail.length < MAX_CHUNK_COUNT) {
      await Promise.all(
        getTailKeys(key, tail.length).map((tailKey, index) =>
          storage.setItem(tailKey, tail[index] ?? ''),
        ),
      );
      await storage.setItem(key, `${tail.length}${head}`);
    }
  }

  async function removeItem(key: string): Promise<void> {
    await storage.removeItem(key);
    await Promise.all(
      getTailKeys(key, MAX_CHUNK_COUNT - 1).map((tailKey) => storage.removeItem(tailKey)),
    );
  }

  return { getItem, setItem, removeItem };
}
