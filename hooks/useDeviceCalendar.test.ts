import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createCalendarConnection } from '@/test/factories/connections';
import {
  createRequestDetail,
  createScheduledDetail,
  INVITEE_VIEW,
} from '@/test/factories/requestDetail';
import { createErrorResponse } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { pressControl } from '@/test/interactions';
import { advanceTime } from '@/test/renderApp';
import { renderRequest } from '@/test/renderRequest';

const routes = { 'GET /calendars': [createCalendarConnection()] };
const SCHEDULED = createScheduledDetail();
const ATTENDING = createScheduledDetail(INVITEE_VIEW);

test('a choice made by text is written once', async () => {
  const app = await renderRequest(createRequestDetail(), { routes });

  await app.publishChange(SCHEDULED);
  await app.publishChange(SCHEDULED);

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(app.services.calendar.createEvent).toHaveBeenCalledTimes(1);
});

test('a choice made offline is written after a restart and a reconnection', async () => {
  const app = await renderRequest(createRequestDetail(), { routes });
  app.acceptChange('POST /requests/{id}/choice', SCHEDULED);
  await app.setOnline(false);
  await pressControl('Choose this time');
  await pressControl('Schedule and tell 2 people');
  await app.restart('/');

  await app.setOnline(true);
  await advanceTime(1000);

  expect(app.services.calendar.createEvent).toHaveBeenCalledTimes(1);
});

test('signing out and in again does not write the event twice', async () => {
  const services = createFakeServices();
  const app = await renderRequest(SCHEDULED, { routes, services });
  await screen.findByText('Added to your calendar');
  app.api.setRoutes({ 'GET /requests': createErrorResponse(401, 'unauthorized', 'Sign in.') });
  await app.publishChange(SCHEDULED);
  expect(services.tokenStore.token).toBeNull();
  screen.unmount();

  await renderRequest(SCHEDULED, { routes, services });

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(services.calendar.createEvent).toHaveBeenCalledTimes(1);
});

test('an invitee adds the event with "Add to calendar"', async () => {
  const app = await renderRequest(ATTENDING, { routes });

  await pressControl(/Add to calendar/);

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(app.services.calendar.events.size).toBe(1);
});

test('a denied permission offers the calendar file', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = await renderRequest(ATTENDING);
  app.services.calendar.promptAnswer = 'denied';

  await pressControl(/Add to calendar/);
  await pressControl('Open calendar file');

  expect(openURL).toHaveBeenCalledWith(ATTENDING.icsUrl);
});
