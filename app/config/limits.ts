/** The server's input limits, which forms check before sending. */
export const limits = {
  amountMinor: 10 ** 12,
  packCount: 1_000_000,
  packSize: 1_000_000,
  packSizeFractionDigits: 3,
  passwordLength: { min: 8, max: 128 },
  shopNameLength: { min: 2, max: 60 },
  productNameLength: { min: 2, max: 80 },
  descriptionLength: 1000,
  addressLength: 500,
  reasonLength: 500,
  referenceLength: 100,
  searchLength: 100,
  customerNameLength: 100,
  orderNoteLength: 1000,
  orderLineCount: 200,
  messageLength: 2000,
};
