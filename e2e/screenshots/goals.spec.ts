import { getGoalOverview, saveGoal } from '@/lib/api/generated';

import { test } from '../support/fixtures';
import { createUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';
import { createLargeRequest, scheduleBestSlot } from './support/requests';
import { patchResponses } from './support/responses';

test('a first goal', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/goals');
  await captureState(page, 'empty', 'Make time for your people');
  await pressButton(page, 'Set a goal');
  await page.getByLabel('Target', { exact: true }).fill('99');
  await pressButton(page, 'Set goal');
  await captureState(page, 'editor-invalid', 'Pick a whole number');
  await page.getByRole('radio', { name: 'Hours', exact: true }).click();
  await pressButton(page, 'Set goal');
  await captureState(page, 'no-progress', 'Make a plan');
  await pressButton(page, 'Edit goal');
  await captureState(page, 'editor', 'Delete goal');
  await captureOverlay(page, 'delete-dialog', 'Delete goal');
});

test('a goal that is met', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const body = { metric: 'hours', target: 2 } as const;
  await saveGoal({ client: maya.client, path: { month: '2027-03' }, body });
  await scheduleBestSlot(maya, await createLargeRequest(maya, await createUser('Sam Rivera')));
  await captureState(await openApp(maya, '/goals'), 'met-long', 'Goal reached');
});

test('a new month', async ({ openApp }) => {
  const goal = { metric: 'count', target: 4 };
  const february = {
    month: '2027-02',
    goal,
    meetingCount: 3,
    meetingHours: 6,
    progress: 3,
    isMet: false,
  };
  const maya = await createUser('Maya Chen');
  const { history } = (await getGoalOverview({ client: maya.client })).data;
  const page = await openApp(maya, 'about:blank');
  await patchResponses(page, '/goals', {
    suggestedGoal: goal,
    history: history.with(-2, february),
  });
  await page.goto('/goals');
  await captureState(page, 'suggestion', 'Use this goal');
});
