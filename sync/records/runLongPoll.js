import { fetchProjects } from "../../api/projects";
import { waitForDelay } from "../../utils/concurrency";
import { logError } from "../../utils/errorLog";
import { getProjectsEtag } from "./applyProjects";

const TIMEOUT_SECONDS = 25;
const ERROR_DELAY_SECONDS = 5;

/**
 * Hold a GET /projects open until signal aborts, and await onChange(etag) whenever the projects
 * differ from the stored ones. A failed request is repeated after a delay.
 */
export async function runLongPoll({ database, apiClient, signal, onChange }) {
  while (!signal.aborted) {
    try {
      const { projects, etag, retryAfterSeconds } = await fetchProjects(apiClient, {
        etag: await getProjectsEtag(database),
        timeoutSeconds: TIMEOUT_SECONDS,
        signal,
      });
      if (projects) {
        await onChange(etag);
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
