import * as Linking from "expo-linking";
import { Platform } from "react-native";

// The longest time between a scene's URL event and the mounting of its root view.
const SCENE_CONNECTION_TIMEOUT_MS = 5000;

/**
 * iOS can discard the scene of a living process and mount the app again in a new one. Its link then
 * arrives as an event before the app listens, while getInitialURL still returns the first launch's.
 */
export function createLinkService() {
  let hasMounted = false;
  let lastEvent = { url: null, receivedAtMs: 0 };

  function subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  }

  subscribe((url) => {
    lastEvent = { url, receivedAtMs: Date.now() };
  });

  async function getInitialUrl() {
    if (Platform.OS === "ios" && hasMounted) {
      const { url, receivedAtMs } = lastEvent;
      return Date.now() - receivedAtMs < SCENE_CONNECTION_TIMEOUT_MS ? url : null;
    }
    hasMounted = true;
    return Linking.getInitialURL();
  }

  return { getInitialUrl, subscribe, openUrl: Linking.openURL };
}
