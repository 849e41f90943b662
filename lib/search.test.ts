import { matchesQuery } from './search';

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
