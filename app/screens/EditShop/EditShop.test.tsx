import { screen } from '@testing-library/react-native';

import type { Shop } from '@/api';

import { buildShop, fillFields, openTab, pressButton, renderApp } from '../../../dev/testing';

async function renderEditShop(shop: Shop = buildShop()) {
  const app = await renderApp({ shop });
  await openTab('Settings');
  await pressButton(/Kashmir Dry Fruits/);
  return app;
}

it('saves the edited field and keeps the rest, the pin included', async () => {
  const shop = buildShop({ lat: 0, lng: 77.5 });
  const { server } = await renderEditShop(shop);

  await fillFields({ 'Shop name': 'Valley Nuts' });
  await pressButton('Save changes');

  await screen.findByText('Shop profile saved');
  expect(server.state.shop).toEqual({ ...shop, name: 'Valley Nuts' });
});

it('explains why a locked currency cannot change', async () => {
  await renderEditShop(buildShop({ currencyLocked: true }));

  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
  expect(screen.getByText(/The currency is fixed/)).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await renderEditShop();
  await fillFields({ 'Shop name': 'Valley Nuts' });

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe('after another phone changes an edited and an untouched field', () => {
  async function renderConcurrentEdit() {
    const shop = buildShop();
    const app = await renderEditShop(shop);
    await fillFields({ 'Shop name': 'Valley Nuts' });
    app.server.state.shop = { ...shop, name: 'Hill Nuts', addressText: '5 Lake Road' };
    app.server.live.publishEvent({ type: 'shop', id: shop.id });
    await screen.findByDisplayValue('5 Lake Road');
    return app;
  }

  it('saves the edited field and keeps the other change', async () => {
    const { server } = await renderConcurrentEdit();

    await pressButton('Save changes');

    await screen.findByText('Shop profile saved');
    expect(server.state.shop).toMatchObject({ name: 'Valley Nuts', addressText: '5 Lake Road' });
  });

  it('still asks before discarding the edit', async () => {
    await renderConcurrentEdit();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
