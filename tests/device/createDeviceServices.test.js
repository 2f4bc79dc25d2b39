import { AppState } from "react-native";
import { createDeviceServices } from "../../device/createDeviceServices";
import { createFakeServices } from "../support/createFakeServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-device-info", () =>
  require("react-native-device-info/jest/react-native-device-info-mock"),
);
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { serverUrl: "https://roofs.example.com" } },
}));
// These need their native module at import time.
jest.mock("react-native-share", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-speech-recognition", () => ({}));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));

function listMemberNames(services) {
  return Object.entries(services).flatMap(([name, service]) =>
    typeof service === "object" ? Object.keys(service).map((key) => `${name}.${key}`) : name,
  );
}

test("every member of the phone's services has a fake", () => {
  const fakeNames = listMemberNames(createFakeServices());

  const deviceNames = listMemberNames(createDeviceServices());

  expect(deviceNames.filter((name) => !fakeNames.includes(name))).toEqual([]);
});

test("a system prompt on iOS does not count as going to the background", () => {
  const listener = jest.fn();
  createDeviceServices().appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["inactive", "active", "inactive", "background", "active"].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
