// The legacy API is used because the current one is a stub in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createPermissionService } from './permissions';
import type { CalendarEvent, CalendarService } from './types';

async function listWritableCalendars(): Promise<Calendar.Calendar[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.filter((candidate) => candidate.allowsModifications);
}

async function findPrimaryCalendar(): Promise<Calendar.Calendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();

  const calendars = await listWritableCalendars();
  const primaryCalendar = calendars.find((candidate) => candidate.isPrimary) ?? calendars[0];
  if (!primaryCalendar) throw new Error('no calendar on the device allows modifications');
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
    availability: Calendar.Availability.BUSY,
  };
}

function isSameEvent(candidate: Calendar.Event, { title, start, end }: CalendarEvent): boolean {
  return (
    candidate.title === title &&
    new Date(candidate.startDate).getTime() === Date.parse(start) &&
    new Date(candidate.endDate).getTime() === Date.parse(end)
  );
}

export const calendar: CalendarService = {
  ...createPermissionService(
    Calendar.getCalendarPermissionsAsync,
    Calendar.requestCalendarPermissionsAsync,
  ),

  async findEvent(event) {
    const [start, end] = [new Date(event.start), new Date(event.end)];
    for (const { id, title } of await listWritableCalendars()) {
      const candidates = await Calendar.getEventsAsync([id], start, end);
      const match = candidates.find((candidate) => isSameEvent(candidate, event));
      if (match) return { eventId: match.id, calendarName: title };
    }
    return null;
  },

  async createEvent(event) {
    const { id, title } = await findPrimaryCalendar();
    const eventId = await Calendar.createEventAsync(id, toEventDetails(event));
    return { eventId, calendarName: title };
  },

  async updateEvent(eventId, event) {
    // An update removes the alarms that it omits, and on Android it ignores a deleted event.
    const { alarms } = await Calendar.getEventAsync(eventId);
    await Calendar.updateEventAsync(eventId, { ...toEventDetails(event), alarms: alarms ?? [] });
  },

  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
