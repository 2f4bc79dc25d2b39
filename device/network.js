import NetInfo from "@react-native-community/netinfo";

// The probe must outlast a weak connection that uploads are saturating.
const REACHABILITY_TIMEOUT_MS = 45_000;

// Either value is null until it is known.
const isOnline = (state) => state.isConnected !== false && state.isInternetReachable !== false;

export function createNetworkService(serverUrl) {
  // NetInfo's default probe goes to Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    useNativeReachability: false,
  });

  return {
    getIsOnline: () => NetInfo.fetch().then(isOnline),
    subscribe(listener) {
      // NetInfo also reports changes of signal strength and network type.
      let wasOnline;
      return NetInfo.addEventListener((state) => {
        if (isOnline(state) === wasOnline) return;
        wasOnline = isOnline(state);
        listener(wasOnline);
      });
    },
  };
}
