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
    getDefaultCalendarAsync: async () => primaryCalendar,
    getCalendarsAsync: async () => [
      { id: '0', title: 'Holidays', isPrimary: true, allowsModifications: false },
      { id: '1', title: 'Team', isPrimary: false, allowsModifications: true },
      primaryCalendar,
    ],
    createEventAsync: jest.fn(async () => 'event-1'),
  };
});

test('creates the event in the writable primary calendar', async () => {
  const start = '2027-03-13T23:30:00Z';
  const event = { title: 'Dinner', start, end: '2027-03-14T01:30:00Z', timeZone: 'UTC' };

  expect(await calendar.createEvent(event)).toEqual({
    eventId: 'event-1',
    calendarName: 'Personal',
  });
  expect(Calendar.createEventAsync).toHaveBeenCalledWith(
    '2',
    expect.objectContaining({ title: 'Dinner', startDate: new Date(start) }),
  );
});
