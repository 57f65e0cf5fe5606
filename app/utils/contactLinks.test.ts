import { buildCallUrl, buildMapsUrl, buildWhatsAppUrl } from './contactLinks';

it.each([
  ['0300 0000000', '+92 300 1234567', '923000000000'],
  ['۰۳۰۰ ۰۰۰۰۰۰۰', '+92 300 1234567', '923000000000'],
  ['+91 90000 00142', '+92 300 1234567', '919000000142'],
  ['0091 90000-00142', '+92 300 1234567', '919000000142'],
  ['90000 00142', '90000 00100', '919000000142'],
])(
  'links %s, in a shop with the phone %s, to WhatsApp number %s',
  (phone, shopPhone, expectedNumber) => {
    expect(buildWhatsAppUrl(phone, shopPhone, 'en-IN')).toBe(`https://wa.me/${expectedNumber}`);
  },
);

it('builds no WhatsApp link for an impossible number', () => {
  expect(buildWhatsAppUrl('123', '+91 90000 00100', 'en-IN')).toBeUndefined();
});

it('keeps dialler codes out of a call link', () => {
  expect(buildCallUrl('*21*+91 90000 00142#')).toBe('tel:21+919000000142');
});

it('keeps an address as one query value', () => {
  expect(buildMapsUrl('#4 A&B Road')).toMatch(/\?q=%234%20A%26B%20Road$/);
});
