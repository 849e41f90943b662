import { screen } from '@testing-library/react-native';

import { createAccount, createToken } from '@/test/factories/account';
import { createServiceInfo } from '@/test/factories/connections';
import { createErrorResponse, type FakeRoutes, LOST_RESPONSE } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';

const TARGET = { method: 'phone', destination: '+12125550142' };

function createSession(account = createAccount()) {
  return { token: createToken(account.id), account };
}

function createCodeError(code: string, message: string) {
  return createErrorResponse(422, code, message, { fields: { code: message } });
}

function renderVerify(routes: FakeRoutes = {}) {
  return renderApp(`/verify?${new URLSearchParams(TARGET)}`, {
    account: null,
    routes: {
      'GET /service': createServiceInfo(),
      'POST /auth/code': { destination: TARGET.destination, expiresAt: '2027-03-10T14:10:00Z' },
      'POST /auth/verify': createSession(),
      ...routes,
    },
  });
}

test('opens Home as soon as the code is complete', async () => {
  await renderVerify();

  await enterText('6-digit code', '123456');

  expect(await screen.findByText('Hi, Maya')).toBeOnTheScreen();
});

test('opens onboarding for a new account', async () => {
  await renderVerify({ 'POST /auth/verify': createSession(createAccount({ isOnboarded: false })) });

  await enterText('6-digit code', '123456');

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('takes the code from a pasted message', async () => {
  const app = await renderVerify();

  await enterText('6-digit code', '123456 is your Whenabouts code. It works for 10 minutes.');

  expect(app.api.getCalls('POST /auth/verify')[0].body).toEqual({
    ...TARGET,
    code: '123456',
    idempotencyKey: expect.any(String),
  });
});

test('clears a wrong code and says why', async () => {
  await renderVerify({
    'POST /auth/verify': createCodeError('wrong_code', 'That code isn’t right.'),
  });

  await enterText('6-digit code', '000000');

  expect(screen.getByText('That code isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('offers a new code at once after an expired one', async () => {
  await renderVerify({
    'POST /auth/verify': createCodeError('code_expired', 'That code no longer works.'),
  });

  await enterText('6-digit code', '123456');

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('submits the same code again after a lost response', async () => {
  const app = await renderVerify({ 'POST /auth/verify': LOST_RESPONSE });
  await enterText('6-digit code', '123456');

  await pressControl('Try again');

  const codes = app.api.getCalls('POST /auth/verify').map(({ body }) => body.code);
  expect(codes).toEqual(['123456', '123456']);
});

test('repeats the idempotency key after a lost response', async () => {
  const app = await renderVerify({ 'POST /auth/verify': LOST_RESPONSE });
  await enterText('6-digit code', '123456');

  await pressControl('Try again');

  const [first, second] = app.api.getCalls('POST /auth/verify');
  expect(second.body.idempotencyKey).toBe(first.body.idempotencyKey);
});

test('counts down before it offers a new code', async () => {
  await renderVerify();

  await advanceTime(21_000);

  expect(screen.getByText('Resend in 0:09')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('restarts the countdown after sending a new code', async () => {
  const app = await renderVerify();
  await advanceTime(31_000);

  await pressControl('Send a new code');

  expect(app.api.getCalls('POST /auth/code')[0].body).toEqual(TARGET);
  expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();
});

test('shows the rate limit when a new code is refused', async () => {
  await renderVerify({
    'POST /auth/code': createErrorResponse(429, 'rate_limited', 'That’s a lot of codes.'),
  });
  await advanceTime(31_000);

  await pressControl('Send a new code');

  expect(screen.getByText('That’s a lot of codes.')).toBeOnTheScreen();
});

test('opens Welcome for a link without a destination', async () => {
  await renderApp('/verify', { account: null });

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});
