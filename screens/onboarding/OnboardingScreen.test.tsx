import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { WINDOW_PRESETS } from '@/lib/availability';
import { createCalendarConnection } from '@/test/factories/connections';
import { createErrorResponse, type FakeRoutes } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { setNextOAuthReturn } from '@/test/oauth';
import { completeChannelsStep, renderOnboarding } from '@/test/renderOnboarding';

async function renderProfileStep(routes?: FakeRoutes) {
  const app = await renderOnboarding(routes);
  await completeChannelsStep();
  await pressControl('Skip');
  return app;
}

async function submitProfile(displayName = 'Robin Park') {
  await enterText('Your name', displayName);
  await pressControl('Finish');
}

describe('calendars step', () => {
  test('is marked as recommended', async () => {
    await renderOnboarding();

    await completeChannelsStep();

    expect(screen.getByText('Recommended')).toBeOnTheScreen();
  });

  test('acceptance 2: Skip proceeds, and Calendars later offers "Add calendar"', async () => {
    await renderProfileStep();
    await submitProfile();
    await screen.findByText('Hi, Robin');

    act(() => router.push('/settings/calendars'));

    expect(await screen.findByText('No calendars yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add calendar' })).toBeOnTheScreen();
  });

  test('replaces Skip with Next once a calendar is connected', async () => {
    const connection = createCalendarConnection();
    const app = await renderOnboarding({ 'POST /calendars/oauth/google/complete': connection });
    await completeChannelsStep();
    app.api.setRoutes({ 'GET /calendars': [connection] });
    setNextOAuthReturn(app.services);

    await pressControl('Connect Google');

    expect(await screen.findByRole('button', { name: 'Next' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  });
});

describe('profile step', () => {
  test('saves the name with the holiday region of the device', async () => {
    const app = await renderProfileStep();

    await submitProfile(' Robin Park ');

    expect(app.api.getCalls('PATCH /account')[0].body).toEqual({
      displayName: 'Robin Park',
      holidayRegion: 'US',
    });
  });

  test('sets no holiday region if the server does not know that of the device', async () => {
    const app = await renderProfileStep({ 'GET /holiday-regions': [] });

    await submitProfile();

    expect(app.api.getCalls('PATCH /account')[0].body).toEqual({ displayName: 'Robin Park' });
  });

  test('saves the chosen preset in the time zone of the device', async () => {
    const app = await renderProfileStep();
    await enterText('Profile name', 'Work');
    await pressControl('Work hours', 'radio');

    await submitProfile();

    expect(app.api.getCalls('PUT /profiles/{id}')[0].body).toMatchObject({
      name: 'Work',
      timeZone: 'America/New_York',
      windows: WINDOW_PRESETS.find(({ label }) => label === 'Work hours')!.windows,
    });
  });

  test('requires a name', async () => {
    const app = await renderProfileStep();

    await submitProfile('  ');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(app.api.getCalls('PUT /profiles/{id}')).toEqual([]);
  });

  test('shows why the server refused the name', async () => {
    await renderProfileStep({
      'PATCH /account': createErrorResponse(422, 'invalid_input', 'Check the form.', {
        fields: { displayName: 'Leave out the link.' },
      }),
    });

    await submitProfile('robin.example.com');

    expect(screen.getByText('Leave out the link.')).toBeOnTheScreen();
  });

  test('finishes on a second attempt after a failed save', async () => {
    const app = await renderProfileStep();
    await app.setOnline(false);
    await submitProfile();
    await app.setOnline(true);

    await pressControl('Finish');

    expect(await screen.findByText('Hi, Robin')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('keeps the typed name across Back', async () => {
    await renderProfileStep();
    await enterText('Your name', 'Robin');

    await pressControl('Back');
    await pressControl('Skip');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Robin');
  });

  test('returns to the previous step on the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderProfileStep();
    const [, handleBackPress] = addEventListener.mock.lastCall!;

    act(() => void handleBackPress({} as never));

    expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('resumes at the same step after a restart', async () => {
    const app = await renderProfileStep();

    await app.restart('/');

    expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
  });

  test('signs out after a confirmation', async () => {
    await renderOnboarding();
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});
