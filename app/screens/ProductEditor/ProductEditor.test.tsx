import { screen } from '@testing-library/react-native';

import {
  buildProduct,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  type RenderOptions,
} from '../../../dev/testing';

async function renderProductEditor(options?: RenderOptions) {
  const app = await renderApp({ products: [buildProduct()], ...options });
  await openTab('Products');
  await pressButton(/Roasted Almonds/);
  return app;
}

it('creates a product with its price in exact minor units', async () => {
  const { server } = await renderApp();
  await pressButton('Add product');

  await fillFields({
    Name: 'Dried Figs',
    'Pack size': '250',
    'Price per pack': '1,150.10',
    'Stock in packs': '12',
  });
  await pressButton('Dried fruit');
  await pressButton('Save product');

  expect(await screen.findByText('Dried Figs saved')).toBeOnTheScreen();
  expect(server.state.products).toMatchObject([
    {
      name: 'Dried Figs',
      category: 'driedFruit',
      packSize: 250,
      priceMinor: 1150_10,
      stockPacks: 12,
    },
  ]);
});

it.each([
  ['Name', '', 'Enter the product’s name'],
  ['Price per pack', '0', 'Enter a price above 0'],
  ['Price per pack', '12.345', 'Use at most 2 decimals'],
  ['Pack size', '0', 'Enter a size above 0'],
  ['Stock in packs', '-1', 'This can’t be below 0'],
])('blocks saving when %s is "%s"', async (label, value, expectedError) => {
  await renderProductEditor();

  await fillFields({ [label]: value });
  await pressButton('Save product');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('shows the server’s error for a duplicate name', async () => {
  const { server } = await renderProductEditor();
  const message = 'You already have a product with this name';
  server.faults.refuse('PATCH /products/:id', {
    code: 'duplicateName',
    message,
    fieldErrors: { name: message },
  });

  await fillFields({ Name: 'Dried Figs' });
  await pressButton('Save product');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps what was typed when the server is unreachable', async () => {
  const { server } = await renderProductEditor();
  server.faults.fail('PATCH /products/:id', 503);

  await fillFields({ Name: 'Smoked Almonds' });
  await pressButton('Save product');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Smoked Almonds');
});

it('asks before discarding changes', async () => {
  await renderProductEditor();
  await fillFields({ Name: 'Smoked Almonds' });

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('closes an unchanged form without asking', async () => {
  await renderProductEditor();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Products' })).toBeOnTheScreen();
});
