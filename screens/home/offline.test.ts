import { screen } from '@testing-library/react-native';

import type { RequestDetail } from '@/lib/api/generated';
import { serializeDraft } from '@/lib/routeDraft';
import { createRequestDetail } from '@/test/factories/requestDetail';
import { type FakeCall, LOST_RESPONSE } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';

const FILLED_FORM_ROUTE = `/requests/new?draft=${encodeURIComponent(
  serializeDraft({
    title: 'Picnic',
    durationMin: 60,
    rangeStart: '2027-03-13',
    rangeEnd: '2027-03-14',
    participants: [{ name: 'Lee', channel: 'sms', handle: '+12125550171' }],
  }),
)}`;

/** Submits "Picnic" in airplane mode. The server holds "Dinner", and searches instantly. */
async function queuePicnic() {
  const dinner = createRequestDetail();
  const requests = new Map<string, RequestDetail>([[dinner.id, dinner]]);
  function storeRequest({ body: { id, title } }: FakeCall) {
    requests.set(id, createRequestDetail({ id, title }));
    return createRequestDetail({ id, title, status: 'searching', slots: [], bestSlot: null });
  }
  const app = await renderApp(FILLED_FORM_ROUTE, {
    routes: {
      'GET /requests': () => [...requests.values()],
      'GET /requests/ended': { items: [], nextCursor: null },
      'GET /requests/{id}': ({ params }) => requests.get(params.id!),
      'POST /requests': storeRequest,
    },
  });
  await app.setOnline(false);
  await pressControl('Find times');
  return { app, storeRequest };
}

const getPicnicCard = () => screen.getByRole('button', { name: /Picnic/ });

test('acceptance 10: offline Home shows the cached list and the queued request after a restart', async () => {
  const { app } = await queuePicnic();

  await app.restart('/');

  expect(screen.getByText(/Offline\. Changes send/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Dinner/ })).toBeOnTheScreen();
  expect(getPicnicCard()).toHaveTextContent(/Waiting to send/);
});

test('acceptance 10: a queued request passes through "Finding times…" on reconnect', async () => {
  const { app } = await queuePicnic();
  await app.restart('/');

  await app.setOnline(true);
  await advanceTime(1000);
  expect(getPicnicCard()).toHaveTextContent(/Finding times…/);

  await advanceTime(2000);
  expect(getPicnicCard()).toHaveTextContent(/0 of 2 replied/);
});

test('acceptance 10: a lost response does not create the request twice', async () => {
  const { app, storeRequest } = await queuePicnic();
  await app.restart('/');
  const handleCreation = jest
    .fn<unknown, [FakeCall]>(storeRequest)
    .mockImplementationOnce((call) => {
      storeRequest(call);
      return LOST_RESPONSE;
    });
  app.api.setRoutes({ 'POST /requests': handleCreation });

  await app.setOnline(true);
  await advanceTime(20_000);

  expect(handleCreation).toHaveBeenCalledTimes(2);
  expect(screen.getAllByText('Picnic')).toHaveLength(1);
});

test('Request Detail shows a queued request as waiting, and its options once it is sent', async () => {
  const { app } = await queuePicnic();
  expect(await screen.findByRole('heading', { name: 'Waiting to send' })).toBeOnTheScreen();

  await app.setOnline(true);

  expect(await screen.findByText('Best time')).toBeOnTheScreen();
});
