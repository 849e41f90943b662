import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  Contact: {
    getAllDetails: async () => [
      { id: '1', fullName: 'Sam', phones: [{ number: '555-0101' }, { number: '555-0101' }] },
      { id: '2', fullName: 'No number', phones: [] },
      { id: '3', fullName: 'Ana', phones: [{ number: '555-0103' }] },
    ],
  },
}));

test('lists the contacts that have a number, by name and without repeated numbers', async () => {
  expect(await contacts.listContacts()).toEqual([
    { id: '3', name: 'Ana', phoneNumbers: ['555-0103'] },
    { id: '1', name: 'Sam', phoneNumbers: ['555-0101'] },
  ]);
});
