import type { ParsedPerson, RequestPreview } from '@/lib/api/generated';

export function createSavedPerson(name: string, handle: string): ParsedPerson {
  return { text: name, match: 'saved', candidates: [{ name, channel: 'sms', handle }] };
}

/** The reading of "Dinner with Sam this week 2h". */
export function createRequestPreview(overrides: Partial<RequestPreview> = {}): RequestPreview {
  return {
    title: 'Dinner',
    people: [createSavedPerson('Sam', '+12125550143')],
    durationMin: 120,
    rangeStart: '2027-03-10',
    rangeEnd: '2027-03-14',
    weekdays: null,
    timeOfDay: 'automatic',
    impliedTimeOfDay: 'evening',
    earliestStartTime: null,
    latestStartTime: null,
    profileId: null,
    isRecurring: false,
    missingParts: [],
    problems: [],
    ...overrides,
  };
}
