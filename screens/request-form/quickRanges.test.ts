import { listQuickRanges } from './quickRanges';

test('on a Wednesday, weeks end on Sunday', () => {
  expect(listQuickRanges('2027-03-10').map(Object.values)).toEqual([
    ['Today', '2027-03-10', '2027-03-10'],
    ['Tomorrow', '2027-03-11', '2027-03-11'],
    ['This weekend', '2027-03-13', '2027-03-14'],
    ['This week', '2027-03-10', '2027-03-14'],
    ['Next week', '2027-03-15', '2027-03-21'],
    ['Next 2 weeks', '2027-03-10', '2027-03-23'],
  ]);
});

test('on a Sunday, omits the presets that equal today', () => {
  expect(listQuickRanges('2027-03-14').map(({ label }) => label)).toEqual([
    'Today',
    'Tomorrow',
    'Next week',
    'Next 2 weeks',
  ]);
});
