import NetInfo from "@react-native-community/netinfo";
import { createObservableState } from "../utils/createObservableState";
import { appState } from "./appState";

/**
 * Report whether the phone has a network. Listeners also run when its type changes.
 *
 * NetInfo's isInternetReachable is not used. On Android it is the result of the system's request
 * to Google even with useNativeReachability off, and can stay false while our server answers.
 */
export function createNetworkService() {
  const store = createObservableState({ type: null, isConnected: true });
  const getIsConnected = () => store.getState().isConnected;

  // isConnected is null while it is unknown.
  const storeState = ({ type, isConnected }) =>
    store.updateState({ type, isConnected: isConnected !== false });

  // NetInfo's own probe goes to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const firstState = new Promise((resolve) => {
    NetInfo.addEventListener((state) => resolve(storeState(state)));
  });
  // iOS sends no network events to a suspended app.
  appState.subscribe((isActive) => isActive && NetInfo.refresh());

  return {
    getIsOnline: () => firstState.then(getIsConnected),
    subscribe: (listener) => store.subscribe(() => listener(getIsConnected())),
    refreshStatus: () => NetInfo.refresh().then(storeState),
  };
}
