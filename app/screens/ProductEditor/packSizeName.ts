// A size at the end of a name, as in "Almonds 500 g", "Almonds, 1kg" or "Figs (12 pieces)".
const TRAILING_SIZE_PATTERN =
  /[\s,(–-]+\p{Nd}[\p{Nd}.,٫٬]*\s*(?:g|gms?|grams?|kgs?|pcs?|pieces?)\)?$/iu;

/** Names another pack size of a product, replacing the size that the name already ends with. */
export function buildPackSizeName(productName: string, packSizeLabel: string): string {
  return `${productName.replace(TRAILING_SIZE_PATTERN, '')} ${packSizeLabel}`.trim();
}
