import { saveAccount, savePreferences } from "../../sync/session/storedAccount";
import { createFakeServer } from "./createFakeServer";
import { createFakeServices } from "./createFakeServices";
import { createSyncClient } from "./createSyncClient";

/**
 * Create a phone on which the fake server's user is signed in and, unless hasSynced is false, has
 * synced once. The other options are createFakeServer's. Returns {services, server}.
 */
export async function createSignedInPhone({
  services = createFakeServices(),
  preferences = {},
  hasSynced = true,
  server: existingServer,
  ...serverOptions
} = {}) {
  const server = existingServer ?? createFakeServer(serverOptions);
  server.connectPhone(services);
  const account = server.createAccount();
  await saveAccount(services, account);
  await savePreferences(services, account.user.id, preferences);
  if (hasSynced) {
    const client = await createSyncClient(services, account);
    await client.syncOnce();
    await client.database.close();
  }
  return { services, server };
}
