import { screen } from '@testing-library/react-native';

import { buildProduct, fillFields, openTab, pressButton, renderApp } from '../../../dev/testing';

const PRODUCTS = [
  buildProduct({ name: 'Almonds' }),
  buildProduct({ name: 'Cashews', visible: false }),
  buildProduct({ name: 'Dates', visible: false, archived: true, stockPacks: 0 }),
  buildProduct({ name: 'Figs', stockPacks: 3, lowStockThreshold: 3 }),
  buildProduct({ name: 'Walnuts', stockPacks: 0 }),
];

async function renderProducts(products = PRODUCTS) {
  await renderApp({ products });
  await openTab('Products');
  await screen.findByText(/^\d+ products?/);
}

function getListedNames() {
  return PRODUCTS.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

it.each([
  ['All', ['Almonds', 'Cashews', 'Figs', 'Walnuts']],
  ['Low stock', ['Figs', 'Walnuts']],
  ['Hidden', ['Cashews', 'Dates']],
])('lists under %s the products %j', async (filter, expectedNames) => {
  await renderProducts();

  await pressButton(filter);

  expect(getListedNames()).toEqual(expectedNames);
});

it('counts the products and the low ones, without the archived', async () => {
  await renderProducts();

  expect(screen.getByText('4 products · 2 running low')).toBeOnTheScreen();
});

it('finds a product by part of its name', async () => {
  await renderProducts();

  await fillFields({ 'Search products': 'NUT' });

  expect(getListedNames()).toEqual(['Walnuts']);
});

it('says when a search finds nothing', async () => {
  await renderProducts();

  await fillFields({ 'Search products': 'saffron' });

  expect(screen.getByText('No products found')).toBeOnTheScreen();
});

it('clears the search on leaving the tab', async () => {
  await renderProducts();
  await fillFields({ 'Search products': 'saffron' });

  await openTab('Dashboard');
  await openTab('Products');

  expect(screen.getByLabelText('Search products')).toHaveDisplayValue('');
});

it('keeps the search while one of its results is open', async () => {
  await renderProducts();
  await fillFields({ 'Search products': 'fig' });

  await pressButton(/Figs/);
  await pressButton('Back');

  expect(await screen.findByLabelText('Search products')).toHaveDisplayValue('fig');
});
