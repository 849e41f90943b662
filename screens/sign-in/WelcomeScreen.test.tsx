import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { createServiceInfo } from '@/test/factories/connections';
import { createErrorResponse, type FakeCall, type FakeRoutes } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const RATE_LIMIT_RESPONSE = createErrorResponse(429, 'rate_limited', 'That’s a lot of codes.');
const US_LOCALES = getLocales();

function renderWelcome(routes: FakeRoutes = {}) {
  return renderApp('/welcome', {
    account: null,
    routes: {
      'GET /service': createServiceInfo(),
      'POST /auth/code': ({ body }: FakeCall) => ({
        destination: body.destination,
        expiresAt: '2027-03-10T14:10:00Z',
      }),
      ...routes,
    },
  });
}

async function requestCode(phoneNumber: string) {
  await enterText('Phone number', phoneNumber);
  await pressControl('Send me a code');
}

afterEach(() => jest.mocked(getLocales).mockReturnValue(US_LOCALES));

test('opens code entry for the number to which the code was sent', async () => {
  await renderWelcome();

  await requestCode('2125550142');

  expect(await screen.findByText('Check your texts')).toBeOnTheScreen();
  expect(screen.getByText('(212) 555-0142')).toBeOnTheScreen();
});

test('defaults the country code to the region of the device', async () => {
  jest.mocked(getLocales).mockReturnValue([{ ...US_LOCALES[0], regionCode: 'GB' }]);

  await renderWelcome();

  expect(screen.getByRole('button', { name: 'Country code: United Kingdom +44' })).toBeVisible();
});

test('reads the number in a country that was found by search', async () => {
  const app = await renderWelcome();
  await pressControl(/Country code/);
  await enterText('Search by country or code', 'kingdom');
  await pressControl(/United Kingdom/, 'radio');

  await requestCode('07400 123456');

  expect(app.api.getCalls('POST /auth/code')[0].body.destination).toBe('+447400123456');
});

test('sends a code to an email address without its surrounding spaces', async () => {
  const app = await renderWelcome();
  await pressControl('Email', 'radio');
  await enterText('Email address', ' maya@example.com ');

  await pressControl('Send me a code');

  expect(app.api.getCalls('POST /auth/code')[0].body).toEqual({
    method: 'email',
    destination: 'maya@example.com',
  });
});

test('keeps the number while the other method is selected', async () => {
  await renderWelcome();
  await enterText('Phone number', '2125550142');

  await pressControl('Email', 'radio');
  await pressControl('Phone', 'radio');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('(212) 555-0142');
});

test('offers only email if the server cannot send texts', async () => {
  await renderWelcome({ 'GET /service': createServiceInfo({ signInMethods: ['email'] }) });

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
});

test('asks for a number instead of sending an empty one', async () => {
  const app = await renderWelcome();

  await pressControl('Send me a code');

  expect(screen.getByText('Enter your phone number.')).toBeOnTheScreen();
  expect(app.api.getCalls('POST /auth/code')).toEqual([]);
});

test('shows why a number was refused, and keeps it', async () => {
  await renderWelcome({
    'POST /auth/code': createErrorResponse(422, 'invalid_input', 'Check the form.', {
      fields: { destination: 'That number is too short.' },
    }),
  });

  await requestCode('212555');

  expect(screen.getByText('That number is too short.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('(212) 555');
});

test('opens code entry for an earlier code after a rate limit', async () => {
  await renderWelcome({ 'POST /auth/code': RATE_LIMIT_RESPONSE });
  await requestCode('2125550142');

  await pressControl('Enter my last code');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('keeps the number after "Change number"', async () => {
  await renderWelcome();
  await requestCode('2125550142');

  await pressControl('Change number');

  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('(212) 555-0142');
});

test('says that signing in needs a connection while offline', async () => {
  const app = await renderWelcome();

  await app.setOnline(false);

  expect(screen.getByText(/You need a connection to sign in/)).toBeOnTheScreen();
});
