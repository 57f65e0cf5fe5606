import { screen } from '@testing-library/react-native';

import {
  buildProduct,
  buildShop,
  fillFields,
  pressButton,
  renderProductEditor,
  selectOption,
} from '../../../dev/testing';

const TURKISH_OPTIONS = {
  shop: buildShop({ currency: 'TRY' }),
  services: { locale: { languageTag: 'tr-TR', currency: 'TRY', timeZone: 'Europe/Istanbul' } },
};

it('shows the price per kg of a weighed pack', async () => {
  await renderProductEditor();

  await fillFields({ 'Pack size': '250', 'Price per pack': '570' });

  expect(screen.getByText('₹2,280.00 per kg')).toBeOnTheScreen();
});

it('shows no price per kg for a pack of pieces', async () => {
  await renderProductEditor();

  await selectOption('piece');

  expect(screen.queryByText(/per kg/)).not.toBeOnTheScreen();
});

it('reads a decimal comma on a Turkish phone', async () => {
  const { server } = await renderProductEditor(TURKISH_OPTIONS);

  await fillFields({ 'Price per pack': '1.249,90' });
  await pressButton('Save product');

  await screen.findByText('Roasted Almonds saved');
  expect(server.state.products).toMatchObject([{ priceMinor: 1249_90 }]);
});

it.each([249_90, 1249_90])(
  'keeps the price %d when saved unchanged on a Turkish phone',
  async (priceMinor) => {
    const { server } = await renderProductEditor({
      ...TURKISH_OPTIONS,
      products: [buildProduct({ priceMinor })],
    });

    await pressButton('Save product');

    await screen.findByText('Roasted Almonds saved');
    expect(server.state.products).toMatchObject([{ priceMinor }]);
  },
);

it('rejects decimals in a currency that has none', async () => {
  await renderProductEditor({ shop: buildShop({ currency: 'JPY', currencyExponent: 0 }) });

  await fillFields({ 'Price per pack': '1200.5' });
  await pressButton('Save product');

  expect(await screen.findByText('Enter a whole number, without decimals')).toBeOnTheScreen();
});
