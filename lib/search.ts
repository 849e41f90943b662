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
