import { screen } from '@testing-library/react-native';

import {
  createRequestDetail,
  createSlotDetail,
  LEE,
  MAYA,
  SAM,
  THURSDAY_SLOT,
} from '@/test/factories/requestDetail';
import { pressControl } from '@/test/interactions';
import { renderRequest } from '@/test/renderRequest';

const SEARCH_ROUTE = 'POST /requests/{id}/search';
const SLOT_WITHOUT_LEE = createSlotDetail({}, ['free', 'free', 'unavailable']);
const REJECTED_BY_LEE = createRequestDetail({
  slots: [SLOT_WITHOUT_LEE],
  participants: [MAYA, SAM, { ...LEE, status: 'responded' }],
});

test('the banner names the person who can make no option', async () => {
  await renderRequest(REJECTED_BY_LEE);

  expect(await screen.findByText('None of these times works for Lee.')).toBeOnTheScreen();
});

test('the banner names nobody if each option excludes a different person', async () => {
  await renderRequest(createRequestDetail({ slots: [SLOT_WITHOUT_LEE, THURSDAY_SLOT] }));

  expect(await screen.findByText('None of these times works for everyone.')).toBeOnTheScreen();
});

test('the banner is absent while one option can suit everyone', async () => {
  await renderRequest(createRequestDetail());

  await screen.findByText('Best time');
  expect(screen.queryByText(/None of these times/)).toBeNull();
});

test('"Find other times" reruns the search', async () => {
  const app = await renderRequest(REJECTED_BY_LEE);
  app.acceptChange(SEARCH_ROUTE, createRequestDetail());

  await pressControl('Find other times');

  expect(app.listBodies(SEARCH_ROUTE)).toEqual([{}]);
});

test('without a response, the banner offers other dates and no rerun', async () => {
  await renderRequest(createRequestDetail({ slots: [THURSDAY_SLOT] }));

  expect(await screen.findByRole('button', { name: 'Try other dates' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Find other times' })).toBeNull();
});

test('the banner says when every invitee has declined', async () => {
  const participants = [MAYA, { ...LEE, status: 'declined' as const }];
  await renderRequest(createRequestDetail({ participants, participantCount: 1 }));

  expect(await screen.findByText('Everyone you invited has declined.')).toBeOnTheScreen();
});
