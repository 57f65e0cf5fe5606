import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, renderProductEditor, selectOption } from '../../../dev/testing';

it.each([
  ['Received', 'packs received', '14 packs'],
  ['Counted', 'packs on the shelf', '4 packs'],
  ['Spoiled', 'packs spoiled', '6 packs'],
])('previews the balance of 10 after %s 4', async (reason, label, expectedBalance) => {
  await renderProductEditor();
  await pressButton('Adjust stock');

  await selectOption(reason);
  await fillFields({ [label]: '4' });

  expect(screen.getByText(expectedBalance)).toBeOnTheScreen();
});

it('shows the adjusted stock in the editor', async () => {
  await renderProductEditor();
  await pressButton('Adjust stock');

  await pressButton('One pack more');
  await pressButton('Save');

  expect(await screen.findByDisplayValue('11')).toHaveAccessibleName('Stock in packs');
});

it('blocks spoiling more packs than are in stock', async () => {
  await renderProductEditor();
  await pressButton('Adjust stock');

  await selectOption('Spoiled');
  await fillFields({ 'packs spoiled': '11' });
  await pressButton('Save');

  expect(await screen.findByText('Only 10 in stock')).toBeOnTheScreen();
});

it('keeps the count when the server is unreachable', async () => {
  const { server } = await renderProductEditor();
  server.faults.failRequests('POST /products/:id/stock-changes', 503);
  await pressButton('Adjust stock');

  await fillFields({ 'packs received': '24' });
  await pressButton('Save');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('packs received')).toHaveDisplayValue('24');
});
