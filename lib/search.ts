function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/\p{M}/gu, '');
  return unaccentedText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether each word of `query` starts a word of `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const words = splitWords(text);
  return splitWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Orders names alphabetically. On Hermes, `localeCompare` builds a native collator on every call. */
export const compareNames = new Intl.Collator().compare;

const COUNTRY_ALIASES: Partial<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain',
  NL: 'Holland',
  US: 'USA America',
};

/** The words besides its name that find the country with the ISO 3166 `countryCode`. */
export function getCountryKeywords(countryCode: string): string {
  return `${countryCode} ${COUNTRY_ALIASES[countryCode] ?? ''}`;
}
