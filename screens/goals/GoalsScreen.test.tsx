import { screen } from '@testing-library/react-native';

import type { GoalOverview } from '@/lib/api/generated';
import { createId } from '@/test/factories/account';
import { createGoalOverview } from '@/test/factories/goals';
import { createErrorResponse, type FakeCall } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const SAVE_ROUTE = 'PUT /goals/{month}';
const FOUR_MEETINGS = { metric: 'count', target: 4 } as const;

function renderGoals(overview: GoalOverview) {
  return renderApp('/goals', {
    routes: {
      'GET /goals': overview,
      [SAVE_ROUTE]: ({ body }: FakeCall) => createGoalOverview([{ goal: body }]),
      'DELETE /goals/{month}': createGoalOverview(),
    },
  });
}

describe('progress', () => {
  test.each([
    [{ goal: FOUR_MEETINGS, meetingCount: 3 }, '75%', 'One to go, 21 days left'],
    [{ goal: FOUR_MEETINGS, meetingCount: 5 }, '125%', 'Goal reached. Well done!'],
    [
      { goal: { metric: 'hours', target: 10 }, meetingHours: 7.5 } as const,
      '75%',
      '2.5 hours to go, 21 days left',
    ],
  ])('%j shows %s and "%s"', async (month, percentage, summary) => {
    await renderGoals(createGoalOverview([month]));

    expect(await screen.findByText(percentage)).toBeVisible();
    expect(screen.getByText(summary)).toBeVisible();
  });

  test('a request event refreshes it', async () => {
    const app = await renderGoals(createGoalOverview([{ goal: FOUR_MEETINGS }]));
    await screen.findByText('0%');
    app.api.setRoutes({
      'GET /goals': createGoalOverview([{ goal: FOUR_MEETINGS, meetingCount: 1 }]),
    });

    await app.socket.replay({ type: 'request.updated', requestId: createId(201) });

    expect(await screen.findByLabelText('1 of 4 get-togethers in March')).toBeVisible();
  });

  test('the chart has a text equivalent', async () => {
    const february = { month: '2027-02', goal: FOUR_MEETINGS, meetingCount: 6 };
    await renderGoals(createGoalOverview([february, { goal: FOUR_MEETINGS }]));

    await pressControl(/^Past 12 months\. Goal met 1 time/);

    expect(screen.getByRole('listitem', { name: 'February 2027' })).toHaveTextContent(
      /6 of 4 get-togethers.*Goal met/,
    );
  });

  test('a counted plan opens its request', async () => {
    const plan = {
      id: createId(201),
      title: 'Board games',
      start: '2027-03-05T23:00:00Z',
      end: '2027-03-06T01:00:00Z',
      attendeeCount: 0,
      people: [],
    };
    const app = await renderGoals(createGoalOverview([{ meetingCount: 1 }], { requests: [plan] }));

    await pressControl('Board games');

    expect(app.api.getCalls(`GET /requests/${plan.id}`)).not.toHaveLength(0);
  });

  test('after a restart offline, the cached goal shows under the banner', async () => {
    const app = await renderGoals(createGoalOverview([{ goal: FOUR_MEETINGS, meetingCount: 3 }]));
    await screen.findByText('75%');

    await app.setOnline(false);
    await app.restart('/goals');

    expect(await screen.findByText(/^Offline\./)).toBeVisible();
    expect(screen.getByText('75%')).toBeVisible();
  });
});

describe('editing', () => {
  test('a first goal can be set in hours', async () => {
    await renderGoals(createGoalOverview());

    await pressControl('Set a goal');
    await pressControl('Hours', 'radio');
    await enterText('Target', '100');
    await pressControl('Set goal');

    expect(screen.getByText('/ 100 hours')).toBeVisible();
  });

  test('the previous target is offered for a new month', async () => {
    const february = { month: '2027-02', goal: FOUR_MEETINGS, meetingCount: 3 };
    const app = await renderGoals(createGoalOverview([february], { suggestedGoal: FOUR_MEETINGS }));

    await pressControl('Use this goal');

    expect(app.api.getCalls(SAVE_ROUTE)).toMatchObject([
      { params: { month: '2027-03' }, body: FOUR_MEETINGS },
    ]);
  });

  test.each(['', '0', '61', '2.5'])('the target %j is refused', async (text) => {
    const app = await renderGoals(createGoalOverview([{ goal: FOUR_MEETINGS }]));

    await pressControl('Edit goal');
    await enterText('Target', text);
    await pressControl('Save');

    expect(screen.getByText('Pick a whole number from 1 to 60.')).toBeVisible();
    expect(app.api.getCalls(SAVE_ROUTE)).toEqual([]);
  });

  test('a failed save keeps the target', async () => {
    const app = await renderGoals(createGoalOverview([{ goal: FOUR_MEETINGS }]));
    app.api.setRoutes({ [SAVE_ROUTE]: createErrorResponse(500, 'internal', 'That didn’t work.') });

    await pressControl('Edit goal');
    await pressControl('Increase target');
    await pressControl('Save');

    expect(screen.getByText('That didn’t work.')).toBeVisible();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('5');
  });

  test('deleting the goal shows the empty state', async () => {
    await renderGoals(createGoalOverview([{ goal: FOUR_MEETINGS }]));

    await pressControl('Edit goal');
    await pressControl('Delete goal');
    await pressControl('Delete');

    expect(screen.getByText('Make time for your people')).toBeVisible();
  });

  test('editing offline asks for a connection', async () => {
    const app = await renderGoals(createGoalOverview([{ goal: FOUR_MEETINGS }]));
    await app.setOnline(false);

    await pressControl('Edit goal');

    expect(screen.getByText('You need a connection to change your goal.')).toBeOnTheScreen();
  });
});
