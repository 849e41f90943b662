import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { Root } from '@/components/Root';
import { deviceServices } from '@/services/deviceServices';

const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
if (!apiUrl) {
  throw new Error('extra.apiUrl is unset: build with WHENABOUTS_API_URL set to an https URL');
}

const routeContext = require.context('./app');

registerRootComponent(() => (
  <Root services={deviceServices} apiUrl={apiUrl} routeContext={routeContext} />
));
