import { fillFields, getButton } from '../support/actions';
import { openNewOrder, pickProducts } from '../support/newOrderActions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('new-order', async (page) => {
  await openNewOrder(page);
  await pickProducts(page, ['Dried Apricots', 'Dried Figs']);
  await getButton(page, 'Done').click();
  await getButton(page, 'One more Dried Apricots').click();
  await fillFields(page, { 'Packs of Dried Figs': '12', 'Customer name': 'Meera Nair' });
});

captureDemoScreen('new-order-errors', async (page) => {
  await openNewOrder(page);
  await getButton(page, 'Place order').click();
});

captureDemoScreen('new-order-products-sheet', async (page) => {
  await openNewOrder(page);
  await pickProducts(page, ['Dried Apricots']);
});

captureDemoScreen('new-order-customers-sheet', async (page) => {
  await openNewOrder(page);
  await getButton(page, 'Past customers').click();
});
