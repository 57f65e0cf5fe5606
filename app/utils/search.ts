import { normalizeDigits } from './digits';

// Accents, Hebrew and Arabic vowel points, the nukta and the tatweel. Indic vowel signs are
// combining marks too, but they distinguish words, so they stay.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u093c|\u0640/g;

// Letters that Unicode does not decompose, and letters that Arabic and Urdu keyboards type
// differently.
const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ς: 'σ',
  '’': "'",
  '\u064a': '\u06cc',
  '\u0649': '\u06cc',
  '\u0643': '\u06a9',
  '\u06c1': '\u0647',
  '\u0629': '\u0647',
};

const FOLDED_LETTER_PATTERN = new RegExp(Object.keys(LETTER_FOLDS).join('|'), 'g');

function foldText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Folds each item's text once, and returns a search for the items that contain every term. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, foldedText: foldText(getText(item)) }));

  return (query) => {
    const terms = foldText(query).split(/\s+/);
    return entries
      .filter((entry) => terms.every((term) => entry.foldedText.includes(term)))
      .map((entry) => entry.item);
  };
}
