import { formatLastSync } from './calendars';

test.each([
  [null, 'Not synced yet'],
  ['2027-03-10T14:00:20Z', 'Synced just now'],
  ['2027-03-10T13:59:30Z', 'Synced just now'],
  ['2027-03-10T13:01:00Z', 'Synced 59 min ago'],
  ['2027-03-10T10:30:00Z', 'Synced 3 h ago'],
  ['2027-03-09T02:00:00Z', 'Synced Mar 8'],
])('formats a sync at %s as "%s"', (lastSyncAt, expected) => {
  expect(formatLastSync(lastSyncAt, Date.parse('2027-03-10T14:00:00Z'))).toBe(expected);
});
