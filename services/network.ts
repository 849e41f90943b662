import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './types';

// NetInfo's own reachability test would poll a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  subscribeToConnection: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
