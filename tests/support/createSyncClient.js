import { createApiClient } from "../../api/createApiClient";
import { openDatabase } from "../../database/openDatabase";
import { createTransferPriority } from "../../sync/createTransferPriority";
import { createWaitingSync } from "../../sync/records/createWaitingSync";
import { runSync } from "../../sync/records/runSync";
import { createEpochObserver } from "../../sync/restore/createEpochObserver";
import { getDatabaseName } from "../../sync/session/openSession";

/** Open a user's database with a syncOnce() that runs one sync, without timers or a long poll. */
export async function createSyncClient(services, { user, token }) {
  const database = await openDatabase(services.database, getDatabaseName(user.id));
  const apiClient = createApiClient(services, {
    loadToken: () => token,
    onResponse: createEpochObserver(database),
  });
  const context = {
    services,
    database,
    apiClient,
    transferPriority: createTransferPriority(),
    getOpenProjectId: () => null,
    hasWaitingSync: () => false,
    waitForQueuedSync: createWaitingSync().waitForNewReasons,
    onProfile() {},
    onAccessChange() {},
  };
  return { ...context, syncOnce: (overrides) => runSync({ ...context, ...overrides }) };
}
