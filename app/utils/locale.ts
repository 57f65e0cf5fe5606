/** The region of a BCP 47 tag, such as "IN" in "en-IN". */
export function getRegion(languageTag: string): string | undefined {
  return languageTag.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
}
