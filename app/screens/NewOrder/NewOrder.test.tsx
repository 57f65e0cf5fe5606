import { screen } from '@testing-library/react-native';

import {
  buildOrder,
  buildProduct,
  fillFields,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../../dev/testing';

const ALMONDS = buildProduct();
const FIGS = buildProduct({ name: 'Dried Figs', priceMinor: 570_00 });
const CUSTOMER_FIELDS = {
  'Customer name': 'Imran Sheikh',
  Phone: '+91 90000 00143',
  'Delivery address': '8 Mosque Road',
};

async function renderNewOrder(options?: RenderOptions) {
  const app = await renderApp({ products: [FIGS, ALMONDS], ...options });
  await openTab('Orders');
  await pressButton('New order');
  return app;
}

async function addProducts(...names: string[]) {
  await pressButton('Add products');
  for (const name of names) {
    await pressControl('checkbox', new RegExp(name));
  }
  await pressButton('Done');
}

describe('the cart', () => {
  it('totals stepped and typed quantities with the delivery fee', async () => {
    await renderNewOrder();
    await addProducts('Roasted Almonds', 'Dried Figs');

    await pressButton('One more Roasted Almonds');
    await fillFields({ 'Packs of Dried Figs': '3', 'Delivery fee (optional)': '60' });

    expect(await screen.findByText('₹4,170.00')).toBeOnTheScreen();
  });

  it('removes only the line that is stepped below one pack', async () => {
    await renderNewOrder();
    await addProducts('Roasted Almonds', 'Dried Figs');
    await fillFields({ 'Packs of Dried Figs': '3' });

    await pressButton('One fewer Roasted Almonds');

    expect(screen.getByLabelText(/^Packs of/)).toHaveDisplayValue('3');
  });

  it('flags a quantity that stock cannot cover', async () => {
    await renderNewOrder();
    await addProducts('Roasted Almonds');

    await fillFields({ 'Packs of Roasted Almonds': '11' });

    expect(await screen.findByText('Only 10 in stock')).toBeOnTheScreen();
  });

  it.each([
    ['deleted', []],
    ['archived', [{ ...FIGS, archived: true }]],
  ])('marks a line whose product was %s meanwhile', async (_change, products) => {
    const { server } = await renderNewOrder();
    await addProducts('Dried Figs');

    server.state.products = products;
    server.live.publishEvent({ type: 'product', id: FIGS.id });

    expect(await screen.findByText(/Dried Figs.*No longer on sale/)).toBeOnTheScreen();
  });

  it('offers hidden products but not archived ones', async () => {
    await renderNewOrder({
      products: [
        { ...FIGS, visible: false },
        { ...ALMONDS, archived: true },
      ],
    });

    await pressButton('Add products');

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/Dried Figs/);
  });

  it('asks before it is discarded', async () => {
    await renderNewOrder();
    await addProducts('Dried Figs');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

it('fills in a past customer', async () => {
  const pastOrder = buildOrder({ status: 'Delivered' });
  await renderNewOrder({ orders: [pastOrder] });

  await pressButton('Past customers');
  await pressButton(/Meera Nair/);

  expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue(pastOrder.customerName);
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue(pastOrder.customerPhone);
  expect(screen.getByLabelText('Delivery address')).toHaveDisplayValue(pastOrder.deliveryAddress);
});

describe('placing the order', () => {
  it('is blocked without a product', async () => {
    await renderNewOrder();

    await pressButton('Place order');

    expect(await screen.findByText('Add at least one product')).toBeOnTheScreen();
  });

  it('is blocked by a quantity of 0', async () => {
    await renderNewOrder();
    await addProducts('Dried Figs');
    await fillFields({ 'Packs of Dried Figs': '0' });

    await pressButton('Place order');

    expect(await screen.findByText('Enter at least 1 pack')).toBeOnTheScreen();
  });

  it('succeeds from the same form after a failure', async () => {
    const { server } = await renderNewOrder({
      setUpFaults: (faults) => faults.failRequests('POST /orders'),
    });
    await addProducts('Dried Figs');
    await fillFields(CUSTOMER_FIELDS);
    await pressButton('Place order');
    await screen.findByText('Something went wrong');

    server.faults.clear();
    await pressButton('Place order');

    await screen.findByRole('button', { name: 'Confirm order' });
    expect(server.state.orders).toMatchObject([
      { customerName: 'Imran Sheikh', totalMinor: 570_00 },
    ]);
  });
});
