import { buildPackSizeName } from './packSizeName';

it.each([
  ['Roasted Almonds', 'Roasted Almonds 1 kg'],
  ['Roasted Almonds 500 g', 'Roasted Almonds 1 kg'],
  ['Roasted Almonds (250gm)', 'Roasted Almonds 1 kg'],
  ['بادام, 0.5 kg', 'بادام 1 kg'],
  ['Cashews W320', 'Cashews W320 1 kg'],
])('names the 1 kg pack of "%s" "%s"', (productName, expectedName) => {
  expect(buildPackSizeName(productName, '1 kg')).toBe(expectedName);
});
