import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type {
  CalendarEvent,
  DateTimePickerProps,
  DeviceContact,
  LocalNotification,
  PermissionStatus,
  ScheduledNotification,
} from '@/services/types';

import { FakeSocket } from './fakeSocket';

class FakePermission {
  permission: PermissionStatus = 'undetermined';
  /** What the user answers to the system prompt. */
  promptAnswer: PermissionStatus = 'granted';

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  });
}

class FakeTokenStore {
  token: string | null = null;

  getToken = async () => this.token;
  setToken = async (token: string) => void (this.token = token);
  deleteToken = async () => void (this.token = null);
}

class FakeContacts extends FakePermission {
  contacts: DeviceContact[] = [];

  listContacts = async () => this.contacts;
}

class FakeCalendar extends FakePermission {
  events = new Map<string, CalendarEvent>();

  findEvent = async ({ title, start, end }: CalendarEvent) => {
    const match = [...this.events].find(
      ([, event]) => event.title === title && event.start === start && event.end === end,
    );
    return match ? { eventId: match[0], calendarName: 'Personal' } : null;
  };
  createEvent = jest.fn(async (event: CalendarEvent) => {
    const eventId: string = `event-${this.createEvent.mock.calls.length}`;
    this.events.set(eventId, event);
    return { eventId, calendarName: 'Personal' };
  });
  updateEvent = jest.fn(
    async (id: string, event: CalendarEvent) => void this.events.set(id, event),
  );
  deleteEvent = jest.fn(async (id: string) => void this.events.delete(id));
}

class FakeNotifications extends FakePermission {
  shown: LocalNotification[] = [];
  scheduled = new Map<string, ScheduledNotification>();
  /** The path of the notification whose tap launched the app. */
  launchPath?: string;
  private tapListener?: (path: string) => void;

  showNotification = async (content: LocalNotification) => void this.shown.push(content);
  scheduleNotification = async (content: ScheduledNotification) =>
    void this.scheduled.set(content.id, content);
  listScheduledIds = async () => [...this.scheduled.keys()];
  cancelNotification = async (id: string) => void this.scheduled.delete(id);
  clearNotifications = async () => {
    this.shown = [];
    this.scheduled.clear();
  };
  subscribeToTaps = (listener: (path: string) => void) => {
    this.tapListener = listener;
    if (this.launchPath) listener(this.launchPath);
    this.launchPath = undefined;
    return () => (this.tapListener = undefined);
  };

  tap = (path: string) => act(async () => this.tapListener?.(path));
}

class FakeNetwork {
  private isConnected = true;
  private listener?: (isConnected: boolean) => void;

  subscribeToConnection = (listener: (isConnected: boolean) => void) => {
    this.listener = listener;
    listener(this.isConnected);
    return () => (this.listener = undefined);
  };

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listener?.(isConnected);
  }
}

function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createFakeServices() {
  const socket = new FakeSocket();
  return {
    socket,
    openSocket: socket.open,
    tokenStore: new FakeTokenStore(),
    contacts: new FakeContacts(),
    calendar: new FakeCalendar(),
    notifications: new FakeNotifications(),
    network: new FakeNetwork(),
    authBrowser: {
      getReturnUrl: () => 'whenabouts://oauth',
      openAuthSession: jest.fn(async (_url: string): Promise<string | null> => null),
    },
    photoPicker: { pickPhoto: jest.fn(async (): Promise<Blob | null> => null) },
    share: { shareText: jest.fn(async (_text: string) => {}) },
    DateTimePicker: FakeDateTimePicker,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
