import { STRESS_CREDENTIALS } from '../../dev/demo/stressShop';
import { getButton } from '../support/actions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('payments', (page) => getButton(page, /Payments$/).click());

captureDemoScreen('payments-dates-sheet', async (page) => {
  await getButton(page, /Payments$/).click();
  await getButton(page, 'Choose dates').click();
});

captureDemoScreen('payments-calendar-sheet', async (page) => {
  await getButton(page, /Payments$/).click();
  await getButton(page, 'Choose dates').click();
  await getButton(page, /^From/).click();
});

captureDemoScreen(
  'payments-empty',
  async (page) => {
    await getButton(page, /Payments$/).click();
    await getButton(page, 'Card').click();
  },
  STRESS_CREDENTIALS,
);
