import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

// The default reachability probe polls a third-party host. The store tracks our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // isConnected is null while the state is unknown, and requests are worth trying then.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
