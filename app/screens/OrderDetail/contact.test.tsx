import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  buildOrder,
  buildPayment,
  buildShop,
  pressButton,
  pressControl,
  renderOrderDetail,
} from '../../../dev/testing';

it('calls the customer', async () => {
  const { services } = await renderOrderDetail();

  await pressButton('Call customer');

  expect(services.links.openedUrls).toEqual(['tel:+919000000142']);
});

it('gives a national number the shop’s country code for WhatsApp', async () => {
  const { services } = await renderOrderDetail(buildOrder({ customerPhone: '0300 0000000' }), {
    shop: buildShop({ phone: '+92 301 2345678' }),
  });

  await pressButton('Message on WhatsApp');

  expect(services.links.openedUrls).toEqual(['https://wa.me/923000000000']);
});

it('opens the address in maps', async () => {
  const { services } = await renderOrderDetail(buildOrder({ deliveryAddress: '#4 Mill Road' }));

  await pressControl('link', /Mill Road/);

  expect(services.links.openedUrls).toEqual(['https://maps.apple.com/?q=%234%20Mill%20Road']);
});

it('says when no app can open a link', async () => {
  const links = {
    ...createFakeServices().links,
    openUrl: () => Promise.reject(new Error('no handler')),
  };
  await renderOrderDetail(buildOrder(), { services: { links } });

  await pressButton('Call customer');

  expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});

it('shares a receipt with the items and the balance', async () => {
  const { services } = await renderOrderDetail(buildOrder({ payments: [buildPayment()] }));

  await pressButton('Share receipt');

  const [receipt] = services.sharing.sharedTexts;
  expect(receipt).toContain('2 × Roasted Almonds (500 g): ₹2,400.00');
  expect(receipt).toContain('Due: ₹1,400.00');
});
