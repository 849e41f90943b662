import { screen } from '@testing-library/react-native';

import { createId } from '@/test/factories/account';
import { createChannels } from '@/test/factories/connections';
import { createRequestPreview, createSavedPerson } from '@/test/factories/requestPreview';
import { createErrorResponse } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { enterText, pressControl } from '@/test/interactions';
import { OAUTH_START_ROUTES, setNextOAuthReturn } from '@/test/oauth';
import { renderRequestForm, typeLine, typePerson } from '@/test/requestForm';

function createServicesWithContacts() {
  const services = createFakeServices();
  services.contacts.contacts = [
    { id: '1', name: 'Chris Okafor', phoneNumbers: ['(646) 555-0172', '212.555.0173'] },
    { id: '2', name: 'Zoë Müller', phoneNumbers: ['+1 347 555 0176'] },
  ];
  return services;
}

async function renderWithTwentyPeople() {
  const people = Array.from({ length: 20 }, (_, index) =>
    createSavedPerson(`Friend ${index}`, `+121255501${10 + index}`),
  );
  await renderRequestForm({ routes: { 'POST /requests/parse': createRequestPreview({ people }) } });
  await typeLine();
}

async function openContacts() {
  await pressControl('Add people');
  await pressControl(/Pick from your contacts/);
}

async function openPersonEntry() {
  await pressControl('Add people');
  await pressControl(/Type a number or handle/);
}

test('opening the sheet does not ask for the contacts permission', async () => {
  const app = await renderRequestForm();

  await pressControl('Add people');

  expect(app.services.contacts.requestPermission).not.toHaveBeenCalled();
});

test('invites the picked number of a contact who has several', async () => {
  const app = await renderRequestForm({ services: createServicesWithContacts() });
  await typeLine();
  await openContacts();

  await pressControl('(212) 555-0173', 'checkbox');
  await pressControl('Done · 2 people');
  await pressControl('Find times');

  expect(app.listCreatedBodies()[0].participants[1]).toEqual({
    name: 'Chris Okafor',
    channel: 'sms',
    handle: '212.555.0173',
  });
});

test.each(['zoe mu', '555-0176'])('the search %j finds one contact', async (searchText) => {
  await renderRequestForm({ services: createServicesWithContacts() });
  await openContacts();

  await enterText('Search by name or number', searchText);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Zoë Müller/);
});

test('a person can be typed when the contacts permission is denied', async () => {
  const services = createServicesWithContacts();
  services.contacts.promptAnswer = 'denied';
  await renderRequestForm({ services });
  await openContacts();
  expect(screen.getByText('Contacts are off.')).toBeOnTheScreen();

  await pressControl(/Type a number or handle/);
  await typePerson('Phone number', '646-555-0151');
  await pressControl('Done · 1 person');

  expect(screen.getByLabelText('Remove (646) 555-0151')).toBeVisible();
});

test('offers recent people', async () => {
  const priya = { name: 'Priya', channel: 'slack', handle: 'T1:U1' };
  const contacts = [{ ...priya, id: createId(501), lastUsedAt: '2027-03-01T12:00:00Z' }];
  await renderRequestForm({ routes: { 'GET /contacts': contacts } });
  await pressControl('Add people');

  await pressControl('Priya', 'checkbox');
  await pressControl('Done · 1 person');

  expect(screen.getByLabelText('Remove Priya')).toBeVisible();
});

test('offers a number that is typed into the search', async () => {
  await renderRequestForm();
  await pressControl('Add people');

  await enterText('Search by name or number', '+44 20 7946 0958');

  expect(screen.getByRole('checkbox', { name: /\+44 20 7946 0958/ })).toBeOnTheScreen();
});

test('invites a typed Discord handle', async () => {
  const app = await renderRequestForm();
  await typeLine();
  await openPersonEntry();

  await pressControl('Discord', 'radio');
  await typePerson('Discord handle', ' @jo ');
  await pressControl('Done · 2 people');
  await pressControl('Find times');

  expect(app.listCreatedBodies()[0].participants[1]).toMatchObject({
    channel: 'discord',
    handle: '@jo',
  });
});

test('refuses an incomplete number and keeps it in the field', async () => {
  await renderRequestForm();
  await openPersonEntry();

  await typePerson('Phone number', '555-12');

  expect(screen.getByText(/Enter the full number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('555-12');
});

test('merges one number that is written in two ways', async () => {
  await renderRequestForm();
  await typeLine();
  await openPersonEntry();

  await typePerson('Phone number', '(212) 555-0143');

  expect(screen.getByLabelText('Done · 1 person')).toBeOnTheScreen();
});

test('collapses a long list of people until it is expanded', async () => {
  await renderWithTwentyPeople();
  expect(screen.queryByLabelText('Remove Friend 19')).toBeNull();

  await pressControl('14 more');

  expect(screen.getByLabelText('Remove Friend 19')).toBeVisible();
});

test('refuses a 21st person', async () => {
  await renderWithTwentyPeople();
  await openPersonEntry();

  await typePerson('Phone number', '646-555-0151');

  expect(screen.getByText('You can invite up to 20 people.')).toBeOnTheScreen();
});

describe('a handle that the server refuses', () => {
  async function submitRefusedHandle() {
    const fields = { 'participants.0.handle': 'We can’t text numbers in that country yet.' };
    const app = await renderRequestForm({
      routes: { 'POST /requests': createErrorResponse(422, 'invalid_input', 'No.', { fields }) },
    });
    await typeLine();
    await pressControl('Find times');
    return app;
  }

  test('is reported with the person’s name', async () => {
    await submitRefusedHandle();

    expect(screen.getByText('Sam: We can’t text numbers in that country yet.')).toBeVisible();
  });

  test('can be corrected', async () => {
    const app = await submitRefusedHandle();

    await pressControl('Fix this');
    await enterText('Phone number', '646-555-0151');
    await pressControl('Save');
    await pressControl('Find times');

    expect(app.listCreatedBodies()[1].participants).toEqual([
      { name: 'Sam', channel: 'sms', handle: '646-555-0151' },
    ]);
  });
});

test('a typed person is listed as selected', async () => {
  await renderRequestForm();
  await openPersonEntry();

  await typePerson('Phone number', '646 555 0151');

  expect(screen.getByRole('checkbox', { name: /\(646\) 555-0151/ })).toBeChecked();
});

test('Slack can be connected without losing the typed handle', async () => {
  const app = await renderRequestForm({
    routes: {
      ...OAUTH_START_ROUTES,
      'GET /channels': createChannels({ connected: ['sms'] }),
      'POST /channels/{channel}/link': createChannels({ connected: ['sms', 'slack'] }),
    },
  });
  setNextOAuthReturn(app.services);
  await openPersonEntry();
  await pressControl('Slack', 'radio');
  await enterText('Slack handle', '@priya');

  await pressControl('Connect Slack');

  expect(screen.queryByRole('button', { name: 'Connect Slack' })).toBeNull();
  expect(screen.getByLabelText('Slack handle')).toHaveDisplayValue('@priya');
});
