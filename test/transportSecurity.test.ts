import { configureApiClient } from '@/lib/api/client';
import { subscribeToEvents } from '@/lib/realtime';

import { FakeSocket } from './fakeSocket';

function loadAppConfig(apiUrl?: string) {
  const variables = { NODE_ENV: 'production', WHENABOUTS_API_URL: apiUrl } as const;
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  jest.resetModules();
  return jest.requireActual('@/app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('a production build takes an https API URL', () => {
  expect(loadAppConfig('https://api.example.org').extra.apiUrl).toBe('https://api.example.org');
});

test('a production build refuses an http API URL', () => {
  expect(() => loadAppConfig('http://api.example.org')).toThrow('must be an https URL');
});

test('a production build refuses a missing API URL', () => {
  expect(() => loadAppConfig(undefined)).toThrow('WHENABOUTS_API_URL is unset');
});

test('the socket of an https API uses wss and has no token in its URL', () => {
  const socket = new FakeSocket();
  const handlers = { onEvent: jest.fn(), onTokenRefused: jest.fn(), onDisconnect: jest.fn() };
  configureApiClient('https://api.example.org');

  subscribeToEvents(socket.open, 'token', handlers);

  expect(socket.url).toBe('wss://api.example.org/events');
});
