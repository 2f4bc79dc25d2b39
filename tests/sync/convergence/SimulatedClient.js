import { AxiosError, getAdapter } from "axios";

import { verifyCredentials } from "../../../api/auth";
import { createApiClient } from "../../../api/createApiClient";
import { createReportStore } from "../../../database/createReportStore";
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

export function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** One phone that runs the app's sync code against a real server. */
export class SimulatedClient {
  isOnline = true;
  /** If set, it is awaited after the server has handled a request and before the reply arrives. */
  onReply = null;
  queuedPhotos = new Set();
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

  async uploadPhoto(photo) {
    const form = new FormData();
    for (const key of ["id", "projectId", "parentType", "parentId", "source", "lat", "lng"]) {
      form.append(key, photo[key]);
    }
    form.append("file", new Blob([ONE_PIXEL_PNG]), "photo.png");
    const { data } = await this.apiClient.post("/media", form);
    await applyServerRecords(this.database, "photos", [data.photo]);
    this.queuedPhotos.delete(photo);
  }

  sync() {
    return this.syncOnce({ onProfile: ({ user }) => Object.assign(this, { user }) });
  }
}
