import { BACKGROUND_RUN_TIMEOUT_MS } from "../../constants/media";
import { runWithStoredSession } from "../session/runWithStoredSession";

/**
 * Push the signed-in user's edits and continue the upload queue, from the operating system's
 * background task. The files of a new project wait for its push.
 */
export function runBackgroundUploads(services) {
  return runWithStoredSession(services, async ({ media, syncEngine }) => {
    await services.network.refreshStatus();
    await media.start();
    await media.resumeUploads();

    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, BACKGROUND_RUN_TIMEOUT_MS);
    });
    await Promise.race([syncEngine.pushInBackground().then(media.waitUntilIdle), timeout]);
    clearTimeout(timer);
  });
}
