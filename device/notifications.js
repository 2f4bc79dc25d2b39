import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { logError } from "../utils/errorLog";

// The server names this channel in its FCM messages.
const CHANNEL_ID = "default";

// Android 13 reports "denied" before it has ever asked.
function convertNotificationPermission({ status, canAskAgain }) {
  if (status === "granted") return { status, canAskAgain };
  return { status: canAskAgain ? "undetermined" : "denied", canAskAgain };
}

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Report updates",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// The library returns the last tap again on each start of the UI until it is cleared.
function consumeUrl(response) {
  Notifications.clearLastNotificationResponse();
  return response?.notification.request.content.data?.url ?? null;
}

export function createNotificationService() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertNotificationPermission),
    async requestPermission() {
      await createChannel();
      return convertNotificationPermission(await Notifications.requestPermissionsAsync());
    },
    async getDeviceToken() {
      await createChannel();
      try {
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return { platform: type, token: data };
      } catch (error) {
        logError("get push token", error);
        return null;
      }
    },
    getInitialUrl: async () => consumeUrl(Notifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeUrl(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
