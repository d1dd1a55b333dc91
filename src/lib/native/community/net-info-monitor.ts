import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/lib/services/community-services';

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party host, starting with its first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
