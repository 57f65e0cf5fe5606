import { screen } from '@testing-library/react-native';

import { FAKE_COORDINATES } from '../../../dev/fakes';
import { fillFields, pressButton, renderApp } from '../../../dev/testing';

async function submitShop() {
  await fillFields({
    'Shop name': 'Kashmir Dry Fruits',
    'Contact phone': '+91 90000 00100',
    Address: '22 Market Road, Bengaluru',
  });
  await pressButton('Open my shop');
  await screen.findByText('Add your first product');
}

it('prefills the email, currency, time zone and threshold', async () => {
  const locale = { languageTag: 'tr-TR', currency: 'TRY', timeZone: 'Europe/Istanbul' };
  const { server } = await renderApp({ shop: null, services: { locale } });

  await submitShop();

  expect(server.state.shop).toMatchObject({
    email: 'owner@example.com',
    currency: 'TRY',
    timeZone: 'Europe/Istanbul',
    defaultLowStock: 5,
  });
});

it('names each missing field', async () => {
  await renderApp({ shop: null });

  await pressButton('Open my shop');

  expect(await screen.findByText('Enter your shop’s name')).toBeOnTheScreen();
  expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your shop’s address')).toBeOnTheScreen();
});

it('saves a currency that was found by search', async () => {
  const { server } = await renderApp({ shop: null });

  await pressButton(/^Currency/);
  await fillFields({ Search: 'dirham' });
  await pressButton(/dirham/);
  await submitShop();

  expect(server.state.shop).toMatchObject({ currency: 'AED' });
});

it('saves the pinned location', async () => {
  const { server } = await renderApp({ shop: null });

  await pressButton(/Pin my location/);
  await submitShop();

  expect(server.state.shop).toMatchObject(FAKE_COORDINATES);
});

it('skips the pin when location access is denied', async () => {
  const { server } = await renderApp({
    shop: null,
    services: { location: { getCurrentPosition: async () => ({ status: 'denied' }) } },
  });

  await pressButton(/Pin my location/);
  await screen.findByText(/Location access is off/);
  await submitShop();

  expect(server.state.shop).toMatchObject({ lat: null, lng: null });
});
