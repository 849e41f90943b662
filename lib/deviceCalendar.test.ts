import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/test/factories/account';
import {
  createRequestDetail,
  createScheduledDetail,
  INVITEE_VIEW,
  THURSDAY_SLOT,
} from '@/test/factories/requestDetail';
import { createFakeServices } from '@/test/fakeServices';

import { ApiError } from './api/errors';
import type { RequestDetail } from './api/generated';
import { syncEvents, writeEvent } from './deviceCalendar';

const SCHEDULED = createScheduledDetail();

function createDevice() {
  const context = { calendar: createFakeServices().calendar, userId: createId(1) };
  return {
    context,
    calendar: context.calendar,
    /** Syncs against a server that holds `request`, or whose call for it fails with an error. */
    sync: (request: RequestDetail | ApiError, { hasCalendarConnection = true } = {}) =>
      syncEvents(context, {
        hasCalendarConnection,
        activeRequests: request instanceof ApiError || request.group === 'past' ? [] : [request],
        async fetchRequest() {
          if (request instanceof ApiError) throw request;
          return request;
        },
      }),
  };
}

test('writes the organizer’s meeting with its place and note', async () => {
  const { calendar, sync } = createDevice();

  await sync(createScheduledDetail({ location: 'Noodle bar', note: 'Booked' }));

  expect([...calendar.events.values()]).toEqual([
    {
      title: 'Dinner',
      start: '2027-03-13T23:30:00Z',
      end: '2027-03-14T01:30:00Z',
      timeZone: 'America/New_York',
      location: 'Noodle bar',
      notes: 'Booked',
    },
  ]);
});

test('a second sync writes nothing', async () => {
  const { calendar, sync } = createDevice();

  await sync(SCHEDULED);
  await sync(SCHEDULED);

  expect(calendar.createEvent).toHaveBeenCalledTimes(1);
  expect(calendar.updateEvent).not.toHaveBeenCalled();
});

test.each([
  ['an invitee', createScheduledDetail(INVITEE_VIEW), true],
  ['an organizer without a calendar connection', SCHEDULED, false],
])('neither writes nor prompts for %s', async (_viewer, request, hasCalendarConnection) => {
  const { calendar, sync } = createDevice();

  await sync(request, { hasCalendarConnection });

  expect(calendar.events.size).toBe(0);
  expect(calendar.requestPermission).not.toHaveBeenCalled();
});

test('a reinstalled app does not write an event that the calendar already has', async () => {
  const { calendar, sync } = createDevice();
  await sync(SCHEDULED);
  await AsyncStorage.clear();

  await sync(SCHEDULED);

  expect(calendar.events.size).toBe(1);
});

test('a reinstalled app updates the event that it found', async () => {
  const { calendar, sync } = createDevice();
  await sync(SCHEDULED);
  await AsyncStorage.clear();
  await sync(SCHEDULED);

  await sync(createScheduledDetail({ title: 'Supper', eventSequence: 2 }));

  expect([...calendar.events]).toMatchObject([['event-1', { title: 'Supper' }]]);
});

test('a new time updates the event', async () => {
  const { calendar, sync } = createDevice();
  await sync(SCHEDULED);

  await sync(createScheduledDetail({ chosenSlot: THURSDAY_SLOT, eventSequence: 3 }));

  expect([...calendar.events]).toMatchObject([['event-1', { start: THURSDAY_SLOT.start }]]);
});

test('an event that cannot be updated is replaced', async () => {
  const { calendar, sync } = createDevice();
  await sync(SCHEDULED);
  calendar.updateEvent.mockRejectedValue(new Error('event not found'));

  await sync(createScheduledDetail({ title: 'Supper', eventSequence: 2 }));

  expect([...calendar.events]).toMatchObject([['event-2', { title: 'Supper' }]]);
});

test.each([
  ['cancelled', createScheduledDetail({ status: 'cancelled', group: 'past', eventSequence: 2 })],
  ['reopened', createRequestDetail({ eventSequence: 2 })],
  ['not found', new ApiError({ code: 'request_not_found', message: 'Not found', status: 404 })],
])('removes the event of a request that is %s', async (_state, request) => {
  const { calendar, sync } = createDevice();
  await sync(SCHEDULED);

  await sync(request);

  expect(calendar.events.size).toBe(0);
});

test.each([
  ['has taken place', createScheduledDetail({ group: 'past' })],
  ['cannot be loaded', new ApiError({ code: 'unreachable', message: 'Offline' })],
])('keeps the event of a request that %s', async (_state, request) => {
  const { calendar, sync } = createDevice();
  await sync(SCHEDULED);

  await sync(request);

  expect(calendar.events.size).toBe(1);
});

test('removes the event that an invitee added once they drop out', async () => {
  const { context, calendar, sync } = createDevice();
  await writeEvent(context, createScheduledDetail(INVITEE_VIEW));

  await sync(createScheduledDetail({ ...INVITEE_VIEW, viewerAttends: false }));

  expect(calendar.deleteEvent).toHaveBeenCalledWith('event-1');
});

test('an outdated list does not write a meeting that has taken place', async () => {
  const { context, calendar } = createDevice();

  await syncEvents(context, {
    hasCalendarConnection: true,
    activeRequests: [SCHEDULED],
    fetchRequest: async () => createScheduledDetail({ group: 'past' }),
  });

  expect(calendar.events.size).toBe(0);
});

test('the next sync retries a failed write', async () => {
  const { calendar, sync } = createDevice();
  calendar.createEvent.mockRejectedValueOnce(new Error('no writable calendar'));

  await sync(SCHEDULED);
  await sync(SCHEDULED);

  expect(calendar.events.size).toBe(1);
});

test('prompts once, even if the system would prompt again', async () => {
  const { calendar, sync } = createDevice();
  calendar.requestPermission.mockResolvedValue('denied');

  await sync(SCHEDULED);
  await sync(SCHEDULED);

  expect(calendar.requestPermission).toHaveBeenCalledTimes(1);
});
