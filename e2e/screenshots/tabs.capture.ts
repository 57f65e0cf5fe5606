import { openTab, TAB_NAMES } from '../support/actions';
import { captureDemoScreen } from './captureScreen';

for (const tab of TAB_NAMES) {
  captureDemoScreen(tab.toLowerCase(), (page) => openTab(page, tab));
}
