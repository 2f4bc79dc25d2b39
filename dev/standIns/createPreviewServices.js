import AsyncStorage from "@react-native-async-storage/async-storage";
import { version } from "../../package.json";
import { getSettings, watchValue } from "../settings";
import { createAudioService } from "./audio";
import { createCameraService } from "./camera";
import { database } from "./database";
import DatePicker from "./DatePicker";
import { createFileService } from "./files";
import { images, photoLibrary } from "./images";
import { createLinkService, createNotificationService } from "./links";
import { location } from "./location";
import { installImageCache, network, sendHttpRequest } from "./network";
import { clipboard, createSharingService } from "./sharing";
import { speech } from "./speech";
import { showSystemDialog, showSystemNotice } from "./systemUi";

const secureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
};

const biometrics = {
  getKind: async () => getSettings().biometricKind,
  async authenticate() {
    const { biometricResult } = getSettings();
    if (biometricResult !== "prompt") return biometricResult;
    return showSystemDialog("Biometric prompt", {
      success: "Recognise",
      failed: "Reject",
      cancelled: "Cancel",
    });
  },
};

const appState = {
  getIsActive: () => !getSettings().isInBackground,
  subscribe: (listener) => watchValue(appState.getIsActive, listener),
};

const system = {
  getDeviceInfo: () => ({
    appVersion: version,
    buildNumber: "1",
    model: "Browser preview",
    os: "Web",
    osVersion: "1",
  }),
  getMeasurementSystem: () => getSettings().measurementSystem,
  openSettings: async () =>
    showSystemNotice(`Permissions are in the preview's panel: ${window.origin}/?view=panel`),
  hideSplashScreen: async () => {},
};

export async function createPreviewServices({ url, notificationUrl }) {
  const { serverUrl } = getSettings();
  const [files, camera] = await Promise.all([
    createFileService(),
    createCameraService(),
    installImageCache(serverUrl),
  ]);

  return {
    serverUrl,
    createId: () => crypto.randomUUID(),
    httpAdapter: sendHttpRequest,
    database,
    keyValueStore: AsyncStorage,
    secureStorage,
    files,
    images,
    camera,
    photoLibrary,
    location,
    audio: createAudioService(files),
    speech,
    biometrics,
    network,
    appState,
    links: createLinkService(url),
    notifications: createNotificationService(notificationUrl),
    sharing: createSharingService(files),
    clipboard,
    haptics: { playImpact: async () => {}, playSuccess: async () => {} },
    DatePicker,
    system,
  };
}
