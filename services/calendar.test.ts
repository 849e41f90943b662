import * as Calendar from 'expo-calendar/legacy';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => {
  const primaryCalendar = {
    id: '2',
    title: 'Personal',
    isPrimary: true,
    allowsModifications: true,
  };
  return {
    EntityTypes: { EVENT: 'event' },
    Availability: { BUSY: 'busy' },
    getDefaultCalendarAsync: async () => primaryCalendar,
    getCalendarsAsync: async () => [
      { id: '0', title: 'Holidays', isPrimary: true, allowsModifications: false },
      { id: '1', title: 'Team', isPrimary: false, allowsModifications: true },
      primaryCalendar,
    ],
    createEventAsync: jest.fn(async () => 'event-1'),
    getEventsAsync: jest.fn(),
    getEventAsync: jest.fn(),
    updateEventAsync: jest.fn(),
  };
});

const start = '2027-03-13T23:30:00Z';
const event = { title: 'Dinner', start, end: '2027-03-14T01:30:00Z', timeZone: 'UTC' };
const STORED_EVENT = {
  id: 'event-7',
  title: 'Dinner',
  startDate: '2027-03-13T23:30:00.000Z',
  endDate: '2027-03-14T01:30:00.000Z',
};

function storeEvent(calendarId: string, storedEvent: object) {
  jest
    .mocked(Calendar.getEventsAsync)
    .mockImplementation(async (ids) => (ids.includes(calendarId) ? [storedEvent as never] : []));
}

test('creates the event in the writable primary calendar', async () => {
  expect(await calendar.createEvent(event)).toEqual({
    eventId: 'event-1',
    calendarName: 'Personal',
  });
  expect(Calendar.createEventAsync).toHaveBeenCalledWith(
    '2',
    expect.objectContaining({ title: 'Dinner', startDate: new Date(start) }),
  );
});

test('finds the event in a calendar that is not the primary one', async () => {
  storeEvent('1', STORED_EVENT);

  expect(await calendar.findEvent(event)).toEqual({ eventId: 'event-7', calendarName: 'Team' });
});

test.each([
  ['title', { title: 'Dentist' }],
  ['start', { startDate: '2027-03-14T00:00:00.000Z' }],
  ['end', { endDate: '2027-03-14T01:00:00.000Z' }],
])('does not match an event with another %s', async (_property, changes) => {
  storeEvent('2', { ...STORED_EVENT, ...changes });

  expect(await calendar.findEvent(event)).toBeNull();
});

test('an update keeps the alarms that the user set', async () => {
  const alarms = [{ relativeOffset: -30 }];
  jest.mocked(Calendar.getEventAsync).mockResolvedValue({ ...STORED_EVENT, alarms } as never);

  await calendar.updateEvent('event-7', event);

  expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
    'event-7',
    expect.objectContaining({ alarms }),
  );
});
