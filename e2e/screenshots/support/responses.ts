// For the states in which a running server cannot be held.
import type { Page } from '@playwright/test';

import { API_URL } from '../../support/environment';

const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong. Please try again.',
  fields: {},
  people: [],
};

function matchPath(pathname: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === pathname;
}

/** Leaves calls to `pathname` unanswered. */
export async function holdResponses(page: Page, pathname: string) {
  await page.route(matchPath(pathname), () => {});
}

export async function failResponses(page: Page, pathname: string) {
  await page.route(matchPath(pathname), (route) =>
    route.fulfill({ status: 500, json: SERVER_ERROR }),
  );
}

/** Merges `changes` into the server's response to `pathname`, or into each item of a list. */
export async function patchResponses(page: Page, pathname: string, changes: object) {
  await page.route(matchPath(pathname), async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    const patchItem = (item: object) => ({ ...item, ...changes });
    const json = Array.isArray(body) ? body.map(patchItem) : patchItem(body);
    await route.fulfill({ response, json });
  });
}
