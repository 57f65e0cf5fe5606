import { openTab } from '../support/actions';
import { captureDemoScreen } from './captureScreen';

for (const tab of ['Dashboard', 'Orders', 'Products', 'Inquiries', 'Settings'] as const) {
  captureDemoScreen(tab.toLowerCase(), (page) => openTab(page, tab));
}
