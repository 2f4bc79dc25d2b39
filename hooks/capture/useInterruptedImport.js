import { useAsyncAction } from "../useAsyncAction";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/** Get the `progress` of an import into `projectId` during which the app was closed, or null. */
export function useInterruptedImport(projectId) {
  const { media } = useSession();
  const { data: progress } = useDatabaseQuery(media.getInterruptedImport, ["settings"]);
  const { run: dismissImport } = useAsyncAction(() => media.setImportProgress(null));
  return { progress: progress?.projectId === projectId ? progress : null, dismissImport };
}
