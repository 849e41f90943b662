import { screen } from '@testing-library/react-native';

import { createAccount } from '@/test/factories/account';
import { createErrorResponse, type FakeCall, type FakeRoutes } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const PHOTO = new Blob(['pixels']);
const ACCOUNT_WITH_PHOTO = createAccount({ photoPath: '/photos/1' });

function renderAccount(routes: FakeRoutes, account = createAccount()) {
  return renderApp('/settings/account', { account, routes });
}

test('a new name shows after saving', async () => {
  await renderAccount({ 'PATCH /account': ({ body }: FakeCall) => createAccount(body) });

  await pressControl('Name');
  await enterText('Name', ' Maya Lin ');
  await pressControl('Save');

  expect(screen.getByText('Maya Lin')).toBeVisible();
});

test('a refused name stays in the field with the reason', async () => {
  const fields = { displayName: 'Leave out the link.' };
  await renderAccount({ 'PATCH /account': createErrorResponse(422, 'invalid', '', { fields }) });

  await pressControl('Name');
  await enterText('Name', 'maya.example.com');
  await pressControl('Save');

  expect(screen.getByText('Leave out the link.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('maya.example.com');
});

test('dismissing an edited name asks first', async () => {
  await renderAccount({});

  await pressControl('Name');
  await enterText('Name', 'Maya Lin');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a picked photo is uploaded', async () => {
  const app = await renderAccount({ 'PUT /account/photo': ACCOUNT_WITH_PHOTO });
  app.services.photoPicker.pickPhoto.mockResolvedValue(PHOTO);

  await pressControl('Add a photo');

  expect(screen.getByRole('button', { name: 'Change photo' })).toBeVisible();
});

test('cancelling the picker uploads nothing', async () => {
  const app = await renderAccount({});

  await pressControl('Add a photo');

  expect(app.api.getCalls('PUT /account/photo')).toEqual([]);
});

test('a refused photo shows the reason', async () => {
  const refusal = createErrorResponse(413, 'too_large', 'Photos can be up to 15 MB.');
  const app = await renderAccount({ 'PUT /account/photo': refusal });
  app.services.photoPicker.pickPhoto.mockResolvedValue(PHOTO);

  await pressControl('Add a photo');

  expect(screen.getByText('Photos can be up to 15 MB.')).toBeVisible();
});

test('the photo can be removed', async () => {
  await renderAccount({ 'DELETE /account/photo': createAccount() }, ACCOUNT_WITH_PHOTO);

  await pressControl('Remove photo');
  await pressControl('Remove');

  expect(screen.getByRole('button', { name: 'Add a photo' })).toBeVisible();
});

test('an email address is added with a code', async () => {
  const email = 'maya@example.com';
  await renderAccount({
    'POST /account/code': { destination: email, expiresAt: '2027-03-10T14:10:00Z' },
    'POST /account/verify': createAccount({ email }),
  });

  await pressControl('Add an email address');
  await enterText('Email address', email);
  await pressControl('Send me a code');
  await enterText('6-digit code', '123456');

  expect(screen.getByRole('button', { name: email })).toBeVisible();
});

test('a change offline asks for a connection', async () => {
  const app = await renderAccount({});
  await app.setOnline(false);

  await pressControl('Phone');

  expect(screen.getByText('You need a connection to change your phone number.')).toBeOnTheScreen();
});
