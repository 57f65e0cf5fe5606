import { createFakeServices } from '../../dev/fakes';
import { buildOrder, buildVendor } from '../../dev/testing/factories';
import {
  createStore,
  endSession,
  queuePayment,
  queueTransition,
  rejectEntry,
  selectHasStorageFailed,
  selectOutboxEntries,
  selectRejections,
  setSession,
} from '.';

const SESSION = { token: 'token', vendor: buildVendor() };
const PAYMENT = { amountMinor: 100, method: 'card', idempotencyKey: 'key-1' };
const ERROR = { code: 'orderCancelled', message: 'This order was cancelled' };

async function startStore(services = createFakeServices({ serverUrl: '' })) {
  const { store, persistor } = createStore(services);
  await new Promise((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  store.dispatch(setSession(SESSION));
  return { store, services, getEntries: () => selectOutboxEntries(store.getState()) };
}

function breakStorage(services, methodName) {
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation();
  const keyValueStorage = {
    ...services.keyValueStorage,
    [methodName]: () => Promise.reject(new Error('disk I/O error')),
  };
  return { ...services, keyValueStorage };
}

it('queues a repeated transition once', async () => {
  const { store, getEntries } = await startStore();
  const order = buildOrder();

  await store.dispatch(queueTransition(order, { status: 'Confirmed' }));
  await store.dispatch(queueTransition(order, { status: 'Confirmed' }));

  expect(getEntries()).toHaveLength(1);
});

it('hides the entries of one vendor from the next', async () => {
  const { store, getEntries } = await startStore();
  await store.dispatch(queuePayment(buildOrder(), PAYMENT));

  store.dispatch(endSession('signedOut'));
  store.dispatch(setSession({ token: 'other-token', vendor: buildVendor() }));

  expect(getEntries()).toEqual([]);
});

it('keeps the stored entries through a launch that cannot read them', async () => {
  const { store, services } = await startStore();
  await store.dispatch(queuePayment(buildOrder(), PAYMENT));

  const failedLaunch = await startStore(breakStorage(services, 'getItem'));
  await failedLaunch.store.dispatch(queueTransition(buildOrder(), { status: 'Confirmed' }));

  expect((await startStore(services)).getEntries()).toMatchObject([{ id: 'key-1' }]);
});

it('reports an entry that could not be stored', async () => {
  const { store } = await startStore(
    breakStorage(createFakeServices({ serverUrl: '' }), 'setItem'),
  );

  await store.dispatch(queuePayment(buildOrder(), PAYMENT));

  expect(selectHasStorageFailed(store.getState())).toBe(true);
});

describe('a rejection', () => {
  async function rejectEntryAt(index) {
    const { store, getEntries } = await startStore();
    const order = buildOrder();
    await store.dispatch(queuePayment(order, PAYMENT));
    await store.dispatch(queueTransition(order, { status: 'Confirmed' }));
    await store.dispatch(queueTransition(order, { status: 'Dispatched' }));
    store.dispatch(rejectEntry({ entry: getEntries()[index], error: ERROR }));
    return { store, getEntries };
  }

  it('of a payment leaves the transitions of its order queued', async () => {
    const { getEntries } = await rejectEntryAt(0);

    expect(getEntries().map(({ change }) => change.request.status)).toEqual([
      'Confirmed',
      'Dispatched',
    ]);
  });

  it('of a transition leaves only the payments of its order queued', async () => {
    const { getEntries } = await rejectEntryAt(1);

    expect(getEntries()).toMatchObject([{ id: 'key-1' }]);
  });

  it('names the transitions that it dropped', async () => {
    const { store } = await rejectEntryAt(1);

    expect(selectRejections(store.getState())).toMatchObject([{ droppedStatuses: ['Dispatched'] }]);
  });
});
