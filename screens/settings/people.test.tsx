import { screen } from '@testing-library/react-native';

import type { Contact } from '@/lib/api/generated';
import { createId } from '@/test/factories/account';
import type { FakeCall } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

describe('saved people', () => {
  function renderContacts(names: string[]) {
    const contacts = names.map((name, index): Contact => ({
      id: createId(300 + index),
      name,
      channel: 'sms',
      handle: `+1212555015${index}`,
      lastUsedAt: '2027-03-01T12:00:00Z',
    }));
    return renderApp('/settings/people', {
      routes: {
        'GET /contacts': contacts,
        'PATCH /contacts/{id}': ({ body }: FakeCall) => ({ ...contacts[0], ...body }),
        'DELETE /contacts/{id}': null,
      },
    });
  }

  test('a number without a name can be given one', async () => {
    await renderContacts(['']);

    await pressControl('Rename (212) 555-0150');
    await enterText('Name', 'Raj');
    await pressControl('Save');

    expect(screen.getByText('Raj')).toBeVisible();
  });

  test('removing the last person shows the empty state', async () => {
    await renderContacts(['Sam']);

    await pressControl('Remove Sam');
    await pressControl('Remove');

    expect(screen.getByText('Nobody saved yet')).toBeVisible();
  });

  test('a long list can be searched', async () => {
    await renderContacts(['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay', 'Gus', 'Zoë']);

    await enterText('Search saved people', 'zoe');

    expect(screen.getByRole('button', { name: /^Rename/ })).toHaveAccessibleName('Rename Zoë');
  });
});

test('an unblocked person leaves the list', async () => {
  const user = { id: createId(2), displayName: 'Sam Rivera', photoPath: null };
  const app = await renderApp('/settings/blocked', { routes: { 'GET /blocks': [user] } });
  await pressControl('Unblock Sam Rivera');
  app.api.setRoutes({ 'DELETE /blocks/{id}': null, 'GET /blocks': [] });

  await pressControl('Unblock');

  expect(app.api.getCalls(`DELETE /blocks/${user.id}`)).toHaveLength(1);
  expect(screen.getByText('Nobody is blocked')).toBeVisible();
});
