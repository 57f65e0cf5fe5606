import { fillFields, getButton, goBack, openProduct, openTab } from '../support/actions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('products-no-results', async (page) => {
  await openTab(page, 'Products');
  await page.getByRole('searchbox').fill('saffron');
});

captureDemoScreen('editor', (page) => openProduct(page, 'Roasted Almonds'));

captureDemoScreen('editor-errors', async (page) => {
  await openTab(page, 'Products');
  await getButton(page, 'Add').click();
  await fillFields(page, { 'Price per pack': '0' });
  await getButton(page, 'Save product').click();
});

captureDemoScreen('editor-discard-sheet', async (page) => {
  await openProduct(page, 'Roasted Almonds');
  await fillFields(page, { 'Price per pack': '1250' });
  await goBack(page);
});
