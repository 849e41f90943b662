import { getPersonKey, type Person } from './people';
import { findPeopleByKeys, searchPeople } from './peopleSearch';

const ZOE: Person = { name: 'Zoë Müller', channel: 'sms', handle: '(212) 555-0171' };
const SAM: Person = { name: 'Sam Rivera', channel: 'sms', handle: '+16465550171' };
const LEE: Person = { name: 'Lee', channel: 'slack', handle: '@Lee212' };
const PEOPLE = [ZOE, SAM, LEE];

test.each([
  ['', PEOPLE],
  ['mul zo', [ZOE]],
  ['212', [ZOE]],
  ['555-0171', [ZOE, SAM]],
  ['noor', []],
])('searchPeople finds the matches of "%s"', (searchText, expected) => {
  expect(searchPeople(PEOPLE, searchText)).toEqual(expected);
});

test('findPeopleByKeys finds a number in another format, and not one with the same ending', () => {
  const key = getPersonKey({ name: '', channel: 'sms', handle: '+12125550171' });

  expect(findPeopleByKeys(PEOPLE, [key])).toEqual([ZOE]);
});

test('findPeopleByKeys finds a handle that is not a number', () => {
  const key = getPersonKey({ name: '', channel: 'slack', handle: 'lee212' });

  expect(findPeopleByKeys(PEOPLE, [key])).toEqual([LEE]);
});
