import { createProfile } from './factories/profile';
import { createRequestDetail } from './factories/requestDetail';
import { createRequestPreview } from './factories/requestPreview';
import type { FakeCall } from './fakeApi';
import { enterText, pressControl } from './interactions';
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

/** Types into the one-line input, and waits for the preview. */
export async function typeLine(text = 'Dinner with Sam this week 2h') {
  await enterText('Say it in one line', text);
  await advanceTime(150);
  await advanceTime(50);
}

/** In the open people sheet, adds a person by hand. */
export async function typePerson(label: string, handle: string) {
  await enterText(label, handle);
  await pressControl('Add person');
}
