import { fireEvent, screen } from '@testing-library/react-native';

import { createId } from '@/test/factories/account';
import { createProfile } from '@/test/factories/profile';
import { createErrorResponse } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { advanceTime } from '@/test/renderApp';
import { renderRequestForm, typeLine } from '@/test/requestForm';

async function submitAfter(editForm: () => Promise<void>, options = {}) {
  const app = await renderRequestForm(options);
  await typeLine();
  await editForm();
  await pressControl('Done');
  await pressControl('Find times');
  return app.listCreatedBodies();
}

describe('submission', () => {
  test('opens Request Detail, which is finding times', async () => {
    await renderRequestForm();
    await typeLine();

    await pressControl('Find times');

    expect(await screen.findByText('Finding times…')).toBeVisible();
  });

  test('asks for the notification permission', async () => {
    const app = await renderRequestForm();
    await typeLine();

    await pressControl('Find times');

    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('of an empty form names each missing field', async () => {
    await renderRequestForm();

    await pressControl('Find times');

    expect(screen.getByText('Add at least one person.')).toBeVisible();
    expect(screen.getByText('Pick how long you need.')).toBeVisible();
    expect(screen.getByText('Give your plan a title.')).toBeVisible();
    expect(screen.getByText('Pick the days to look at.')).toBeVisible();
  });

  test('shows a server error beside its field, which keeps its value', async () => {
    const fields = { title: 'No links, please.' };
    await renderRequestForm({
      routes: { 'POST /requests': createErrorResponse(422, 'invalid_input', 'No.', { fields }) },
    });
    await typeLine();

    await pressControl('Find times');

    expect(screen.getByRole('button', { name: 'Title' })).toHaveTextContent(
      /Dinner.*No links, please/,
    );
  });

  test('shows a server error that has no field', async () => {
    const refusal = createErrorResponse(429, 'rate_limited', 'That’s a lot of invitations.');
    await renderRequestForm({ routes: { 'POST /requests': refusal } });
    await typeLine();

    await pressControl('Find times');

    expect(screen.getByText('That’s a lot of invitations.')).toBeVisible();
  });
});

describe('fields', () => {
  test('the picker sets a length that has no chip', async () => {
    const bodies = await submitAfter(async () => {
      await pressControl('Other', 'radio');
      fireEvent(screen.getByLabelText('Length'), 'valueChange', 240, 15);
    });

    expect(bodies).toMatchObject([{ durationMin: 240 }]);
  });

  test('a quick range and weekdays set the dates', async () => {
    const bodies = await submitAfter(async () => {
      await pressControl(/^When/);
      await pressControl('Next week', 'radio');
      await pressControl('Thursday', 'checkbox');
      await pressControl('Tuesday', 'checkbox');
    });

    expect(bodies).toMatchObject([
      { rangeStart: '2027-03-15', rangeEnd: '2027-03-21', weekdays: [1, 3] },
    ]);
  });

  test('a start after the end moves the whole range', async () => {
    const bodies = await submitAfter(async () => {
      await pressControl(/^When/);
      await enterText('From', '2027-04-01');
    });

    expect(bodies).toMatchObject([{ rangeStart: '2027-04-01', rangeEnd: '2027-04-05' }]);
  });

  test('today is the date in the profile’s zone', async () => {
    const routes = { 'GET /profiles': [createProfile({ timeZone: 'Pacific/Auckland' })] };

    const bodies = await submitAfter(
      async () => {
        await pressControl(/^When/);
        await pressControl('Today', 'radio');
      },
      { routes },
    );

    expect(bodies).toMatchObject([{ rangeStart: '2027-03-11', rangeEnd: '2027-03-11' }]);
  });

  test('a custom time of day sends both start times', async () => {
    const bodies = await submitAfter(async () => {
      await pressControl(/^Time of day/);
      await pressControl('Custom', 'radio');
      await enterText('Earliest start', '18:30');
      await enterText('Latest start', '19:00');
    });

    expect(bodies).toMatchObject([
      { timeOfDay: 'custom', earliestStartTime: '18:30', latestStartTime: '19:00' },
    ]);
  });

  test('the picker selects another profile', async () => {
    const work = createProfile({ id: createId(102), name: 'Work', isDefault: false });

    const bodies = await submitAfter(
      async () => {
        await pressControl(/^Profile/);
        fireEvent(screen.getByLabelText('Profile'), 'valueChange', work.id, 1);
      },
      { routes: { 'GET /profiles': [createProfile(), work] } },
    );

    expect(bodies).toMatchObject([{ profileId: work.id }]);
  });

  test('the place is trimmed, and a blank note is null', async () => {
    const bodies = await submitAfter(async () => {
      await pressControl(/^Place and note/);
      await enterText('Place', ' Noodle bar ');
      await enterText('Note', '  ');
    });

    expect(bodies).toMatchObject([{ location: 'Noodle bar', note: null }]);
  });

  test('a title of 81 characters is kept and refused', async () => {
    const bodies = await submitAfter(async () => {
      await pressControl(/^Title/);
      await enterText('Title', 'x'.repeat(81));
    });

    expect(bodies).toEqual([]);
    expect(screen.getByRole('button', { name: 'Title' })).toHaveTextContent(
      /x{81}Use up to 80 characters/,
    );
  });
});

test('asks before it discards what was typed', async () => {
  await renderRequestForm({}, '/');
  await pressControl('New request');
  await typeLine();

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('offline', () => {
  const DAY_MS = 24 * 60 * 60 * 1000;

  async function queueRequest(title = 'Dinner') {
    const app = await renderRequestForm();
    await typeLine();
    await app.setOnline(false);
    await pressControl(/^Title/);
    await enterText('Title', title);
    await pressControl('Done');
    await pressControl('Find times');
    return app;
  }

  test('the request waits on Request Detail', async () => {
    await queueRequest();

    expect(await screen.findByRole('heading', { name: 'Waiting to send' })).toBeVisible();
  });

  test('a range that has since begun is clipped to today', async () => {
    const app = await queueRequest();
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    await app.setOnline(true);
    await advanceTime(100);

    expect(app.listCreatedBodies()).toMatchObject([
      { rangeStart: '2027-03-12', rangeEnd: '2027-03-14' },
    ]);
  });

  test('a later refusal offers back what was typed', async () => {
    const title = '100%25 fun & “games”?';
    const app = await queueRequest(title);
    app.api.setRoutes({ 'POST /requests': createErrorResponse(422, 'invalid_input', 'No.') });
    await app.setOnline(true);

    await pressControl('Edit and resend');

    expect(screen.getByRole('button', { name: /^Title/ })).toHaveTextContent(title, {
      exact: false,
    });
    expect(screen.getByLabelText('Remove Sam')).toBeVisible();
  });
});
