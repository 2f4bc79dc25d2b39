import { getSettings, updateSettings, watchValue } from "../settings";
import { createPermission } from "./permission";
import { showSystemNotice } from "./systemUi";

function subscribeToUrls(settingName, listener) {
  return watchValue(
    () => getSettings()[settingName]?.id,
    () => listener(getSettings()[settingName].url),
  );
}

export function createLinkService(initialUrl = null) {
  return {
    getInitialUrl: async () => initialUrl,
    openUrl: async (url) => showSystemNotice(`The phone opens ${url}`),
    subscribe: (listener) => subscribeToUrls("openedLink", listener),
  };
}

export function createNotificationService(initialUrl) {
  const unconsumedUrls = [initialUrl];
  return {
    ...createPermission("notificationPermission", "Allow Parapet to send notifications?"),
    async getDeviceToken() {
      const token = getSettings().pushToken ?? crypto.randomUUID().replaceAll("-", "");
      updateSettings({ pushToken: token });
      return { platform: "ios", token };
    },
    getInitialUrl: async () => unconsumedUrls.pop() ?? null,
    subscribeToTaps: (listener) => subscribeToUrls("tappedNotification", listener),
  };
}
