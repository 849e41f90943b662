import { screen } from '@testing-library/react-native';

import type { RequestDetail } from '@/lib/api/generated';
import {
  createRequestDetail,
  createScheduledDetail,
  INVITEE_VIEW,
  LEE,
  MAYA,
  SAM,
} from '@/test/factories/requestDetail';
import { createErrorResponse } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { renderRequestForm } from '@/test/requestForm';

function renderEditor(request: RequestDetail, query = '') {
  const routes = { 'GET /requests/{id}': request };
  return renderRequestForm({ routes }, `/requests/${request.id}/edit${query}`);
}

async function planAgain(request: RequestDetail) {
  const routes = { 'GET /requests/{id}': request };
  const app = await renderRequestForm({ routes }, `/requests/new?from=${request.id}`);
  await pressControl('Find times');
  return app.listCreatedBodies()[0];
}

describe('editing', () => {
  test('keeps the remaining people by their participant id', async () => {
    const app = await renderEditor(createRequestDetail());

    await pressControl('Remove Lee');
    await pressControl('Save changes');

    expect(app.api.getCalls('PUT /requests/{id}')[0].body).toMatchObject({
      title: 'Dinner',
      participants: [{ participantId: SAM.id }],
    });
  });

  test('says that a new length clears the replies', async () => {
    await renderEditor(createRequestDetail({ durationMin: 120 }));

    await pressControl('1 h', 'radio');

    expect(screen.getByText(/A new length clears the replies/)).toBeVisible();
  });

  test('keeps a saved start that is past', async () => {
    const app = await renderEditor(createRequestDetail({ rangeStart: '2027-03-08' }));

    await pressControl('Save changes');

    expect(app.api.getCalls('PUT /requests/{id}')[0].body.rangeStart).toBe('2027-03-08');
  });

  test('starts from an edit that is still queued', async () => {
    const request = createRequestDetail({ durationMin: 120 });
    const app = await renderEditor(request);
    await app.setOnline(false);
    await pressControl('30 min', 'radio');
    await pressControl('Save changes');

    await app.restart(`/requests/${request.id}/edit`);

    expect(await screen.findByRole('radio', { name: '30 min' })).toBeChecked();
  });

  test('offers back a queued edit that is refused', async () => {
    const app = await renderEditor(createRequestDetail({ durationMin: 120 }));
    await app.setOnline(false);
    await pressControl('30 min', 'radio');
    await pressControl('Save changes');
    app.api.setRoutes({ 'PUT /requests/{id}': createErrorResponse(429, 'rate_limited', 'No.') });
    await app.setOnline(true);

    await pressControl('Edit and resend');

    expect(await screen.findByRole('radio', { name: '30 min' })).toBeChecked();
  });

  test('opens the dates sheet for field=dates', async () => {
    await renderEditor(createRequestDetail(), '?field=dates');

    expect(await screen.findByText('When could it be?')).toBeOnTheScreen();
  });

  test('is refused for a scheduled plan', async () => {
    await renderEditor(createScheduledDetail());

    expect(await screen.findByText('This plan can’t be edited')).toBeVisible();
  });
});

describe('Plan again', () => {
  test('copies the people and the settings', async () => {
    const settings = { durationMin: 90, timeOfDay: 'evening' as const, location: 'Noodle bar' };

    const body = await planAgain(createScheduledDetail(settings));

    expect(body).toMatchObject({
      ...settings,
      participants: [{ participantId: SAM.id }, { participantId: LEE.id }],
    });
  });

  test.each([
    ['2027-03-10', '2027-03-14', '2027-03-17', '2027-03-21'],
    ['2027-02-01', '2027-02-07', '2027-03-15', '2027-03-21'],
  ])('moves %s – %s to %s – %s', async (rangeStart, rangeEnd, expectedStart, expectedEnd) => {
    const body = await planAgain(createRequestDetail({ rangeStart, rangeEnd }));

    expect(body).toMatchObject({ rangeStart: expectedStart, rangeEnd: expectedEnd });
  });

  test('starts after the scheduled meeting on March 13', async () => {
    const request = createScheduledDetail({ rangeStart: '2027-03-04', rangeEnd: '2027-03-14' });

    expect(await planAgain(request)).toMatchObject({ rangeStart: '2027-03-18' });
  });

  test('as an invitee, copies the other members only', async () => {
    const body = await planAgain(createScheduledDetail(INVITEE_VIEW));

    expect(body.participants).toMatchObject([{ participantId: MAYA.id }]);
  });
});
