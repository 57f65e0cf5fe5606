import { fillFields, getButton, getText, openThread } from '../support/actions';
import { captureDemoScreen } from './captureScreen';

captureDemoScreen('thread', async (page) => {
  // Other captures show this thread as unread, so the request is left unanswered.
  await page.route('**/threads/*/read', () => undefined);
  await openThread(page, 'Meera Nair');
});

captureDemoScreen('thread-reply-failed', async (page) => {
  await openThread(page, 'Sana Mirza');
  await getText(page, 'Any news?').waitFor();
  await page.context().setOffline(true);
  await fillFields(page, { 'Write a reply': 'Shall I keep ten packs aside for you?' });
  await getButton(page, 'Send').click();
  await getButton(page, 'Retry').waitFor();
});

captureDemoScreen('thread-link-sheet', async (page) => {
  await openThread(page, 'Sana Mirza');
  await getButton(page, 'Link an order').click();
});

captureDemoScreen('notifications', (page) => getButton(page, /^Notifications/).click());
