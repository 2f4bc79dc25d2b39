import { createEmitter } from "./emitter";
import { createFakePermission } from "./permission";

/** The network service as addNetworkMonitor extends it, without probes. */
export function createFakeNetworkService() {
  const { subscribe, emit } = createEmitter();
  let isOnline = true;
  let isServerUnavailable = false;
  let isServerUnreachable = false;
  return {
    getIsOnline: async () => isOnline,
    getIsServerUnavailable: () => isServerUnavailable,
    getIsServerUnreachable: () => isServerUnreachable,
    subscribe,
    refreshStatus: async () => {},

    setIsOnline(value) {
      isOnline = value;
      emit(value);
    },
    setIsServerUnavailable(value) {
      isServerUnavailable = value;
      emit(isOnline);
    },
    setIsServerUnreachable(value) {
      isServerUnreachable = value;
      isOnline = !value;
      emit(isOnline);
    },
  };
}

export function createFakeAppStateService() {
  const { subscribe, emit } = createEmitter();
  let isActive = true;
  return {
    getIsActive: () => isActive,
    subscribe,

    setIsActive(value) {
      isActive = value;
      emit(value);
    },
  };
}

export function createFakeLinkService() {
  const { subscribe, emit } = createEmitter();
  const openedUrls = [];
  let initialUrl = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    async openUrl(url) {
      openedUrls.push(url);
    },

    /** The URLs that the app has handed to other apps. */
    openedUrls,
    /** Delivers `url` to the running app. */
    emitUrl: emit,
    /** Sets the URL that launched the app. */
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}

export function createFakeNotificationService() {
  const taps = createFakeLinkService();
  return {
    ...createFakePermission("undetermined"),
    getDeviceToken: async () => ({ platform: "ios", token: "ab".repeat(32) }),
    async getInitialUrl() {
      const url = await taps.getInitialUrl();
      taps.setInitialUrl(null);
      return url;
    },
    subscribeToTaps: taps.subscribe,

    emitTap: taps.emitUrl,
    setInitialUrl: taps.setInitialUrl,
  };
}
