import { screen } from '@testing-library/react-native';

import { createRequestPreview, createSavedPerson } from '@/test/factories/requestPreview';
import { createErrorResponse, type FakeCall } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { advanceTime } from '@/test/renderApp';
import { renderRequestForm, typeLine, typePerson } from '@/test/requestForm';

const SAM = createSavedPerson('Sam', '+12125550143');
const UNKNOWN_LEE = { text: 'Lee', match: 'unknown' as const, candidates: [] };

function renderWithPreview(overrides: Parameters<typeof createRequestPreview>[0]) {
  return renderRequestForm({ routes: { 'POST /requests/parse': createRequestPreview(overrides) } });
}

test('shows a chip for each part that is understood', async () => {
  await renderRequestForm();

  await typeLine('Dinner with Sam this week 2h');

  for (const name of ['Sam', 'Mar 10 – 14', '2 hours']) {
    expect(screen.getByLabelText(name)).toBeVisible();
  }
});

test('the chip of a missing part opens its field', async () => {
  await renderWithPreview({ rangeStart: null, rangeEnd: null });
  await typeLine('Dinner with Sam 2h');

  await pressControl('When?');

  expect(screen.getByText('When could it be?')).toBeOnTheScreen();
});

test('shows the time of day that the title implies', async () => {
  await renderWithPreview({ title: 'Dinner', impliedTimeOfDay: 'evening' });

  await typeLine('Dinner with Sam this week 2h');

  expect(screen.getByRole('button', { name: 'Time of day' })).toHaveTextContent(/Evening/);
});

test('keeps a field that was set by hand', async () => {
  const app = await renderRequestForm();
  await pressControl('30 min', 'radio');

  await typeLine('Dinner with Sam this week 2h');
  await pressControl('Find times');

  expect(app.listCreatedBodies()).toMatchObject([{ title: 'Dinner', durationMin: 30 }]);
});

test('a removed person stays removed while the line grows', async () => {
  await renderRequestForm();
  await typeLine('Dinner with Sam');
  await pressControl('Remove Sam');

  await typeLine('Dinner with Sam this week');

  expect(screen.queryByLabelText('Remove Sam')).toBeNull();
});

test('clearing the line clears what it filled in', async () => {
  await renderRequestForm();
  await typeLine('Dinner with Sam this week 2h');

  await typeLine('');

  expect(screen.queryByLabelText('Remove Sam')).toBeNull();
});

test('ignores the late response to an earlier text', async () => {
  const parseText = async ({ body }: FakeCall) => {
    if (body.text === 'Lunch') await new Promise((resolve) => setTimeout(resolve, 2000));
    return createRequestPreview({ title: body.text });
  };
  await renderRequestForm({ routes: { 'POST /requests/parse': parseText } });

  await typeLine('Lunch');
  await typeLine('Brunch');
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Title' })).toHaveTextContent(/Brunch/);
});

test('submits the final text even if its preview has not arrived', async () => {
  const app = await renderRequestForm();
  await typeLine('Dinner with Sam this week 2h');
  app.api.setRoutes({ 'POST /requests/parse': createRequestPreview({ durationMin: 180 }) });

  await enterText('Say it in one line', 'Dinner with Sam this week 3h');
  await pressControl('Find times');

  expect(app.listCreatedBodies()).toMatchObject([{ durationMin: 180 }]);
});

test('an unknown name blocks submission', async () => {
  const app = await renderWithPreview({ people: [SAM, UNKNOWN_LEE] });
  await typeLine('Dinner with Sam and Lee this week 2h');

  await pressControl('Find times');

  expect(screen.getByText('Tell us who you mean by “Lee”.')).toBeVisible();
  expect(app.listCreatedBodies()).toEqual([]);
});

test('an unknown name takes a typed number', async () => {
  const app = await renderWithPreview({ people: [UNKNOWN_LEE] });
  await typeLine('Dinner with Lee this week 2h');

  await pressControl('Who’s Lee?');
  await pressControl(/Type a number or handle/);
  await typePerson('Phone number', '646 555 0151');
  await pressControl('Find times');

  expect(app.listCreatedBodies()).toMatchObject([
    { participants: [{ name: 'Lee', channel: 'sms', handle: '646 555 0151' }] },
  ]);
});

test('identifying one unknown name asks about the next', async () => {
  await renderWithPreview({ people: [UNKNOWN_LEE, { ...UNKNOWN_LEE, text: 'Jo' }] });
  await typeLine('Dinner with Lee and Jo this week 2h');

  await pressControl('Who’s Lee?');
  await pressControl(/Type a number or handle/);
  await typePerson('Phone number', '646 555 0151');

  expect(screen.getByRole('heading', { name: 'Who’s Jo?' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Search by name or number')).toHaveDisplayValue('Jo');
});

test('an unknown name can be left out', async () => {
  const app = await renderWithPreview({ people: [SAM, UNKNOWN_LEE] });
  await typeLine('Dinner with Sam and Lee this week 2h');

  await pressControl('Who’s Lee?');
  await pressControl('Leave Lee out');
  await pressControl('Find times');

  expect(app.listCreatedBodies()).toMatchObject([{ participants: [{ name: 'Sam' }] }]);
});

test('an ambiguous name offers its candidates', async () => {
  const candidates = [
    { name: 'Sam Rivera', channel: 'sms' as const, handle: '+12125550143' },
    { name: 'Sam Okafor', channel: 'slack' as const, handle: 'T1:U2' },
  ];
  const app = await renderWithPreview({
    people: [{ text: 'Sam', match: 'ambiguous', candidates }],
  });
  await typeLine('Dinner with Sam this week 2h');

  await pressControl('Which Sam?');
  await pressControl(/Sam Okafor/, 'checkbox');
  await pressControl('Find times');

  expect(app.listCreatedBodies()).toMatchObject([{ participants: [candidates[1]] }]);
});

test('an unclear phrase blocks submission until its field is set by hand', async () => {
  const message = 'We couldn’t tell what time of day “at 7” means.';
  const app = await renderWithPreview({ problems: [{ part: 'time_of_day', message }] });
  await typeLine('Dinner with Sam this week 2h at 7');
  await pressControl('Find times');

  await pressControl('What time?');
  await pressControl('Evening', 'radio');
  await pressControl('Done');
  await pressControl('Find times');

  expect(app.listCreatedBodies()).toMatchObject([{ timeOfDay: 'evening' }]);
});

test('an unreadable number blocks submission also after the people were edited', async () => {
  const message = '“555-1234” doesn’t look like a name or a full phone number.';
  const ana = createSavedPerson('Ana', '+12125550144');
  const app = await renderWithPreview({ people: [SAM, ana], problems: [{ part: 'who', message }] });
  await typeLine('Dinner with Sam, Ana and 555-1234 this week 2h');
  await pressControl('Remove Ana');

  await pressControl('Find times');

  expect(app.listCreatedBodies()).toEqual([]);
});

test('says that it needs a connection while offline', async () => {
  const app = await renderRequestForm();

  await app.setOnline(false);

  expect(screen.getByText(/This line needs a connection/)).toBeVisible();
});

test('reads a line that was typed offline after reconnect', async () => {
  const app = await renderRequestForm();
  await app.setOnline(false);
  await typeLine('Dinner with Sam this week 2h');

  await app.setOnline(true);

  expect(await screen.findByLabelText('Remove Sam')).toBeVisible();
});

test('shows why the server refused the line', async () => {
  const refusal = createErrorResponse(422, 'invalid_input', 'That’s too long.');
  await renderRequestForm({ routes: { 'POST /requests/parse': refusal } });

  await typeLine('Dinner '.repeat(300));

  expect(screen.getByText('That’s too long. The form below still works.')).toBeVisible();
});
