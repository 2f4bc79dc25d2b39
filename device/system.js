import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { hideAsync } from "expo-splash-screen";
import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from "react-native-device-info";

export const system = {
  getDeviceInfo: () => ({
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    model: getModel(),
    os: getSystemName(),
    osVersion: getSystemVersion(),
  }),
  getMeasurementSystem: () => (getLocales()[0].measurementSystem === "us" ? "imperial" : "metric"),
  openSettings,
  hideSplashScreen: hideAsync,
};
