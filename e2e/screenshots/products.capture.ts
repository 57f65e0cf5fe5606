import {
  fillFields,
  getButton,
  goBack,
  openNewProduct,
  openProduct,
  openTab,
} from '../support/actions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('products-no-results', async (page) => {
  await openTab(page, 'Products');
  await page.getByRole('searchbox').fill('saffron');
});

captureDemoScreen('editor', (page) => openProduct(page, 'Roasted Almonds'));

captureDemoScreen('editor-errors', async (page) => {
  await openNewProduct(page);
  await fillFields(page, { 'Price per pack': '0' });
  await getButton(page, 'Save product').click();
});

captureDemoScreen('editor-discard-sheet', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await fillFields(page, { 'Price per pack': '1250' });
  await goBack(page);
});

captureDemoScreen('editor-bottom', async (page) => {
  await openProduct(page, 'Dried Figs');
  await getButton(page, 'Add another pack size').scrollIntoViewIfNeeded();
});

captureDemoScreen('editor-pack-size', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await getButton(page, 'Add another pack size').click();
  await fillFields(page, { 'Pack size': '250', 'Price per pack': '620' });
});

captureDemoScreen('editor-delete-sheet', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await getButton(page, 'Delete product').click();
});

captureDemoScreen('stock-adjust-sheet', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await getButton(page, 'Adjust stock').click();
  await fillFields(page, { 'packs received': '24', 'Note (optional)': 'January delivery' });
});

captureDemoScreen('stock-history', async (page) => {
  await openProduct(page, 'Dried Figs');
  await getButton(page, 'Stock history').click();
});
