import { useRef, useState } from "react";

import { importPhotos as runImport } from "../../sync/media/importPhotos";
import { describeImportResult, hasImportProblem } from "../../domain/capture/captureMessages";
import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Import photos from the library. Pass `importState`, `dismissImport` and `stopImport` to
 * PhotoImportSheet. `onImported(photos)` is optional, with one {photoId, isAttached} per photo.
 */
export function usePhotoImport(onImported) {
  const { photoLibrary } = useServices();
  const { media } = useSession();
  const showToast = useToast();
  const [importState, setImportState] = useState(null);
  const runRef = useRef(null);

  async function pickAndImportPhotos(target) {
    const assets = await photoLibrary.pickPhotos();
    if (assets.length === 0) return;

    const run = { controller: new AbortController(), isDismissed: false };
    runRef.current = run;
    const summary = await runImport(media, {
      assets,
      target,
      signal: run.controller.signal,
      onProgress(progress) {
        if (!run.isDismissed) setImportState({ ...progress, isRunning: true });
      },
    });

    onImported?.(summary.photos);
    if (hasImportProblem(summary) && !run.isDismissed) {
      setImportState({ ...summary, isRunning: false });
    } else {
      setImportState(null);
      showToast({ message: describeImportResult(summary) });
    }
  }

  const { run: importPhotos } = useAsyncAction(pickAndImportPhotos, () =>
    showToast({ message: "Couldn't get those photos from your library. Try again." }),
  );

  return {
    importPhotos,
    importState,
    stopImport: () => runRef.current.controller.abort(),

    /** Hide the sheet. A running import continues and reports its result in a toast. */
    dismissImport() {
      if (runRef.current) runRef.current.isDismissed = true;
      setImportState(null);
    },
  };
}
