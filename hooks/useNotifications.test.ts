import { act, screen } from '@testing-library/react-native';

import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';
import type { RequestSummary } from '@/lib/api/generated';
import type { PermissionStatus } from '@/services/types';
import { createId } from '@/test/factories/account';
import {
  createRequestSummary,
  createScheduledSummary,
  createSlotSummary,
} from '@/test/factories/requestSummary';
import { createFakeServices } from '@/test/fakeServices';
import { advanceTime } from '@/test/renderApp';
import { renderAppHook } from '@/test/renderAppHook';

const meeting = createScheduledSummary({ location: 'Noodle bar' });
const path = `/requests/${meeting.id}`;
const notification = { title: 'Dinner', body: 'Sam replied' };
const event = { type: 'participant.responded', requestId: meeting.id, notification };

async function renderNotifications(permission: PermissionStatus, requests: RequestSummary[] = []) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  const routes = { 'GET /requests': requests };
  const app = await renderAppHook(useNotificationSettings, { services, routes });
  return {
    ...app,
    notifications: services.notifications,
    getReminders: () => [...services.notifications.scheduled.values()],
  };
}

describe('an event with a notification', () => {
  test('is shown with the route of its request', async () => {
    const app = await renderNotifications('granted');

    await app.socket.replay(event);

    expect(app.notifications.shown).toEqual([{ ...notification, path }]);
  });

  test('is not shown without permission', async () => {
    const app = await renderNotifications('denied');

    await app.socket.replay(event);

    expect(app.notifications.shown).toEqual([]);
  });

  test('is not shown after the user turned notifications off and restarted', async () => {
    const app = await renderNotifications('granted');
    await act(() => app.result.current.updatePreferences({ isEnabled: false }));
    await app.restart();

    await app.socket.replay(event);

    expect(app.notifications.shown).toEqual([]);
  });

  test('is not shown while its request is on screen', async () => {
    const app = await renderNotifications('granted');
    await app.restart(path);

    await app.socket.replay(event);

    expect(app.notifications.shown).toEqual([]);
  });
});

describe('a tap', () => {
  test('opens the request', async () => {
    const app = await renderNotifications('granted');

    await app.notifications.tap(path);

    expect(await screen.findByText('Route requests/[id]/index')).toBeOnTheScreen();
  });

  test('that launches the app opens the request', async () => {
    const app = await renderNotifications('granted');

    app.notifications.launchPath = path;
    await app.restart();

    expect(await screen.findByText('Route requests/[id]/index')).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  test('is scheduled an hour before a meeting', async () => {
    const app = await renderNotifications('granted', [meeting]);

    expect(app.getReminders()).toEqual([
      {
        id: meeting.id,
        date: new Date('2027-03-13T22:30:00Z'),
        title: 'Dinner in 1 hour',
        body: '6:30 – 8:30 PM · Noodle bar',
        path,
      },
    ]);
  });

  test.each([
    ['an open request', createRequestSummary()],
    ['a meeting that the user does not attend', createScheduledSummary({ viewerAttends: false })],
    [
      'a meeting that starts in 30 minutes',
      createScheduledSummary({ chosenSlot: createSlotSummary({ start: '2027-03-10T14:30:00Z' }) }),
    ],
  ])('is not scheduled for %s', async (_description, request) => {
    const app = await renderNotifications('granted', [request]);

    expect(app.getReminders()).toEqual([]);
  });

  test('moves with the lead time', async () => {
    const app = await renderNotifications('granted', [meeting]);

    await act(() => app.result.current.updatePreferences({ reminderLeadMinutes: 15 }));

    expect(app.getReminders()).toMatchObject([{ date: new Date('2027-03-13T23:15:00Z') }]);
  });

  test('is not scheduled again when another request changes', async () => {
    const app = await renderNotifications('granted', [meeting]);
    const scheduleNotification = jest.spyOn(app.notifications, 'scheduleNotification');
    app.api.setRoutes({ 'GET /requests': [meeting, createRequestSummary({ id: createId(202) })] });

    await app.socket.replay({ type: 'slots.ready', requestId: createId(202) });
    await advanceTime(10);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test('is scheduled again if the system has dropped it', async () => {
    const app = await renderNotifications('granted', [meeting]);
    app.notifications.scheduled.clear();
    app.api.setRoutes({ 'GET /requests': [meeting, createRequestSummary({ id: createId(202) })] });

    await app.socket.replay({ type: 'slots.ready', requestId: createId(202) });
    await advanceTime(10);

    expect(app.getReminders()).toMatchObject([{ id: meeting.id }]);
  });

  test('is left out for a meeting after the 64 soonest', async () => {
    const meetings = Array.from({ length: 65 }, (_, index) => {
      const start = new Date(Date.UTC(2027, 3, 1, index)).toISOString();
      return createScheduledSummary({
        id: createId(index),
        chosenSlot: createSlotSummary({ start }),
      });
    });

    const app = await renderNotifications('granted', [...meetings].reverse());

    const expectedIds = meetings.slice(0, 64).map(({ id }) => id);
    expect(app.getReminders().map(({ id }) => id)).toEqual(expectedIds);
  });

  test('is cancelled with its meeting', async () => {
    const app = await renderNotifications('granted', [meeting]);
    app.api.setRoutes({ 'GET /requests': [] });

    await app.socket.replay({ type: 'request.updated', requestId: meeting.id });
    await advanceTime(10);

    expect(app.getReminders()).toEqual([]);
  });

  test('is cancelled when the session ends', async () => {
    const app = await renderNotifications('granted', [meeting]);

    await app.socket.disconnect(4401);

    expect(app.getReminders()).toEqual([]);
  });
});

describe('the permission prompt', () => {
  test('is not shown at launch', async () => {
    const app = await renderNotifications('undetermined', [meeting]);

    expect(app.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('enables notifications when it is accepted', async () => {
    const app = await renderNotifications('undetermined');

    await act(() => app.result.current.promptForPermissionOnce());

    expect(app.result.current.canNotify).toBe(true);
  });

  test('is not repeated after a denial, even if the system allows it', async () => {
    const app = await renderNotifications('undetermined');
    app.notifications.promptAnswer = 'denied';
    await act(() => app.result.current.promptForPermissionOnce());
    app.notifications.permission = 'undetermined';
    await app.restart();

    await act(() => app.result.current.promptForPermissionOnce());

    expect(app.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});
