import NetInfo from '@react-native-community/netinfo';

// isConnected is null while the state is unknown; a request is the quickest way to find out.
const readIsOnline = (state) => state.isConnected !== false;

export function createNetworkMonitor() {
  // The reachability probe would send requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetchIsOnline: () => NetInfo.fetch().then(readIsOnline),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(readIsOnline(state))),
  };
}
