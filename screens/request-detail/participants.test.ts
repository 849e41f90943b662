import { createRequestDetail, createScheduledDetail, LEE } from '@/test/factories/requestDetail';

import { getStatusBadge } from './participants';

test('a guest is not shown as invited before the first options exist', () => {
  const request = createRequestDetail({ status: 'failed', optionsVersion: 0, slots: [] });

  expect(getStatusBadge(request, LEE).label).toBe('Not asked yet');
});

test.each([
  ['invited', 'No reply'],
  ['responded', 'Going'],
] as const)('an attending guest with status=%s has the badge "%s"', (status, expectedLabel) => {
  const guest = { ...LEE, status, attends: true };

  expect(getStatusBadge(createScheduledDetail(), guest).label).toBe(expectedLabel);
});
