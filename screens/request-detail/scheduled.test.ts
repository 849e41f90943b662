import { fireEvent, screen } from '@testing-library/react-native';

import {
  createRequestDetail,
  createScheduledDetail,
  LEE,
  MAYA,
} from '@/test/factories/requestDetail';
import { createErrorResponse } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { renderRequest } from '@/test/renderRequest';

const DETAILS_ROUTE = 'PUT /requests/{id}/details';
const REOPEN_ROUTE = 'POST /requests/{id}/reopen';

async function enterPlace(place: string) {
  await pressControl(/Add a place/);
  await enterText('Place', place);
}

test('opening a scheduled request does not repeat the celebration', async () => {
  await renderRequest(createScheduledDetail());

  await screen.findByText('We told everyone.');
  expect(screen.queryByTestId('celebration', { includeHiddenElements: true })).toBeNull();
});

test('the outcome names the people who were not reached', async () => {
  const guest = { ...LEE, deliveryFailure: 'opted_out' as const };
  await renderRequest(createScheduledDetail({ participants: [MAYA, guest] }));

  expect(await screen.findByText('We couldn’t reach Lee.')).toBeOnTheScreen();
});

test('the time names the device’s zone when it is not the request’s', async () => {
  await renderRequest(createScheduledDetail({ timeZone: 'America/Los_Angeles' }));

  expect(await screen.findByText('6:30 – 8:30 PM New York time')).toBeOnTheScreen();
});

test('Share sends the time and place, and no personal link', async () => {
  const app = await renderRequest(createScheduledDetail({ location: 'Noodle bar' }));

  await pressControl('Share');

  expect(app.services.share.shareText).toHaveBeenCalledWith(
    'Dinner\nSaturday, March 13, 6:30 – 8:30 PM (New York time)\nNoodle bar',
  );
});

describe('the details sheet', () => {
  test('saves a place', async () => {
    const app = await renderRequest(createScheduledDetail());
    app.acceptChange(DETAILS_ROUTE, createScheduledDetail({ location: 'Noodle bar' }));

    await enterPlace(' Noodle bar ');
    await pressControl('Save');

    expect(app.listBodies(DETAILS_ROUTE)).toEqual([
      { title: 'Dinner', location: 'Noodle bar', note: '' },
    ]);
    expect(await screen.findByText('Noodle bar')).toBeOnTheScreen();
  });

  test('refuses a place of 201 characters', async () => {
    await renderRequest(createScheduledDetail());

    await enterPlace('x'.repeat(201));
    await pressControl('Save');

    expect(await screen.findByText('Use up to 200 characters.')).toBeOnTheScreen();
  });

  test('asks before discarding an edit', async () => {
    await renderRequest(createScheduledDetail());

    await enterPlace('Noodle bar');
    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('offers back an offline edit that is later refused', async () => {
    const refusal = createErrorResponse(409, 'meeting_ended', 'This plan has already taken place.');
    const app = await renderRequest(createScheduledDetail(), {
      routes: { [DETAILS_ROUTE]: refusal },
    });
    await app.setOnline(false);
    await enterPlace('100%25 Noodles & Co');
    await pressControl('Save');

    await app.setOnline(true);
    await pressControl('See what you typed');

    expect(await screen.findByDisplayValue('100%25 Noodles & Co')).toBeOnTheScreen();
  });
});

test('the menu closes before it opens the details sheet', async () => {
  await renderRequest(createScheduledDetail());
  await pressControl('More actions');

  fireEvent.press(screen.getByRole('button', { name: /^Edit/ }));

  expect(screen.queryByText(/^(Manage plan|Edit details)$/)).toBeNull();
  expect(await screen.findByText('Edit details')).toBeOnTheScreen();
});

describe('"Find a new time"', () => {
  test('keeps dates that have not passed', async () => {
    const app = await renderRequest(createScheduledDetail());
    app.acceptChange(REOPEN_ROUTE, createRequestDetail());

    await pressControl('More actions');
    await pressControl(/Find a new time/);
    await pressControl('Search and tell 2 people');

    expect(app.listBodies(REOPEN_ROUTE)).toEqual([{}]);
  });

  test('asks for new dates once the range has passed', async () => {
    const app = await renderRequest(createScheduledDetail({ reopenRequiresDates: true }));
    app.acceptChange(REOPEN_ROUTE, createRequestDetail());

    await pressControl('More actions');
    await pressControl(/Find a new time/);
    await enterText('From', '2027-03-20');
    await pressControl('Find times');

    expect(app.listBodies(REOPEN_ROUTE)).toEqual([
      { rangeStart: '2027-03-20', rangeEnd: '2027-03-26' },
    ]);
  });
});
