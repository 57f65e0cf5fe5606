import { screen, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes';
import { buildProduct, renderApp } from '../../dev/testing';

it('does not request the permission while the shop has no product', async () => {
  const push = createFakePush('undetermined');

  await renderApp({ services: { push } });

  await screen.findByText('Add your first product');
  expect(await push.getPermission()).toBe('undetermined');
});

it('requests the permission once the shop has a product', async () => {
  const push = createFakePush('undetermined');

  await renderApp({ services: { push }, products: [buildProduct()] });

  await waitFor(async () => expect(await push.getPermission()).toBe('granted'));
});
