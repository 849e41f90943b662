// The legacy API is used because the current one is a stub in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createPermissionService } from './permissions';
import type { CalendarEvent, CalendarService } from './types';

async function findPrimaryCalendar(): Promise<Calendar.Calendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();

  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((candidate) => candidate.allowsModifications);
  const primaryCalendar =
    writableCalendars.find((candidate) => candidate.isPrimary) ?? writableCalendars[0];
  if (!primaryCalendar) {
    throw new Error(`none of the device's ${calendars.length} calendars allows modifications`);
  }
  return primaryCalendar;
}

function toEventDetails(event: CalendarEvent): Partial<Calendar.Event> {
  return {
    title: event.title,
    startDate: new Date(event.start),
    endDate: new Date(event.end),
    timeZone: event.timeZone,
    location: event.location ?? '',
    notes: event.notes ?? '',
  };
}

export const calendar: CalendarService = {
  ...createPermissionService(
    Calendar.getCalendarPermissionsAsync,
    Calendar.requestCalendarPermissionsAsync,
  ),

  async createEvent(event) {
    const { id, title } = await findPrimaryCalendar();
    const eventId = await Calendar.createEventAsync(id, toEventDetails(event));
    return { eventId, calendarName: title };
  },

  async updateEvent(eventId, event) {
    await Calendar.updateEventAsync(eventId, toEventDetails(event));
  },

  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
