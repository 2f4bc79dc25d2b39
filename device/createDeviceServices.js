import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { appState } from "./appState";
import { audio } from "./audio";
import { biometrics } from "./biometrics";
import { camera } from "./camera";
import DatePicker from "./DatePicker";
import { files } from "./files";
import { images } from "./images";
import { createLinkService } from "./links";
import { location } from "./location";
import { createNetworkService } from "./network";
import { createNotificationService } from "./notifications";
import { photoLibrary } from "./photoLibrary";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { speech } from "./speech";
import { system } from "./system";

const database = {
  // By default expo-sqlite shares one connection per file, which would mix the transactions of the
  // app and the background task.
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  remove: (name) => deleteDatabaseAsync(name),
};

const keyValueStore = {
  getItem: AsyncStorage.getItem,
  setItem: AsyncStorage.setItem,
  removeItem: AsyncStorage.removeItem,
  getAllKeys: AsyncStorage.getAllKeys,
};

const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createDeviceServices() {
  const { serverUrl } = Constants.expoConfig.extra;
  return {
    serverUrl,
    createId: randomUUID,
    database,
    keyValueStore,
    secureStorage,
    files,
    images,
    camera,
    photoLibrary,
    location,
    audio,
    speech,
    biometrics,
    network: createNetworkService(),
    appState,
    links: createLinkService(),
    notifications: createNotificationService(),
    sharing,
    clipboard: { setText: setStringAsync },
    haptics,
    DatePicker,
    system,
  };
}
