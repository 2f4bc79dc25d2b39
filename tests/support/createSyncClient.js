import { createApiClient } from "../../api/createApiClient";
import { openDatabase } from "../../database/openDatabase";
import { runSync } from "../../sync/records/runSync";
import { getDatabaseName } from "../../sync/session/openSession";

/** Open a user's database with a syncOnce() that runs one sync, without timers or a long poll. */
export async function createSyncClient(services, { user, token }) {
  const database = await openDatabase(services.database, getDatabaseName(user.id));
  const apiClient = createApiClient(services, { loadToken: () => token });
  const context = {
    services,
    database,
    apiClient,
    getOpenProjectId: () => null,
    onProfile() {},
    onAccessChange() {},
  };
  return { ...context, syncOnce: (overrides) => runSync({ ...context, ...overrides }) };
}
