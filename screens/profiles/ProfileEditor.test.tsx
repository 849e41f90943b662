import { screen } from '@testing-library/react-native';

import { createProfile } from '@/test/factories/profile';
import { createErrorResponse, type FakeCall, LOST_RESPONSE } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const SAVE_ROUTE = 'PUT /profiles/{id}';
const MONDAY_EVENING = { weekday: 0, start: '18:00', end: '21:00' };

/** Opens an editor from the list, which holds one profile with Monday evening only. */
async function openEditor(buttonName: 'Social' | 'New profile' = 'Social') {
  const social = createProfile({ windows: [MONDAY_EVENING] });
  const profiles = new Map([[social.id, social]]);
  const app = await renderApp('/profiles', {
    routes: {
      'GET /profiles': () => [...profiles.values()],
      [SAVE_ROUTE]: ({ params: { id }, body }: FakeCall) => {
        profiles.set(id, { ...body, id, isDefault: id === social.id });
        return profiles.get(id);
      },
      'POST /profiles/{id}/default': ({ params }: FakeCall) => ({
        ...profiles.get(params.id),
        isDefault: true,
      }),
    },
  });
  await pressControl(buttonName);

  /** Presses Save and returns the body that was sent. */
  async function saveProfile() {
    await pressControl('Save');
    return app.api.getCalls(SAVE_ROUTE).at(-1)?.body;
  }
  return { ...app, saveProfile };
}

test('a saved profile appears in the list', async () => {
  await openEditor('New profile');

  await enterText('Profile name', '  Family ');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Options for Family' })).toBeVisible();
});

test('a profile needs a name', async () => {
  const app = await openEditor('New profile');

  await enterText('Profile name', '   ');

  expect(await app.saveProfile()).toBeUndefined();
  expect(screen.getByText('Give this profile a name.')).toBeVisible();
});

test('a profile needs a time range', async () => {
  const app = await openEditor();

  await pressControl(/^Monday/);
  await pressControl('Meet on Mondays', 'switch');
  await pressControl('Done');

  expect(await app.saveProfile()).toBeUndefined();
  expect(screen.getByText('Add a time on at least one day.')).toBeVisible();
});

test('a preset replaces the week', async () => {
  const app = await openEditor();

  await pressControl('Work hours', 'radio');

  expect((await app.saveProfile()).windows).toEqual(
    [0, 1, 2, 3, 4].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
  );
});

test('Undo restores the times that a preset replaced', async () => {
  const app = await openEditor();

  await pressControl('Work hours', 'radio');
  await pressControl('Undo');

  expect((await app.saveProfile()).windows).toEqual([MONDAY_EVENING]);
});

test('a day can have several ranges', async () => {
  const app = await openEditor();

  await pressControl(/^Monday/);
  await pressControl('Add a time range');
  await enterText('Start of range 2', '07:30');
  await pressControl('Done');

  expect((await app.saveProfile()).windows).toEqual([
    MONDAY_EVENING,
    { weekday: 0, start: '07:30', end: '10:00' },
  ]);
});

test('a range past midnight says that it ends the next day', async () => {
  await openEditor();

  await pressControl(/^Monday/);
  await enterText('End of range 1', '01:00');

  expect(screen.getByText('Ends the next day')).toBeOnTheScreen();
});

test('a day can be copied to other days', async () => {
  const app = await openEditor();

  await pressControl(/^Monday/);
  await pressControl('Copy to Wednesday', 'checkbox');
  await pressControl('Copy to Sunday', 'checkbox');
  await pressControl('Done');

  expect((await app.saveProfile()).windows).toEqual(
    [0, 2, 6].map((weekday) => ({ ...MONDAY_EVENING, weekday })),
  );
});

test.each([
  ['mumbai', 'Kolkata', 'Asia/Kolkata'],
  ['germany', 'Berlin', 'Europe/Berlin'],
  ['São Paulo', 'Sao Paulo', 'America/Sao_Paulo'],
])('the search %j finds the time zone of %s', async (query, city, expected) => {
  const app = await openEditor();

  await pressControl('Time zone: New York');
  await enterText('Search by city or country', query);
  await pressControl(city, 'radio');

  expect((await app.saveProfile()).timeZone).toBe(expected);
});

test('the limits and the holiday switch are saved', async () => {
  const app = await openEditor();

  await pressControl('Increase Notice');
  await pressControl('Decrease Buffer');
  await pressControl('Increase Plans per day');
  await pressControl('Skip public holidays', 'switch');

  expect(await app.saveProfile()).toMatchObject({
    minNoticeHours: 6,
    bufferMinutes: 10,
    maxPerDay: 3,
    skipsHolidays: false,
  });
});

test('a limit stops at the bound of the API', async () => {
  await openEditor();

  await pressControl('Decrease Plans per day');

  expect(screen.getByRole('button', { name: 'Decrease Plans per day' })).toBeDisabled();
});

test('a new profile can become the default', async () => {
  const app = await openEditor('New profile');

  await enterText('Profile name', 'Family');
  await pressControl('Default profile', 'switch');
  await pressControl('Save');

  const [saveCall] = app.api.getCalls(SAVE_ROUTE);
  expect(app.api.getCalls('POST /profiles/{id}/default')[0].params).toEqual(saveCall.params);
});

test('saving again after a failure reuses the id of the new profile', async () => {
  const app = await openEditor('New profile');
  app.api.setRoutes({ [SAVE_ROUTE]: LOST_RESPONSE });
  await enterText('Profile name', 'Family');

  await pressControl('Save');
  await pressControl('Save');

  const [firstCall, secondCall] = app.api.getCalls(SAVE_ROUTE);
  expect(secondCall.params.id).toBe(firstCall.params.id);
});

test('a refusal is shown and keeps the edits', async () => {
  const app = await openEditor();
  const fields = { windows: 'A profile can have up to 70 time ranges.' };
  app.api.setRoutes({ [SAVE_ROUTE]: createErrorResponse(422, 'too_many_windows', '', { fields }) });

  await enterText('Profile name', 'Friends');
  await pressControl('Save');

  expect(screen.getByText(fields.windows)).toBeVisible();
  expect(screen.getByLabelText('Profile name')).toHaveDisplayValue('Friends');
});

test('leaving with unsaved edits asks first', async () => {
  await openEditor();

  await pressControl('Increase Buffer');
  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('opening a day without editing it is no unsaved edit', async () => {
  await openEditor();

  await pressControl(/^Monday/);
  await pressControl('Done');
  await pressControl('Cancel');

  expect(screen.queryByText('Edit profile')).toBeNull();
});

test('a link to a deleted profile says so', async () => {
  await renderApp('/profiles/unknown', { routes: { 'GET /profiles': [createProfile()] } });

  expect(await screen.findByText('This profile is gone')).toBeVisible();
});
