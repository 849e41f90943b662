/** The words of `text`, in lower case and without accents. */
export function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/\p{M}/gu, '');
  return unaccentedText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether each of `prefixes` starts one of `words`. */
export function matchesPrefixes(words: string[], prefixes: string[]): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Whether each word of `query` starts a word of `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  return matchesPrefixes(splitWords(text), splitWords(query));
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
