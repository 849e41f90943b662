import type {
  CalendarConnectionResponse,
  ChannelState,
  ChannelType,
  ServiceInfo,
} from '@/lib/api/generated';

import { createId } from './account';

const CHANNEL_LABELS = { sms: '+1 212-555-0142', slack: 'Maya Chen', discord: 'Maya' };

export function createServiceInfo(overrides: Partial<ServiceInfo> = {}): ServiceInfo {
  return {
    phoneNumber: '+12125550100',
    smsCountryCodes: ['US', 'CA', 'GB'],
    signInMethods: ['phone', 'email'],
    channels: ['sms', 'slack', 'discord'],
    calendarProviders: ['google', 'outlook'],
    ...overrides,
  };
}

interface ChannelOptions {
  connected?: ChannelType[];
  unavailable?: ChannelType[];
}

/** The states of all three channels. */
export function createChannels({ connected = [], unavailable = [] }: ChannelOptions = {}) {
  return (['sms', 'slack', 'discord'] as const).map((type): ChannelState => {
    const isConnected = connected.includes(type);
    return {
      type,
      isConnected,
      isAvailable: !unavailable.includes(type),
      label: isConnected ? CHANNEL_LABELS[type] : null,
      connectedAt: isConnected ? '2027-03-01T14:00:00Z' : null,
    };
  });
}

/** A Google account that was synced two minutes before the tests' start time. */
export function createCalendarConnection(
  overrides: Partial<CalendarConnectionResponse> = {},
): CalendarConnectionResponse {
  return {
    id: createId(601),
    provider: 'google',
    accountLabel: 'maya@example.com',
    calendars: [
      { id: 'personal', name: 'Personal' },
      { id: 'running', name: 'Running club' },
    ],
    calendarIds: ['personal'],
    included: true,
    status: 'ok',
    lastSyncAt: '2027-03-10T13:58:00Z',
    lastSyncFailed: false,
    ...overrides,
  };
}
