import { randomUUID } from "node:crypto";
import { createElement } from "react";
import { createFakeAudioService } from "./fakes/audio";
import { createFakeBiometricsService } from "./fakes/biometrics";
import { createFakeDatabaseService } from "./fakes/database";
import { createFakeFileService } from "./fakes/files";
import { createFakeHttp } from "./fakes/http";
import {
  createFakeCameraService,
  createFakeImageService,
  createFakePhotoLibraryService,
} from "./fakes/images";
import { createFakeLocationService } from "./fakes/location";
import { createFakeSpeechService } from "./fakes/speech";
import { createFakeStorageService } from "./fakes/storage";
import {
  createFakeAppStateService,
  createFakeLinkService,
  createFakeNetworkService,
  createFakeNotificationService,
} from "./fakes/systemEvents";

export const SERVER_URL = "https://parapet.example.com";

/** Returns an async function that appends its argument to its own `calls` array. */
function createCallRecorder() {
  async function recordCall(argument) {
    recordCall.calls.push(argument);
  }
  recordCall.calls = [];
  return recordCall;
}

function DatePicker(props) {
  return createElement("View", { testID: "date-picker", ...props });
}

/**
 * Returns the services of one phone that is online and has granted camera and location access.
 * Each fake has its service's methods, followed by the methods that control it. `overrides`
 * replaces whole services.
 */
export function createFakeServices({ serverUrl = SERVER_URL, ...overrides } = {}) {
  const network = createFakeNetworkService();
  const http = createFakeHttp({ serverUrl, network });
  const files = createFakeFileService({ http });
  const images = createFakeImageService({ files });

  return {
    serverUrl,
    createId: () => randomUUID(),
    http,
    httpAdapter: http.sendAxiosRequest,
    database: createFakeDatabaseService(),
    keyValueStore: createFakeStorageService(),
    secureStorage: createFakeStorageService(),
    files,
    images,
    camera: createFakeCameraService({ images }),
    photoLibrary: createFakePhotoLibraryService({ files }),
    location: createFakeLocationService(),
    audio: createFakeAudioService({ files }),
    speech: createFakeSpeechService(),
    biometrics: createFakeBiometricsService(),
    network,
    appState: createFakeAppStateService(),
    links: createFakeLinkService(),
    notifications: createFakeNotificationService(),
    sharing: {
      shareText: createCallRecorder(),
      shareFile: createCallRecorder(),
      shareFiles: createCallRecorder(),
    },
    clipboard: { setText: createCallRecorder() },
    haptics: { playImpact: createCallRecorder(), playSuccess: createCallRecorder() },
    DatePicker,
    system: {
      getDeviceInfo: () => ({
        appVersion: "1.0.0",
        buildNumber: "1",
        model: "iPhone 15",
        os: "iOS",
        osVersion: "18.0",
      }),
      getMeasurementSystem: () => "imperial",
      openSettings: createCallRecorder(),
      hideSplashScreen: createCallRecorder(),
    },
    ...overrides,
  };
}
