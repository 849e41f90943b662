import { getCountryKeywords, matchesQuery } from './search';

test.each([
  ['São Paulo', 'sao'],
  ['Sao Paulo', 'SÃO'],
  ['New York', ' york  ne '],
  ['New York', ''],
])('%j matches the query %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test.each([
  ['New York', 'ork'],
  ['New York', 'new delhi'],
])('%j does not match the query %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(false);
});

test.each([
  ['GB', 'uk'],
  ['US', 'usa'],
  ['DE', 'de'],
])('the keywords of %s match the query %j', (countryCode, query) => {
  expect(matchesQuery(getCountryKeywords(countryCode), query)).toBe(true);
});
