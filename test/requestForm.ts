import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from './factories/profile';
import { createRequestDetail } from './factories/requestDetail';
import { createRequestPreview } from './factories/requestPreview';
import type { FakeCall } from './fakeApi';
import { advanceTime, renderApp } from './renderApp';

/** Renders the app at `route`, with an API that accepts every request. */
export async function renderRequestForm(
  options: Parameters<typeof renderApp>[1] = {},
  route = '/requests/new',
) {
  const createSearchingDetail = (id: string) =>
    createRequestDetail({ id, status: 'searching', slots: [], bestSlot: null });
  const app = await renderApp(route, {
    ...options,
    routes: {
      'GET /profiles': [createProfile()],
      'GET /contacts': [],
      'GET /requests/{id}': ({ params }: FakeCall) => createSearchingDetail(params.id!),
      'POST /requests': ({ body }: FakeCall) => createSearchingDetail(body.id),
      'POST /requests/parse': createRequestPreview(),
      'PUT /requests/{id}': createRequestDetail(),
      ...options.routes,
    },
  });
  await advanceTime(50);
  return {
    ...app,
    listCreatedBodies: () => app.api.getCalls('POST /requests').map(({ body }) => body),
  };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types into the one-line input, and waits for the preview. */
export async function typeLine(text = 'Dinner with Sam this week 2h') {
  typeText('Say it in one line', text);
  await advanceTime(200);
  await advanceTime(50);
}

/** In the open people sheet, adds a person by hand. */
export async function typePerson(label: string, handle: string) {
  typeText(label, handle);
  await pressControl('Add person');
}
