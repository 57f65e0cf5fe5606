import { screen } from '@testing-library/react-native';

import {
  buildProduct,
  fillFields,
  pressButton,
  renderApp,
  renderProductEditor,
} from '../../../dev/testing';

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
  server.faults.rejectRequests('PATCH /products/:id', {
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
  server.faults.failRequests('PATCH /products/:id', 503);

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

it('adds another pack size as a new product with the size in its name', async () => {
  const { server } = await renderProductEditor();

  await pressButton('Add another pack size');
  await fillFields({ 'Pack size': '250', 'Price per pack': '620', 'Stock in packs': '6' });
  await pressButton('Save product');

  await screen.findByText('Roasted Almonds 250 g saved');
  expect(server.state.products).toMatchObject([
    { name: 'Roasted Almonds', packSize: 500 },
    { name: 'Roasted Almonds 250 g', packSize: 250, description: buildProduct().description },
  ]);
});
