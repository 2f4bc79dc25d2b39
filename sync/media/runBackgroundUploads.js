import { BACKGROUND_RUN_TIMEOUT_MS } from "../../constants/media";
import { runWithStoredSession } from "../session/runWithStoredSession";

/** Continue the signed-in user's upload queue from the operating system's background task. */
export function runBackgroundUploads(services) {
  return runWithStoredSession(services, async ({ media }) => {
    await services.network.refreshStatus();
    await media.start();
    await media.resumeUploads();

    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, BACKGROUND_RUN_TIMEOUT_MS);
    });
    await Promise.race([media.waitUntilIdle(), timeout]);
    clearTimeout(timer);
  });
}
