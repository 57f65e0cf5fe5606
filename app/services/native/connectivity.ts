import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

// By default NetInfo polls a Google address on iOS. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null while the state is unknown, which must not block requests.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
};
