import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './types';

export const authBrowser: AuthBrowser = {
  getReturnUrl: () => createURL('oauth'),

  async openAuthSession(authorizationUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, authBrowser.getReturnUrl());
    return result.type === 'success' ? result.url : null;
  },
};
