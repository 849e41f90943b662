import { screen } from '@testing-library/react-native';

import type { Profile } from '@/lib/api/generated';
import { createId } from '@/test/factories/account';
import { createProfile } from '@/test/factories/profile';
import { createErrorResponse, type FakeCall } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const SOCIAL = createProfile();
const WORK = createProfile({ id: createId(102), name: 'Work', isDefault: false });

function renderProfiles(initialProfiles: Profile[]) {
  let profiles = initialProfiles;
  return renderApp('/profiles', {
    routes: {
      'GET /profiles': () => profiles,
      'DELETE /profiles/{id}': ({ params }: FakeCall) => {
        profiles = profiles.filter(({ id }) => id !== params.id);
        return null;
      },
      'POST /profiles/{id}/default': ({ params }: FakeCall) => {
        profiles = profiles.map((profile) => ({ ...profile, isDefault: profile.id === params.id }));
        return profiles.find((profile) => profile.isDefault);
      },
    },
  });
}

test('a profile shows its week and limits', async () => {
  await renderProfiles([SOCIAL]);

  expect(await screen.findByText('Mon – Fri')).toBeVisible();
  expect(screen.getByText('6 – 9 PM')).toBeVisible();
  expect(screen.getByText('Buffer 15 min')).toBeVisible();
});

test('acceptance 9: one of two profiles can be deleted, and the last one cannot', async () => {
  const app = await renderProfiles([SOCIAL, WORK]);

  await pressControl('Options for Work');
  await pressControl('Delete profile');
  await pressControl('Delete');
  expect(screen.queryByText('Work')).toBeNull();

  await pressControl('Options for Social');
  await pressControl('Delete profile');
  expect(screen.getByText(/^You need at least one profile/)).toBeOnTheScreen();
  expect(app.api.getCalls('DELETE /profiles/{id}').map(({ params }) => params.id)).toEqual([
    WORK.id,
  ]);
});

test('deleting the default profile names the new default', async () => {
  await renderProfiles([SOCIAL, WORK]);

  await pressControl('Options for Social');
  await pressControl('Delete profile');

  expect(screen.getByText(/“Work” becomes your default/)).toBeOnTheScreen();
});

test('a refused deletion keeps the profile and shows the reason', async () => {
  const app = await renderProfiles([SOCIAL, WORK]);
  const refusal = createErrorResponse(409, 'last_profile', 'You need at least one profile.');
  app.api.setRoutes({ 'DELETE /profiles/{id}': refusal });

  await pressControl('Options for Work');
  await pressControl('Delete profile');
  await pressControl('Delete');

  expect(screen.getByText('You need at least one profile.')).toBeOnTheScreen();
  expect(screen.getByText('Work')).toBeVisible();
});

test('Make default moves the badge', async () => {
  await renderProfiles([SOCIAL, WORK]);

  await pressControl('Options for Work');
  await pressControl('Make default');

  expect(screen.getByRole('button', { name: 'Default' })).toHaveTextContent(/^Work/);
});

test('after a restart offline, the cached profiles show under the banner', async () => {
  const app = await renderProfiles([SOCIAL]);
  await screen.findByText('Social');

  await app.setOnline(false);
  await app.restart('/profiles');

  expect(await screen.findByText(/^Offline\./)).toBeVisible();
  expect(screen.getByText('Social')).toBeVisible();
});

test('adding a profile offline asks for a connection', async () => {
  const app = await renderProfiles([SOCIAL]);
  await app.setOnline(false);

  await pressControl('New profile');

  expect(screen.getByText('You need a connection to add a profile.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = await renderApp('/profiles');
  await screen.findByText('That didn’t load');
  app.api.setRoutes({ 'GET /profiles': [SOCIAL] });

  await pressControl('Try again');

  expect(await screen.findByText('Social')).toBeVisible();
});
