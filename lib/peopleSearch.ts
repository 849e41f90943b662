// Runs on every keystroke, over an address book that can have thousands of entries.
import { getPersonKey, type Person } from './people';
import { matchesPrefixes, splitWords } from './search';

/** The last digits of a phone number are the same in every format. */
const SUFFIX_LENGTH = 4;

interface SearchTerms {
  nameWords: string[];
  /** Empty unless the handle is a phone number. */
  digits: string;
}

const searchTermsCache = new WeakMap<Person, SearchTerms>();

function getSearchTerms(person: Person): SearchTerms {
  let terms = searchTermsCache.get(person);
  if (!terms) {
    const phoneNumber = (person.channel === 'sms' && person.handle) || '';
    terms = { nameWords: splitWords(person.name), digits: phoneNumber.replace(/\D/g, '') };
    searchTermsCache.set(person, terms);
  }
  return terms;
}

/** Matches each name by its words, and each phone number by its digits. */
export function searchPeople<Entry extends Person>(people: Entry[], searchText: string): Entry[] {
  const prefixes = splitWords(searchText);
  if (prefixes.length === 0) return people;
  const typedDigits = searchText.replace(/[\s().+-]/g, '');
  return people.filter((person) => {
    const { nameWords, digits } = getSearchTerms(person);
    return matchesPrefixes(nameWords, prefixes) || digits.includes(typedDigits);
  });
}

/** The entries of `people` whose key is one of `keys`. Parses only the numbers that could match. */
export function findPeopleByKeys(people: Person[], keys: string[]): Person[] {
  if (keys.length === 0) return [];
  const suffixes = keys.map((key) => key.slice(-SUFFIX_LENGTH));
  return people.filter((person) => {
    const { digits } = getSearchTerms(person);
    const couldMatch =
      digits.length < SUFFIX_LENGTH || suffixes.some((suffix) => digits.includes(suffix));
    return couldMatch && keys.includes(getPersonKey(person));
  });
}
