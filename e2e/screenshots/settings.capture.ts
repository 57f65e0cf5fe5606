import { getButton, openTab } from '../support/actions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('settings-sign-out-sheet', async (page) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
});
