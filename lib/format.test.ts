import { getCalendars } from 'expo-localization';

import * as format from './format';

function setClock(uses24hourClock: boolean) {
  const calendar = { timeZone: 'America/New_York', uses24hourClock };
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);
}

beforeEach(() => setClock(false));

test.each([
  ['2027-03-13T23:30:00Z', '2027-03-14T01:30:00Z', '6:30 – 8:30 PM'],
  ['2027-03-13T16:00:00Z', '2027-03-13T18:00:00Z', '11:00 AM – 1:00 PM'],
  ['2027-03-13T04:00:00Z', '2027-03-13T06:00:00Z', '11:00 PM – 1:00 AM'],
  ['2027-03-14T06:30:00Z', '2027-03-14T07:30:00Z', '1:30 – 3:30 AM'],
])('formats %s to %s as %s', (start, end, expected) => {
  expect(format.formatTimeRange(start, end)).toBe(expected);
});

test('follows the 24-hour setting of the device', () => {
  setClock(true);

  expect(format.formatClockRange('09:00', '18:00')).toBe('09:00 – 18:00');
});

test('formats an instant in the given time zone', () => {
  expect(format.formatSlotRange('2027-03-13T23:30:00Z', '2027-03-14T01:30:00Z', 'Asia/Tokyo')).toBe(
    'Sun, Mar 14 · 8:30 – 10:30 AM',
  );
});

test('keeps a calendar date on its day in any time zone', () => {
  expect(format.formatDate('2027-03-10', 'Pacific/Honolulu')).toBe('Wed, Mar 10');
});

test.each([
  ['18:00', '21:00', '6 – 9 PM'],
  ['10:00', '20:30', '10 AM – 8:30 PM'],
  ['22:00', '13:00', '10 PM – 1 PM'],
])('formats the window %s to %s as %s', (start, end, expected) => {
  expect(format.formatClockRange(start, end)).toBe(expected);
});

test.each([
  ['2027-03-10', '2027-03-10', 'Mar 10'],
  ['2027-03-10', '2027-03-14', 'Mar 10 – 14'],
  ['2027-03-30', '2027-04-02', 'Mar 30 – Apr 2'],
])('formats the dates %s to %s as %s', (start, end, expected) => {
  expect(format.formatDateRange(start, end)).toBe(expected);
});

test.each([
  ['2027-03-11T03:00:00Z', 'Today'],
  ['2027-03-11T13:00:00Z', 'Tomorrow'],
  ['2027-03-16T13:00:00Z', 'Tuesday'],
  ['2027-03-17T13:00:00Z', 'Wed, Mar 17'],
])('on Wednesday, March 10, names %s as %s', (instant, expected) => {
  expect(format.formatRelativeDay(instant)).toBe(expected);
});

test.each([
  [45, '45 minutes'],
  [60, '1 hour'],
  [75, '1 h 15 min'],
  [90, '1.5 hours'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(format.formatDuration(minutes)).toBe(expected);
});

test('names a time zone by its city', () => {
  expect(format.formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test.each([
  [['Sam'], 'Sam'],
  [['Sam', 'Lee', 'Ana'], 'Sam, Lee and Ana'],
])('joins %j as %s', (names, expected) => {
  expect(format.formatList(names)).toBe(expected);
});
