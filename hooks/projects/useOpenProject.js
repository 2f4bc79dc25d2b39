import { useEffect } from "react";

import { useSession } from "../useSession";

/** Pull projectId before the others, even if it is closed, until another project is opened. */
export function useOpenProject(projectId) {
  const { syncEngine } = useSession();
  useEffect(() => {
    if (projectId) {
      syncEngine.setOpenProject(projectId);
    }
  }, [syncEngine, projectId]);
}
