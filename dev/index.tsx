import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from '@/components/Root';
import type { DeviceServices } from '@/services/types';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';
const hostname = isBrowser ? 'localhost' : Constants.expoConfig?.hostUri?.split(':')[0];

/**
 * A phone reaches the API on the host that serves its bundle. The end-to-end tests store the
 * address of their own API in the browser.
 */
function getApiUrl(): string {
  const storedUrl = isBrowser ? localStorage.getItem('whenabouts.apiUrl') : null;
  return storedUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}

/** The server names its consent pages by `localhost`, which on a phone is the phone itself. */
function redirectLocalhost(services: DeviceServices): DeviceServices {
  const openAuthSession = (url: string) =>
    services.authBrowser.openAuthSession(url.replace('//localhost:', `//${hostname}:`));
  return { ...services, authBrowser: { ...services.authBrowser, openAuthSession } };
}

/** Loads one set only, because each throws at import on the other's platform. */
function loadServices(): DeviceServices {
  /* eslint-disable @typescript-eslint/no-require-imports */
  return Platform.OS === 'web'
    ? require('./services/browserServices').browserServices
    : redirectLocalhost(require('@/services/deviceServices').deviceServices);
  /* eslint-enable @typescript-eslint/no-require-imports */
}

const services = loadServices();
const routeContext = require.context('../app');

registerRootComponent(() => (
  <Root services={services} apiUrl={getApiUrl()} routeContext={routeContext} />
));
