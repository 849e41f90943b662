// Stand-ins for the browser preview. Their state is in localStorage, where tests read and set it.
import { network } from '@/services/network';
import { openSocket } from '@/services/socket';
import type {
  CalendarEvent,
  CalendarService,
  DeviceContact,
  DeviceServices,
  LocalNotification,
  NotificationsService,
  PermissionService,
  PermissionStatus,
  PhotoPicker,
} from '@/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { popupAuthBrowser } from './popupAuthBrowser';

const TOKEN_KEY = 'whenabouts.token';
const CALENDAR_NAME = 'Personal';

const SAMPLE_CONTACTS: DeviceContact[] = [
  { id: '1', name: 'Ana Ribeiro', phoneNumbers: ['(212) 555-0171'] },
  { id: '2', name: 'Chris Okafor', phoneNumbers: ['(646) 555-0172', '(212) 555-0173'] },
  { id: '3', name: 'Dana Whitfield', phoneNumbers: ['+1 718 555 0174'] },
  { id: '4', name: 'Noor Haddad', phoneNumbers: ['917.555.0175'] },
  { id: '5', name: 'Zoë Müller', phoneNumbers: ['(347) 555-0176'] },
];

/** A JSON object stored at `whenabouts.<name>`. */
function createStoredRecord<Value>(name: string) {
  const key = `whenabouts.${name}`;
  const read = (): Record<string, Value> => JSON.parse(localStorage.getItem(key) ?? '{}');
  return {
    read,
    // JSON.stringify omits undefined, so that value deletes the entry.
    write: (id: string, value: Value | undefined) =>
      localStorage.setItem(key, JSON.stringify({ ...read(), [id]: value })),
    clear: () => localStorage.removeItem(key),
  };
}

const permissions = createStoredRecord<PermissionStatus>('permissions');
const calendarEvents = createStoredRecord<CalendarEvent>('calendarEvents');
const shownNotifications = createStoredRecord<LocalNotification>('shownNotifications');
const scheduledNotifications = createStoredRecord<LocalNotification>('scheduledNotifications');

/** Grants every request unless `whenabouts.permissions` holds `denied` for `name`. */
function createPermissionStandIn(name: string): PermissionService {
  return {
    getPermission: async () => permissions.read()[name] ?? 'undetermined',
    async requestPermission() {
      const status = permissions.read()[name] ?? 'granted';
      permissions.write(name, status);
      return status;
    },
  };
}

const calendar: CalendarService = {
  ...createPermissionStandIn('calendar'),
  async findEvent({ title, start, end }) {
    const match = Object.entries(calendarEvents.read()).find(
      ([, event]) => event.title === title && event.start === start && event.end === end,
    );
    return match ? { eventId: match[0], calendarName: CALENDAR_NAME } : null;
  },
  async createEvent(event) {
    const eventId = crypto.randomUUID();
    calendarEvents.write(eventId, event);
    return { eventId, calendarName: CALENDAR_NAME };
  },
  updateEvent: async (eventId, event) => calendarEvents.write(eventId, event),
  deleteEvent: async (eventId) => calendarEvents.write(eventId, undefined),
};

const notifications: NotificationsService = {
  ...createPermissionStandIn('notifications'),
  showNotification: async (content) => shownNotifications.write(crypto.randomUUID(), content),
  scheduleNotification: async (content) => scheduledNotifications.write(content.id, content),
  listScheduledIds: async () => Object.keys(scheduledNotifications.read()),
  cancelNotification: async (id) => scheduledNotifications.write(id, undefined),
  async clearNotifications() {
    shownNotifications.clear();
    scheduledNotifications.clear();
  },
  subscribeToTaps: () => () => {},
};

const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
};

export const browserServices: DeviceServices = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  contacts: { ...createPermissionStandIn('contacts'), listContacts: async () => SAMPLE_CONTACTS },
  share: { shareText: async (text) => void window.prompt('Share', text) },
  calendar,
  notifications,
  photoPicker,
  authBrowser: popupAuthBrowser,
  DateTimePicker: BrowserDateTimePicker,
  network,
  openSocket,
};
