import { fetchProjectChanges } from "../../api/projects";
import { getListCursor } from "../../database/sync/syncCursors";
import { waitForDelay } from "../../utils/concurrency";
import { logError } from "../../utils/errorLog";

const TIMEOUT_SECONDS = 25;
const ERROR_DELAY_SECONDS = 5;

/**
 * Hold a GET /projects open until signal aborts, and await onChange(delta) for each reply that has
 * changes. A failed request is repeated after a delay.
 */
export async function runLongPoll({ database, apiClient, signal, onChange }) {
  while (!signal.aborted) {
    try {
      const { retryAfterSeconds, ...delta } = await fetchProjectChanges(apiClient, {
        since: await getListCursor(database),
        timeoutSeconds: TIMEOUT_SECONDS,
        signal,
      });
      if (delta.cursor !== delta.since) {
        await onChange(delta);
      }
      if (retryAfterSeconds) {
        await waitForDelay(retryAfterSeconds * 1000, signal);
      }
    } catch (error) {
      logError("poll projects", error);
      await waitForDelay((error.retryAfterSeconds ?? ERROR_DELAY_SECONDS) * 1000, signal);
    }
  }
}
