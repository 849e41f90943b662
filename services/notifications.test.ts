import { notifications } from './notifications';

jest.mock('expo-notifications', () => {
  let lastResponse: object | null = {
    notification: { request: { content: { data: { path: '/requests/1' } } } },
  };
  return {
    setNotificationHandler: () => {},
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  };
});

test('reports the tap that launched the app to the first subscription only', () => {
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/requests/1']]);
});
