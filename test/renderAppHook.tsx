import { createStubScreens } from './createStubScreens';
import { renderApp } from './renderApp';

/** Renders the app with `useHook` running on Home and on Welcome, and other routes as stubs. */
export async function renderAppHook<Result>(
  useHook: () => Result,
  options: Parameters<typeof renderApp>[1] = {},
) {
  const result = { current: undefined as Result };
  function storeResult(value: Result) {
    result.current = value;
  }
  function HookScreen() {
    storeResult(useHook());
    return null;
  }
  const screens = {
    ...createStubScreens('requests/[id]/index', 'requests/new'),
    '(tabs)/index': HookScreen,
    welcome: HookScreen,
  };
  return { ...(await renderApp('/', { screens, ...options })), result };
}
