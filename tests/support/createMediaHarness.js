import { openDatabase } from "../../database/openDatabase";
import { getRecord, upsertRecords } from "../../database/records";
import { getUpload } from "../../database/queries/uploads/uploads";
import { createMediaManager } from "../../sync/media/createMediaManager";
import { createFakeServices } from "./createFakeServices";

export const PROJECT = {
  id: "project-1",
  name: "Northgate",
  status: "active",
  timeZone: "America/Los_Angeles",
};
export const MEDIA_DIRECTORY = "media/user-1";
export const SERVER_ERROR = { status: 503, body: { error: { code: "unavailable" } } };

export function createFix(fields) {
  return {
    lat: 41.87811,
    lng: -87.6298,
    accuracyM: 4,
    isMocked: false,
    timestamp: Date.now(),
    ...fields,
  };
}

/** Run the promise callbacks and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Start a media manager on its own, without record sync, against a POST /media route that accepts
 * every file. `options` overrides the manager's options.
 */
export async function createMediaHarness({ services = createFakeServices(), ...options } = {}) {
  const harness = {
    services,
    getPhoto: (photoId) => getRecord(harness.database, "photos", photoId),
    getUpload: (uploadId) => getUpload(harness.database, uploadId),
    getRequests: () => services.http.getRequests("POST /media"),
    setUploadHandler: (handler) => services.http.addRoute("POST /media", handler),
    acceptUploads: () => harness.setUploadHandler(({ body }) => ({ body: { remoteKey: body.id } })),
    failUploads: (response = SERVER_ERROR) => harness.setUploadHandler(() => response),
    suspendUploads: () => harness.setUploadHandler(() => new Promise(() => {})),

    async startManager() {
      harness.database = await openDatabase(services.database, "user-1.db");
      await upsertRecords(harness.database, "projects", [PROJECT]);
      harness.media = createMediaManager({
        services,
        database: harness.database,
        user: { id: "user-1" },
        mediaDirectory: MEDIA_DIRECTORY,
        getAuthHeaders: () => ({ Authorization: "Bearer token-1" }),
        getPhotoQuality: () => "standard",
        onUnauthorized: () => {},
        ...options,
      });
      await harness.media.start();
    },

    /** Suspend the running manager at its next statement, as process death does, and start anew. */
    restartProcess() {
      services.database.terminateConnections();
      return harness.startManager();
    },

    capturePhoto: ({ fix = createFix(), isLocationPermitted = true, ...target } = {}) =>
      harness.media.capturePhoto({
        takePicture: () => services.camera.takePicture(),
        reading: { fix, headingDeg: 45, isLocationPermitted },
        target: { projectId: PROJECT.id, ...target },
      }),

    /** Capture `photoCount` photos, let the queue start on them, and return their IDs. */
    async queuePhotos(photoCount = 1) {
      const results = await Promise.all(
        Array.from({ length: photoCount }, () => harness.capturePhoto()),
      );
      await advanceTime();
      return results.map((result) => result.photoId);
    },

    importPhoto: (bytes) =>
      harness.media.importPhoto({
        uri: services.files.createCacheFile(bytes),
        target: { projectId: PROJECT.id },
      }),
  };
  harness.acceptUploads();
  await harness.startManager();
  return harness;
}
