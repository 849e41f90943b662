import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestDetail } from '@/lib/api/generated';
import {
  createRequestDetail,
  createScheduledDetail,
  INVITEE_VIEW,
  MAYA,
  SATURDAY_SLOT,
  THURSDAY_SLOT,
} from '@/test/factories/requestDetail';
import { pressControl } from '@/test/interactions';
import { renderRequest } from '@/test/renderRequest';

const RESPONSE_ROUTE = 'PUT /requests/{id}/response';

function createInvitation(overrides: Partial<RequestDetail> = {}) {
  const preselectedSlotIds = [SATURDAY_SLOT.id];
  return createRequestDetail({ ...INVITEE_VIEW, preselectedSlotIds, ...overrides });
}

const REPLIED = createInvitation({ viewerStatus: 'responded', viewerSlotIds: [SATURDAY_SLOT.id] });
const ATTENDING = createScheduledDetail({ ...INVITEE_VIEW, actions: ['decline'] });
const ABSENT = createScheduledDetail({ ...INVITEE_VIEW, viewerAttends: false, actions: ['join'] });

const findOption = (optionNumber: number) =>
  screen.findByRole('checkbox', { name: new RegExp(`Option ${optionNumber}`) });

test('the options at which the member is free are preselected', async () => {
  await renderRequest(createInvitation());

  expect(await findOption(1)).toBeChecked();
  expect(await findOption(2)).not.toBeChecked();
});

test('Confirm sends the selection with the version of the options', async () => {
  const app = await renderRequest(createInvitation({ optionsVersion: 3 }));
  app.acceptChange(RESPONSE_ROUTE, REPLIED);

  fireEvent.press(await findOption(2));
  await pressControl('Confirm 2 times');

  expect(app.listBodies(RESPONSE_ROUTE)).toEqual([
    { slotIds: [SATURDAY_SLOT.id, THURSDAY_SLOT.id], optionsVersion: 3 },
  ]);
});

test('an empty selection replies that no time works', async () => {
  const app = await renderRequest(createInvitation());
  app.acceptChange(RESPONSE_ROUTE, REPLIED);

  fireEvent.press(await findOption(1));
  await pressControl('None of these work');

  expect(app.listBodies(RESPONSE_ROUTE)).toEqual([{ slotIds: [], optionsVersion: 1 }]);
});

test('the first reply asks for the notification permission', async () => {
  const app = await renderRequest(createInvitation());
  app.acceptChange(RESPONSE_ROUTE, REPLIED);

  await pressControl('Confirm 1 time');

  expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a reply can be updated only once the selection differs', async () => {
  await renderRequest(REPLIED);
  expect(await screen.findByRole('button', { name: 'Update reply' })).toBeDisabled();

  fireEvent.press(await findOption(2));

  expect(screen.getByRole('button', { name: 'Update reply' })).toBeEnabled();
});

test('another person’s reply keeps the unsent selection', async () => {
  const app = await renderRequest(createInvitation());
  fireEvent.press(await findOption(2));

  await app.publishChange(createInvitation({ slots: [THURSDAY_SLOT, SATURDAY_SLOT] }));

  expect(await findOption(2)).toBeChecked();
});

test('a new list of options restores the preselection', async () => {
  const app = await renderRequest(createInvitation());
  fireEvent.press(await findOption(2));

  await app.publishChange(createInvitation({ optionsVersion: 2 }));

  expect(await findOption(2)).not.toBeChecked();
});

test('a reply made offline is still shown after a restart', async () => {
  const request = createInvitation();
  const app = await renderRequest(request);
  await app.setOnline(false);
  fireEvent.press(await findOption(2));
  await pressControl('Confirm 2 times');

  await app.restart(`/requests/${request.id}`);

  expect(await findOption(2)).toBeChecked();
  expect(screen.getByText('Waiting to send. Your reply is saved.')).toBeOnTheScreen();
});

test('declining leaves a way to join again', async () => {
  const app = await renderRequest(createInvitation());
  const declined = createInvitation({ viewerStatus: 'declined', actions: ['respond', 'join'] });
  app.acceptChange('POST /requests/{id}/decline', declined);

  await pressControl('Decline');
  await pressControl('Decline and tell Maya');

  expect(await screen.findByRole('button', { name: 'Join after all' })).toBeOnTheScreen();
});

test('an attendee can drop out', async () => {
  const app = await renderRequest(ATTENDING);
  app.acceptChange('POST /requests/{id}/decline', ABSENT);

  await pressControl('Drop out');
  await pressControl('Drop out and tell Maya');

  expect(await screen.findByText(/You’re not going/)).toBeOnTheScreen();
});

test('someone who does not attend can join', async () => {
  const app = await renderRequest(ABSENT);
  app.acceptChange('POST /requests/{id}/join', ATTENDING);

  await pressControl('I can make it');

  expect(await screen.findByText(/You’re going/)).toBeOnTheScreen();
});

test('the menu blocks the organizer after a confirmation', async () => {
  const app = await renderRequest(createInvitation(), {
    routes: { 'PUT /blocks/{userId}': null },
  });

  await pressControl('More actions');
  await pressControl(/Block Maya/);
  await pressControl('Block Maya');

  expect(app.api.getCalls('PUT /blocks/{userId}')[0]?.params).toEqual({ userId: MAYA.userId });
  expect(await screen.findByText('Maya is blocked')).toBeOnTheScreen();
});
