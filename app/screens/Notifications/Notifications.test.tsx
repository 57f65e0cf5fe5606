import { screen, waitFor } from '@testing-library/react-native';

import {
  buildNotice,
  buildOrder,
  buildProduct,
  buildThread,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const RECORDS = {
  orders: [buildOrder({ id: 'order' })],
  products: [buildProduct({ id: 'product' })],
  threads: [buildThread({ id: 'thread' })],
};

async function openNotice(notice) {
  await renderApp({ ...RECORDS, notices: [notice] });
  await pressButton('Notifications, 1 unread');
  await pressButton(notice.detail);
}

it.each([
  ['newOrder', 'order', 'Order #1048'],
  ['payment', 'order', 'Order #1048'],
  ['lowStock', 'product', 'Edit product'],
  ['inquiry', 'thread', 'Meera Nair'],
] as const)('opens a %s notice’s %s', async (type, refId, expectedHeading) => {
  await openNotice(buildNotice({ type, refId }));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it.each(['newOrder', 'lowStock', 'inquiry'] as const)(
  'says when a %s notice’s record is gone',
  async (type) => {
    await openNotice(buildNotice({ type, refId: 'deleted' }));

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  },
);

it('marks an opened notice read', async () => {
  await openNotice(buildNotice({ refId: 'order' }));

  await pressButton('Back');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('marks all notices read', async () => {
  await renderApp({ notices: [buildNotice(), buildNotice()] });
  await pressButton('Notifications, 2 unread');

  await pressButton('Mark all read');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('marks only an order’s own notices read when the order is opened', async () => {
  const orderNotices = [
    buildNotice({ refId: 'order' }),
    buildNotice({ type: 'payment', refId: 'order' }),
  ];
  const { server } = await renderApp({ ...RECORDS, notices: [...orderNotices, buildNotice()] });

  await pressButton(/#1048/);

  await waitFor(() =>
    expect(server.state.notices.map(({ read }) => read)).toEqual([true, true, false]),
  );
});
