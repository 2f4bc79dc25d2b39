import { createHash } from "node:crypto";

import { AxiosError, getAdapter } from "axios";

import { verifyCredentials } from "../../../api/auth";
import { createApiClient } from "../../../api/createApiClient";
import { createReportStore } from "../../../database/createReportStore";
import {
  deleteLocalMedia,
  getUnreferencedLocalMedia,
  setLocalFile,
} from "../../../database/queries/uploads/localMedia";
import { deleteUpload } from "../../../database/queries/uploads/uploads";
import { getRecord } from "../../../database/records";
import { createOpenEditors } from "../../../sync/conflicts/createOpenEditors";
import { applyServerRecords } from "../../../sync/records/applyServerRecords";
import { createReportActions } from "../../../sync/reportActions";
import { createTaskQueue } from "../../../utils/createTaskQueue";
import { createFakeServices } from "../../support/createFakeServices";
import { createSyncClient } from "../../support/createSyncClient";

const sendHttpRequest = getAdapter("http");
const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==",
  "base64",
);
const PNG_SHA256 = createHash("sha256").update(ONE_PIXEL_PNG).digest("hex");
const PART_BYTE_COUNT = 30;

export function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** One phone that runs the app's sync code against a real server. */
export class SimulatedClient {
  isOnline = true;
  /** If set, it is awaited after the server has handled a request and before the reply arrives. */
  onReply = null;
  queuedPhotos = new Set();
  startedPhotos = new Set();
  requestQueue = createTaskQueue();

  static async signIn(serverUrl, { email, password }) {
    const client = new SimulatedClient();
    client.services = createFakeServices({
      serverUrl,
      httpAdapter: (config) => client.sendRequest(config),
    });
    const { token, user } = await verifyCredentials(createApiClient(client.services), {
      email,
      password,
    });
    Object.assign(client, { token, user });
    await client.restart();
    await client.sync();
    return client;
  }

  async sendRequest(config) {
    if (!this.isOnline) throw createNetworkError();
    // The server handles concurrent requests in order and before onReply, so a seed reproduces a run.
    const reply = this.requestQueue.enqueueTask(() =>
      sendHttpRequest({ ...config, proxy: false, timeout: 0 }),
    );
    await this.requestQueue.waitUntilIdle();
    await this.onReply?.();
    return reply;
  }

  /** Kill the process, which loses all that is not committed, and start it again. */
  async restart() {
    this.services.database.terminateConnections();
    const { database, apiClient, syncOnce } = await createSyncClient(this.services, this);
    Object.assign(this, {
      database,
      apiClient,
      syncOnce,
      reportStore: createReportStore(database),
    });
    // The test decides when to sync, so that a seed reproduces a run.
    const syncEngine = { requestSync() {} };
    this.reportActions = createReportActions({ ...this, syncEngine, userId: this.user.id });
  }

  /** Close every editor, which turns their deferred conflicts into copies. */
  closeEditors() {
    return createOpenEditors(this).start();
  }

  async postFile(route, photo, bytes, fields = {}) {
    const form = new FormData();
    for (const key of ["id", "projectId", "parentType", "parentId", "source", "lat", "lng"]) {
      form.append(key, photo[key]);
    }
    Object.entries(fields).forEach(([key, value]) => form.append(key, value));
    form.append("file", new Blob([bytes]), "photo.png");
    return (await this.apiClient.post(route, form)).data;
  }

  postPart(photo, offset, endOffset) {
    const fields = { offset, byteCount: ONE_PIXEL_PNG.length, sha256: PNG_SHA256 };
    return this.postFile("/media/parts", photo, ONE_PIXEL_PNG.subarray(offset, endOffset), fields);
  }

  /** Send a photo's thumbnail and first part. uploadPhoto then finishes it in parts. */
  async startUpload(photo) {
    this.startedPhotos.add(photo);
    await this.postFile("/media/thumbnails", photo, ONE_PIXEL_PNG);
    await this.postPart(photo, 0, PART_BYTE_COUNT);
  }

  async uploadRemainingParts(photo) {
    let reply = { storedByteCount: 0 };
    while (!reply.remoteKey) {
      const offset = reply.storedByteCount;
      reply = await this.postPart(photo, offset, offset + PART_BYTE_COUNT);
    }
    return reply;
  }

  /** Send the files that sync has queued again after a restore. */
  async uploadLostFiles() {
    for (const { id } of await this.database.getAll("SELECT id FROM uploads")) {
      await this.uploadPhoto(await getRecord(this.database, "photos", id));
      await deleteUpload(this.database, id);
    }
  }

  async uploadPhoto(photo) {
    const file = { path: `${photo.id}.png`, byteCount: ONE_PIXEL_PNG.length };
    await this.services.files.writeBytes(file.path, ONE_PIXEL_PNG);
    await setLocalFile(this.database, photo.id, "full", file);
    const reply = await (this.startedPhotos.has(photo)
      ? this.uploadRemainingParts(photo)
      : this.postFile("/media", photo, ONE_PIXEL_PNG));
    await applyServerRecords(this.database, "photos", [reply.photo]);
    this.queuedPhotos.delete(photo);
  }

  /** Forget the files of purged records, as the media cache does. */
  async deleteUnreferencedFiles() {
    for (const { id } of await getUnreferencedLocalMedia(this.database)) {
      await deleteLocalMedia(this.database, id);
    }
  }

  async getStoredFileIds() {
    return (await this.database.getAll("SELECT id FROM localMedia")).map(({ id }) => id);
  }

  sync() {
    return this.syncOnce({ onProfile: ({ user }) => Object.assign(this, { user }) });
  }
}
