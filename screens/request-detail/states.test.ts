import { screen } from '@testing-library/react-native';

import type { RequestDetail } from '@/lib/api/generated';
import { createRequestDetail } from '@/test/factories/requestDetail';
import { createErrorResponse } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { renderRequest } from '@/test/renderRequest';

const SEARCH_ROUTE = 'POST /requests/{id}/search';
const NOT_FOUND = createErrorResponse(404, 'request_not_found', 'We couldn’t find that plan.');

function createWithoutOptions(overrides: Partial<RequestDetail>) {
  return createRequestDetail({ slots: [], bestSlot: null, ...overrides });
}

test.each<[string, Partial<RequestDetail>]>([
  ['Finding times…', { status: 'searching' }],
  ['Still working', { status: 'searching', isStillWorking: true }],
  ['These times have passed', { status: 'open' }],
  ['No times found', { status: 'failed', failureReason: 'no_free_time' }],
  ['The search didn’t finish', { status: 'failed', failureReason: 'timed_out' }],
  ['This plan expired', { status: 'expired', group: 'expired' }],
  ['This plan was cancelled', { status: 'cancelled', group: 'past' }],
])('shows "%s" for %j', async (title, overrides) => {
  await renderRequest(createWithoutOptions(overrides));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('the options replace "Finding times…" when the search ends', async () => {
  const app = await renderRequest(createWithoutOptions({ status: 'searching' }));

  await app.publishChange(createRequestDetail());

  expect(screen.getByText('Best time')).toBeOnTheScreen();
});

test('a failed search can look outside the usual hours', async () => {
  const app = await renderRequest(
    createWithoutOptions({ status: 'failed', failureReason: 'no_free_time' }),
  );
  app.acceptChange(SEARCH_ROUTE, createRequestDetail());

  await pressControl('Look outside my usual hours');

  expect(app.listBodies(SEARCH_ROUTE)).toEqual([{ ignoresUsualHours: true }]);
});

test('a failed search that already ignored the usual hours does not offer that again', async () => {
  await renderRequest(
    createWithoutOptions({
      status: 'failed',
      failureReason: 'no_free_time',
      ignoresUsualHours: true,
    }),
  );

  await screen.findByRole('button', { name: 'Try other dates' });
  expect(screen.queryByText('Look outside my usual hours')).toBeNull();
});

test('a request that is no longer accessible replaces its cached copy', async () => {
  const app = await renderRequest(createRequestDetail());
  app.api.setRoutes({ 'GET /requests/{id}': NOT_FOUND });

  await app.publishChange(createRequestDetail());

  expect(await screen.findByText('We couldn’t find that plan')).toBeOnTheScreen();
});

test('a request that was opened before shows after a restart while offline', async () => {
  const request = createRequestDetail();
  const app = await renderRequest(request);
  await app.setOnline(false);

  await app.restart(`/requests/${request.id}`);

  expect(await screen.findByText('Best time')).toBeOnTheScreen();
  expect(screen.getByText(/Offline\. Changes send/)).toBeOnTheScreen();
});
