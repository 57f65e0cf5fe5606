import type { Credentials, SaveShopRequest } from '@/api/generated';

export const DEMO_CREDENTIALS: Credentials = {
  email: 'owner@example.com',
  password: 'anjeer-demo',
};

export const DEMO_SHOP = {
  name: 'Kashmir Dry Fruits',
  phone: '+91 90000 00100',
  email: DEMO_CREDENTIALS.email,
  addressText: '22 Market Road, Bengaluru',
  lat: 12.9647,
  lng: 77.5768,
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
  defaultLowStock: 5,
} satisfies SaveShopRequest;

export const DELIVERY_FEE_MINOR = 60_00;
