import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, renderProductEditor } from '../../../dev/testing';

/** The vendor edits the name; another phone then changes the name and the price. */
async function renderConcurrentEdit() {
  const app = await renderProductEditor();
  await fillFields({ Name: 'Smoked Almonds' });
  const [product] = app.server.state.products;
  Object.assign(product, { name: 'Salted Almonds', priceMinor: 1300_00 });
  app.server.live.publishEvent({ type: 'product', id: product.id });
  await screen.findByDisplayValue('1300.00');
  return app;
}

it('saves the edited field and keeps the other phone’s change to an untouched one', async () => {
  const { server } = await renderConcurrentEdit();

  await pressButton('Save product');

  await screen.findByText('Smoked Almonds saved');
  expect(server.state.products).toMatchObject([{ name: 'Smoked Almonds', priceMinor: 1300_00 }]);
});

it('still asks before discarding the edit', async () => {
  await renderConcurrentEdit();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
