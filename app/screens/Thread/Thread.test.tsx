import { screen, waitFor } from '@testing-library/react-native';

import {
  buildMessage,
  buildOrder,
  buildThread,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  type RenderOptions,
  renderOrderDetail,
  retryWithoutFaults,
} from '../../../dev/testing';

const ORDER = buildOrder();

async function renderThread(thread = buildThread(), options?: RenderOptions) {
  const app = await renderApp({
    threads: [thread],
    messages: [buildMessage(thread)],
    orders: [ORDER],
    ...options,
  });
  await openTab('Inquiries');
  await pressButton(thread.status);
  await pressButton(/Meera Nair/);
  return app;
}

it('cannot send a blank reply', async () => {
  await renderThread();

  await fillFields({ 'Write a reply': '   ' });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps the text of a failed reply', async () => {
  const { server } = await renderThread();
  server.faults.failRequests('POST /threads/:id/messages');

  await fillFields({ 'Write a reply': 'By 5 pm.' });
  await pressButton('Send');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('By 5 pm.');
});

it('retries a reply whose response was lost without a duplicate', async () => {
  const { server } = await renderThread();
  server.faults.dropResponses('POST /threads/:id/messages');
  await fillFields({ 'Write a reply': 'By 5 pm.' });
  await pressButton('Send');
  await screen.findByText(/This needs a connection/);

  await retryWithoutFaults(server);

  await waitFor(() => expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(''));
  expect(server.state.messages).toMatchObject([{ text: 'By 5 pm.' }, { from: 'customer' }]);
});

it('leaves the thread unread when its messages cannot be shown', async () => {
  const { server } = await renderThread(buildThread(), {
    setUpFaults: (faults) => faults.failRequests('GET /threads/:id/messages'),
  });

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(server.state.threads).toMatchObject([{ unreadForVendor: 1 }]);
});

it('loads older messages under their own day', async () => {
  const thread = buildThread();
  const olderMessage = buildMessage(thread, { text: 'Hello!', sentAt: '2025-03-04T06:00:00Z' });
  await renderThread(thread, { pageSize: 1, messages: [buildMessage(thread), olderMessage] });

  await pressButton('Load more');

  expect(await screen.findByText('Hello!')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '4 Mar 2025' })).toBeOnTheScreen();
});

it.each([
  ['Resolve', 'Open', 'Resolved'],
  ['Reopen', 'Resolved', 'Open'],
] as const)('%s changes the status from %s to %s', async (action, status, expectedStatus) => {
  await renderThread(buildThread({ status }));

  await pressButton(action);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

it('links one of the customer’s orders', async () => {
  const { server } = await renderThread();

  await pressButton('Link an order');
  await pressButton(/#1048/);

  expect(await screen.findByText('Order #1048')).toBeOnTheScreen();
  expect(server.state.threads).toMatchObject([{ orderId: ORDER.id }]);
});

it('unlinks the order', async () => {
  await renderThread(buildThread({ orderId: ORDER.id }));

  await pressButton('Unlink order');

  expect(await screen.findByRole('button', { name: 'Link an order' })).toBeOnTheScreen();
});

it('opens the linked order', async () => {
  await renderThread(buildThread({ orderId: ORDER.id }));

  await pressButton(/Order #1048/);

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});

it('opens from the linked order', async () => {
  await renderOrderDetail(ORDER, { threads: [buildThread({ orderId: ORDER.id })] });

  await pressButton(/Could it reach me/);

  expect(await screen.findByLabelText('Write a reply')).toBeOnTheScreen();
});
