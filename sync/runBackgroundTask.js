import { runBackgroundUploads } from "./media/runBackgroundUploads";
import { getTokenRevoker } from "./session/tokenRevoker";

/** Run the operating system's periodic task. A user who has signed out may never reopen the app. */
export async function runBackgroundTask(services) {
  await Promise.all([
    getTokenRevoker(services).revokeQueuedTokens(),
    runBackgroundUploads(services),
  ]);
}
