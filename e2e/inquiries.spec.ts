import { insertMessage } from '../dev/storefront/contract';
import {
  fillFields,
  getButton,
  getHeading,
  getText,
  goBack,
  openThread,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 11: replying to a thread leaves it read and shows the reply’s time', async ({
  page,
  shop,
  api,
}) => {
  const threadId = await shop.askQuestion('Are the dates pitted?');
  await signIn(page, shop.credentials);
  await expect(page.getByRole('tab', { name: 'Inquiries, 1 waiting' })).toBeVisible();
  await openThread(page, 'Meera Nair');

  await fillFields(page, { 'Write a reply': 'Yes, they are.' });
  await getButton(page, 'Send').click();

  await expect(getText(page, /^Yes, they are\.\d+:\d\d/).last()).toBeVisible();
  await goBack(page);
  await expect(getText(page, 'You’re all caught up')).toBeVisible();
  expect(await api.getThread(threadId)).toMatchObject({ unreadForVendor: 0 });
});

test('a customer’s message appears live and reopens a resolved thread', async ({
  page,
  shop,
  database,
}) => {
  const threadId = await shop.askQuestion('Are the dates pitted?');
  await signIn(page, shop.credentials);
  await openThread(page, 'Meera Nair');
  await getButton(page, 'Resolve').click();
  await expect(getButton(page, 'Reopen')).toBeVisible();

  await insertMessage(database, { threadId, text: 'And the apricots?' });

  await expect(getText(page, 'And the apricots?')).toBeVisible();
  await expect(getButton(page, 'Resolve')).toBeVisible();
});

test('a low-stock notice opens its product from the bell', async ({ page, shop }) => {
  await shop.placeOrder(await shop.createProduct({ stockPacks: 8 }), 5, ['Confirmed']);
  await signIn(page, shop.credentials);

  await getButton(page, /^Notifications/).click();
  await getButton(page, /Roasted Almonds is running low/).click();

  await expect(getHeading(page, 'Edit product')).toBeVisible();
});
