import { createChunkedStorage, MAX_CHUNK_COUNT, MAX_CHUNK_LENGTH } from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LONG_VALUE = 'काजू'.repeat(MAX_CHUNK_LENGTH);

function createStorage() {
  const rows = new Map();
  const storage = createChunkedStorage({
    getItem: async (key) => rows.get(key)?.toString() ?? null,
    setItem: async (key, value) => void rows.set(key, Buffer.from(value)),
    removeItem: async (key) => void rows.delete(key),
  });
  return { rows, storage };
}

it.each([
  ['a short value', 'almonds'],
  ['a long value', LONG_VALUE],
  ['an emoji on a chunk boundary', `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🥜`],
])('reads back %s', async (_description, value) => {
  const { storage } = createStorage();

  await storage.setItem('key', value);

  expect(await storage.getItem('key')).toBe(value);
});

it('keeps every row within the limit of Android', async () => {
  const { rows, storage } = createStorage();

  await storage.setItem('key', LONG_VALUE);

  expect(Math.max(...[...rows.values()].map((row) => row.length))).toBeLessThan(
    ANDROID_ROW_LIMIT_BYTES,
  );
});

it('drops a value that exceeds the chunk limit, and the value before it', async () => {
  const { storage } = createStorage();
  await storage.setItem('key', 'outdated');

  await storage.setItem('key', 'a'.repeat(MAX_CHUNK_LENGTH * MAX_CHUNK_COUNT + 1));

  expect(await storage.getItem('key')).toBeNull();
});

it('removes every row of a value', async () => {
  const { rows, storage } = createStorage();
  await storage.setItem('key', LONG_VALUE);

  await storage.removeItem('key');

  expect(rows.size).toBe(0);
});
