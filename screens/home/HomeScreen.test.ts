import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { RequestSummary } from '@/lib/api/generated';
import { createId } from '@/test/factories/account';
import { createCalendarConnection, createServiceInfo } from '@/test/factories/connections';
import { createRequestDetail } from '@/test/factories/requestDetail';
import {
  createRequestSummary,
  createScheduledSummary,
  createSlotSummary,
} from '@/test/factories/requestSummary';
import { createErrorResponse, type FakeCall, type FakeRoutes } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { renderRequest } from '@/test/renderRequest';

function renderHome(activeRequests: RequestSummary[], routes: FakeRoutes = {}) {
  const endedPage = { items: [], nextCursor: null };
  return renderApp('/', {
    routes: { 'GET /requests': activeRequests, 'GET /requests/ended': endedPage, ...routes },
  });
}

function createPastRequest(index: number) {
  return createScheduledSummary({ id: createId(index), title: `Plan ${index}`, group: 'past' });
}

const findCard = (title: string) => screen.findByRole('button', { name: new RegExp(title) });

test('greets the user by first name', async () => {
  await renderHome([]);

  expect(await screen.findByRole('heading', { name: 'Hi, Maya' })).toBeOnTheScreen();
});

test('shows the new day on its return to the foreground', async () => {
  await renderHome([createScheduledSummary()]);
  await screen.findByText('Next up · Saturday');
  await act(async () => focusManager.setFocused(false));

  jest.setSystemTime(new Date('2027-03-12T14:00:00Z'));
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText('Next up · Tomorrow')).toBeVisible();
});

test('the empty state opens a text to the service number', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderHome([], { 'GET /service': createServiceInfo({ phoneNumber: '+12125550100' }) });
  await screen.findByText('No plans yet');

  await pressControl('Open Messages');

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^sms:\+12125550100.body=dinner/));
});

test('a failed load can be retried', async () => {
  const app = await renderHome([], {
    'GET /requests': createErrorResponse(429, 'rate_limited', 'Slow down.'),
  });
  await screen.findByText('That didn’t load');
  app.api.setRoutes({ 'GET /requests': [createRequestSummary()] });

  await pressControl('Try again');

  expect(await findCard('Dinner')).toBeOnTheScreen();
});

test.each<[Partial<RequestSummary>, RegExp]>([
  [{ participantCount: 5, inviteeCount: 4, repliedCount: 3 }, /6:30 PM · 5 people3 of 4 replied/],
  [{ isViewersTurn: true }, /Your turn/],
  [{ timeZone: 'Europe/London' }, /6:30 PM New York time/],
  [{ bestSlot: createSlotSummary({ start: '2027-04-02T22:00:00Z' }) }, /Apr 2, 6:00 PM/],
  [{ bestSlot: null }, /Times passed/],
  [{ status: 'searching', bestSlot: null }, /Finding times…/],
  [{ status: 'searching', bestSlot: null, isStillWorking: true }, /Still working/],
  [{ status: 'failed', bestSlot: null }, /No times found/],
])('the card for %j reads %s', async (overrides, expectedText) => {
  await renderHome([createRequestSummary(overrides)]);

  expect(await findCard('Dinner')).toHaveTextContent(expectedText);
});

test('a card opens its request', async () => {
  await renderRequest(createRequestDetail(), { route: '/' });

  await pressControl(/Dinner/);

  expect(await screen.findByText('Best time')).toBeOnTheScreen();
});

test('the hero is the soonest meeting that the user attends', async () => {
  const createMeeting = (index: number, title: string, start: string, viewerAttends = true) =>
    createScheduledSummary({
      id: createId(index),
      title,
      viewerAttends,
      chosenSlot: createSlotSummary({ start }),
    });
  await renderHome([
    createMeeting(1, 'Brunch', '2027-03-14T15:00:00Z'),
    createMeeting(2, 'Drinks', '2027-03-10T23:00:00Z', false),
    createMeeting(3, 'Coffee', '2027-03-11T13:30:00Z'),
  ]);

  expect(await findCard('Next up')).toHaveTextContent(/Next up · TomorrowCoffee/);
});

test('the groups are in the order Open, Scheduled, Expired, Past', async () => {
  const expired = createRequestSummary({ id: createId(3), status: 'expired', group: 'expired' });
  await renderHome(
    [createScheduledSummary({ id: createId(1), viewerAttends: false }), createRequestSummary()],
    { 'GET /requests/ended': { items: [createPastRequest(2), expired], nextCursor: null } },
  );

  await screen.findByRole('heading', { name: 'Past' });
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Hi, Maya', 'Open', 'Scheduled', 'Expired', 'Past']);
});

describe('with two pages of past plans', () => {
  const routes = {
    'GET /requests/ended': ({ query }: FakeCall) =>
      query.cursor === createId(4)
        ? { items: [createPastRequest(5)], nextCursor: null }
        : { items: [1, 2, 3, 4].map(createPastRequest), nextCursor: createId(4) },
  };

  test('only the latest three show at first', async () => {
    await renderHome([], routes);

    expect(await screen.findAllByText(/^Plan \d/)).toHaveLength(3);
  });

  test('"Show older plans" loads the next page', async () => {
    await renderHome([], routes);

    await pressControl('Show older plans');

    expect(await screen.findByText('Plan 5')).toBeOnTheScreen();
  });
});

test('a calendar that needs to be reconnected shows a banner', async () => {
  const connection = createCalendarConnection({
    accountLabel: 'maya@example.com',
    status: 'needs_reauth',
  });
  await renderHome([], { 'GET /calendars': [connection] });

  expect(await screen.findByText(/Reconnect needed.*maya@example.com/)).toBeOnTheScreen();
});

test('a request with an unsent change is shown as waiting', async () => {
  const app = await renderRequest(createRequestDetail());
  await app.setOnline(false);
  await pressControl('Any time');

  await pressControl('Back');

  expect(await findCard('Dinner')).toHaveTextContent(/Waiting to send/);
});
