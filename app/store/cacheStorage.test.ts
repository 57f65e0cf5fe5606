import { createFakeServices } from '../../dev/fakes';
import { createCacheStorage } from './cacheStorage';

const ENTRY = { endpointName: 'getShop', value: { name: 'Kashmir Dry Fruits' } };

async function createFilledServices() {
  const services = createFakeServices({ serverUrl: '' });
  await createCacheStorage(services).writeEntry('vendor-1', 'shop', ENTRY);
  return services;
}

it('reads an entry back for its vendor', async () => {
  const services = await createFilledServices();

  expect(await createCacheStorage(services).readEntries('vendor-1')).toEqual([ENTRY]);
});

it('withholds an entry from another vendor', async () => {
  const services = await createFilledServices();

  expect(await createCacheStorage(services).readEntries('vendor-2')).toEqual([]);
});

it('discards an entry after an app upgrade', async () => {
  const services = await createFilledServices();

  expect(
    await createCacheStorage({ ...services, appVersion: '99.0.0' }).readEntries('vendor-1'),
  ).toEqual([]);
});

it('skips a corrupt record and keeps the others', async () => {
  const services = await createFilledServices();
  await services.keyValueStorage.setItem('cache:products', '0{"appVersion":');

  expect(await createCacheStorage(services).readEntries('vendor-1')).toEqual([ENTRY]);
});

it('removes an entry whose write is still in flight', async () => {
  const cacheStorage = createCacheStorage(createFakeServices({ serverUrl: '' }));

  void cacheStorage.writeEntry('vendor-1', 'shop', ENTRY);
  await cacheStorage.removeEntries();

  expect(await cacheStorage.readEntries('vendor-1')).toEqual([]);
});
