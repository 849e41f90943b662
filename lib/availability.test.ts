import {
  areWindowsEqual,
  createNextRange,
  endsAfterMidnight,
  formatRange,
  getDaySegments,
  replaceDayRanges,
  summarizeWeek,
} from './availability';

const EVENING = { start: '18:00', end: '21:00' };
const MORNING = { start: '08:00', end: '10:00' };

test('a Sunday range past midnight also covers the start of Monday', () => {
  const windows = [{ weekday: 6, start: '22:00', end: '02:00' }];

  expect(getDaySegments(windows, 6)).toEqual([{ start: 22 * 60, end: 24 * 60 }]);
  expect(getDaySegments(windows, 0)).toEqual([{ start: 0, end: 2 * 60 }]);
});

test('a range that ends at midnight does not reach the next day', () => {
  expect(endsAfterMidnight({ start: '22:00', end: '00:00' })).toBe(false);
});

test('midnight to midnight reads as all day', () => {
  expect(formatRange({ start: '00:00', end: '00:00' })).toBe('All day');
});

test('replacing the ranges of some days keeps the other days', () => {
  const windows = [0, 1].map((weekday) => ({ weekday, ...EVENING }));

  expect(replaceDayRanges(windows, [1, 2], [MORNING])).toEqual([
    { weekday: 0, ...EVENING },
    { weekday: 1, ...MORNING },
    { weekday: 2, ...MORNING },
  ]);
});

test('the order of windows does not affect equality', () => {
  const windows = [MORNING, EVENING].map((range) => ({ weekday: 0, ...range }));

  expect(areWindowsEqual(windows, [...windows].reverse())).toBe(true);
});

test.each([
  [[], EVENING],
  [[MORNING], { start: '11:00', end: '13:00' }],
  [[EVENING], MORNING],
])('the range added to %j is %j', (ranges, expected) => {
  expect(createNextRange(ranges)).toEqual(expected);
});

test('the week summary groups consecutive days with the same ranges', () => {
  const windows = [0, 1, 2, 4].map((weekday) => ({ weekday, ...EVENING }));

  expect(summarizeWeek(windows)).toEqual([
    { days: 'Mon – Wed', times: '6 – 9 PM' },
    { days: 'Fri', times: '6 – 9 PM' },
  ]);
});
