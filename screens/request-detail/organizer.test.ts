import { screen } from '@testing-library/react-native';

import {
  createRequestDetail,
  createScheduledDetail,
  createSlotDetail,
  LEE,
  MAYA,
  SAM,
  SATURDAY_SLOT,
  THURSDAY_SLOT,
} from '@/test/factories/requestDetail';
import { createErrorResponse } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { renderRequest } from '@/test/renderRequest';

const CHOICE_ROUTE = 'POST /requests/{id}/choice';
const SEARCH_ROUTE = 'POST /requests/{id}/search';
const SEARCHING = createRequestDetail({ status: 'searching', slots: [], bestSlot: null });
const CONFLICT = createErrorResponse(409, 'slot_conflict', 'Something has come up for Sam.');

describe('options', () => {
  test('show their number, score and counts', async () => {
    await renderRequest(createRequestDetail());

    const bestSlot = await screen.findByRole('button', { name: /Best time/ });
    expect(bestSlot).toHaveTextContent(/Option 1 · Score 30\.5.*6:30 – 8:30 PM/);
    expect(bestSlot).toHaveTextContent(/0 confirmed · 2 of 3 free · 1 waiting/);
    expect(screen.getByRole('button', { name: /Option 2/ })).toHaveTextContent(/1 of 3 free/);
  });

  test('reorder when a reply arrives', async () => {
    const app = await renderRequest(createRequestDetail());

    await app.publishChange(createRequestDetail({ slots: [THURSDAY_SLOT, SATURDAY_SLOT] }));

    expect(screen.getByRole('button', { name: /Best time/ })).toHaveTextContent(/Option 2/);
  });

  test('mark the most confirmed one', async () => {
    const slots = [SATURDAY_SLOT, { ...THURSDAY_SLOT, isMostConfirmed: true }];
    await renderRequest(createRequestDetail({ slots }));

    expect(await screen.findByRole('button', { name: /Most confirmed/ })).toHaveTextContent(
      /Option 2/,
    );
  });

  test('open a sheet that groups people by whether they can come', async () => {
    const slot = createSlotDetail({}, ['free', 'confirmed', 'unavailable']);
    await renderRequest(createRequestDetail({ slots: [slot] }));

    await pressControl(/Best time/);

    expect(screen.getByLabelText('Option 1')).toHaveTextContent(
      /Confirmed.*Sam Rivera.*Free, not confirmed.*Maya Chen.*Can’t make it.*Lee/,
    );
  });

  test('name both zones when the device is in another one', async () => {
    await renderRequest(createRequestDetail({ timeZone: 'Europe/London' }));

    expect(await screen.findByText('New York time (planned in London)')).toBeOnTheScreen();
  });

  test('can be searched again without the time-of-day filter', async () => {
    const app = await renderRequest(createRequestDetail());
    app.acceptChange(SEARCH_ROUTE, SEARCHING);
    await screen.findByText('Evenings only');

    await pressControl('Any time');

    expect(app.listBodies(SEARCH_ROUTE)).toEqual([{ isAnyTime: true }]);
  });
});

describe('choosing', () => {
  test('schedules and celebrates after the confirmation', async () => {
    const app = await renderRequest(createRequestDetail());
    app.acceptChange(CHOICE_ROUTE, createScheduledDetail());

    await pressControl('Choose this time');
    await pressControl('Schedule and tell 2 people');

    expect(app.listBodies(CHOICE_ROUTE)).toEqual([{ slotId: SATURDAY_SLOT.id }]);
    expect(await screen.findByText('It’s on')).toBeOnTheScreen();
    expect(screen.getByTestId('celebration', { includeHiddenElements: true })).toBeTruthy();
  });

  test('sends nothing if the confirmation is dismissed', async () => {
    const app = await renderRequest(createRequestDetail());

    await pressControl('Choose this time');
    await pressControl('Not yet');

    expect(app.listBodies(CHOICE_ROUTE)).toEqual([]);
  });

  test('from the sheet of another option names who cannot come', async () => {
    await renderRequest(createRequestDetail());

    await pressControl(/Option 2/);
    await pressControl('Choose this time');

    expect(screen.getByText(/Thu, Mar 11.*Sam Rivera can’t make it/s)).toBeOnTheScreen();
  });

  test('can override a new conflict', async () => {
    const app = await renderRequest(createRequestDetail(), {
      routes: { [CHOICE_ROUTE]: CONFLICT },
    });
    await pressControl('Choose this time');
    await pressControl('Schedule and tell 2 people');
    await screen.findByText('Something has come up for Sam.');
    app.acceptChange(CHOICE_ROUTE, createScheduledDetail());

    await pressControl('Schedule anyway');

    expect(app.listBodies(CHOICE_ROUTE).at(-1)).toEqual({
      slotId: SATURDAY_SLOT.id,
      ignoresConflicts: true,
    });
  });

  test('offline shows the choice as waiting and prevents a second one', async () => {
    const app = await renderRequest(createRequestDetail());
    await app.setOnline(false);

    await pressControl('Choose this time');
    await pressControl('Schedule and tell 2 people');

    expect(screen.getByText(/Waiting to send\. You chose Sat, Mar 13/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose this time' })).toBeDisabled();
  });

  test('offline reports a conflict that is found after reconnecting', async () => {
    const app = await renderRequest(createRequestDetail(), {
      routes: { [CHOICE_ROUTE]: CONFLICT },
    });
    await app.setOnline(false);
    await pressControl('Choose this time');
    await pressControl('Schedule and tell 2 people');

    await app.setOnline(true);

    expect(await screen.findByText('We couldn’t schedule “Dinner”')).toBeOnTheScreen();
  });
});

describe('the people list', () => {
  test.each([
    [{ ...SAM, calendarState: 'not_connected' as const }, 'Member · calendar not connected'],
    [{ ...SAM, calendarState: 'not_checked' as const }, 'Member · calendar not checked'],
    [{ ...LEE, channel: 'slack' as const }, 'Guest · Slack'],
    [{ ...LEE, status: 'responded' as const }, 'Responded'],
    [{ ...LEE, status: 'declined' as const }, 'Declined'],
  ])('describes participant %#', async (participant, expectedText) => {
    await renderRequest(createRequestDetail({ participants: [MAYA, participant] }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shares the personal link of a guest who was not reached', async () => {
    const personalUrl = 'https://whenabouts.example/r/lee';
    const guest = { ...LEE, deliveryFailure: 'unreachable' as const, personalUrl };
    const app = await renderRequest(createRequestDetail({ participants: [MAYA, guest] }));

    await pressControl('Share their link with Lee');

    expect(app.services.share.shareText).toHaveBeenCalledWith(
      `Which times work for “Dinner”? ${personalUrl}`,
    );
  });
});

describe('the menu', () => {
  test('searches again', async () => {
    const app = await renderRequest(createRequestDetail());
    app.acceptChange(SEARCH_ROUTE, SEARCHING);

    await pressControl('More actions');
    await pressControl(/Search again/);

    expect(await screen.findByText('Finding times…')).toBeOnTheScreen();
  });

  test('cancels after a confirmation', async () => {
    const app = await renderRequest(createRequestDetail());
    const cancelled = createRequestDetail({ status: 'cancelled', group: 'past', actions: [] });
    app.acceptChange('POST /requests/{id}/cancel', cancelled);

    await pressControl('More actions');
    await pressControl(/Cancel plan/);
    await pressControl('Cancel and tell 2 people');

    expect(await screen.findByText('This plan was cancelled')).toBeOnTheScreen();
  });
});
