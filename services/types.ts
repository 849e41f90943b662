import type { ComponentType } from 'react';

/** `denied` means that the system prompt cannot be shown again. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if it can, and resolves to `granted` or `denied`. */
  requestPermission(): Promise<PermissionStatus>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DeviceContact {
  id: string;
  name: string;
  /** At least one, formatted as in the address book. */
  phoneNumbers: string[];
}

export interface ContactsService extends PermissionService {
  /** Returns the contacts that have a phone number, sorted by name. */
  listContacts(): Promise<DeviceContact[]>;
}

export interface CalendarEvent {
  title: string;
  /** ISO 8601 instant. */
  start: string;
  /** ISO 8601 instant. */
  end: string;
  timeZone: string;
  location?: string | null;
  notes?: string | null;
}

export interface EventReference {
  eventId: string;
  calendarName: string;
}

export interface CalendarService extends PermissionService {
  /** Searches the writable calendars for an event with the same title, start and end. */
  findEvent(event: CalendarEvent): Promise<EventReference | null>;
  /** Writes to the primary calendar, and rejects if the device has no writable calendar. */
  createEvent(event: CalendarEvent): Promise<EventReference>;
  /** Keeps the event's alarms, and rejects if the event no longer exists. */
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  id: string;
  date: Date;
}

export interface NotificationsService extends PermissionService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces any scheduled notification that has the same `id`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

export interface AuthBrowser {
  /** The URL of the `oauth` route, to which the server redirects at the end of a flow. */
  getReturnUrl(): string;
  /** Resolves to the return URL with its query, or to null if the user closed the browser. */
  openAuthSession(authorizationUrl: string): Promise<string | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
}

export interface PhotoPicker {
  /** Resolves to the value to append to a FormData body, or to null if the user cancels. */
  pickPhoto(): Promise<Blob | null>;
}

interface ShareService {
  shareText(text: string): Promise<void>;
}

export interface NetworkService {
  /** Reports changes of the device's link, not of the server's reachability. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}

export interface SocketHandlers {
  /** Called after the first connection and after every reconnection. */
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

/** A WebSocket that reconnects with backoff until `close` is called. */
export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface DeviceServices {
  tokenStore: TokenStore;
  contacts: ContactsService;
  calendar: CalendarService;
  notifications: NotificationsService;
  authBrowser: AuthBrowser;
  photoPicker: PhotoPicker;
  share: ShareService;
  network: NetworkService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
