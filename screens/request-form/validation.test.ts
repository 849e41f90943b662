import { EMPTY_VALUES } from './formValues';
import { validateBounds } from './validation';

const RULES = { today: '2027-03-10' };

test.each([
  ['2027-03-10', '2027-03-10', null, undefined],
  ['2027-03-10', '2027-04-08', null, undefined],
  ['2027-03-10', '2027-04-09', null, 'Pick up to 30 days.'],
  ['2027-03-09', '2027-03-12', null, 'Start today or later.'],
  ['2027-03-12', '2027-03-11', null, 'The last day can’t be before the first.'],
  ['2027-03-10', '2027-03-14', [6], undefined],
  ['2027-03-10', '2027-03-14', [0, 1], 'None of those weekdays falls within your dates.'],
])('%s to %s on weekdays %j gives %j', (rangeStart, rangeEnd, weekdays, expected) => {
  const values = { ...EMPTY_VALUES, dates: { rangeStart, rangeEnd, weekdays } };

  expect(validateBounds(values, RULES).dates).toBe(expected);
});

test('refuses a latest start before the earliest', () => {
  const time = {
    timeOfDay: 'custom',
    earliestStartTime: '19:00',
    latestStartTime: '18:45',
  } as const;

  expect(validateBounds({ ...EMPTY_VALUES, time }, RULES)).toEqual({
    time: 'The latest start can’t be before the earliest.',
  });
});

test.each([
  ['title', 80],
  ['location', 200],
  ['note', 500],
])('%s takes up to %i characters', (field, maxLength) => {
  const validateLength = (length: number) =>
    validateBounds({ ...EMPTY_VALUES, [field]: 'x'.repeat(length) }, RULES);

  expect(validateLength(maxLength)).toEqual({});
  expect(validateLength(maxLength + 1)).toEqual({ [field]: `Use up to ${maxLength} characters.` });
});
