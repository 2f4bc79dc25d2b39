import { useEffect, useMemo } from "react";

import { selectRecords } from "../../database/records";
import { setNearbyProjects } from "../../database/sync/projectSelection";
import { getNearbyProjectIds, locateProjects } from "../../domain/projects/projectOrder";
import { logError } from "../../utils/errorLog";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

const getRoofs = (database) => selectRecords(database, "roofs");

/** Get the result of locateProjects. projects is undefined while it loads. */
export function useLocatedProjects(projects, fix) {
  const { data: roofs } = useDatabaseQuery(getRoofs, ["roofs"]);
  return useMemo(() => locateProjects(projects ?? [], fix, roofs), [projects, fix, roofs]);
}

/** Make the nearest of entries count among the projects that the phone pulls by itself. */
export function useNearbyPull(entries) {
  const { database, syncEngine } = useSession();
  const idList = useMemo(() => getNearbyProjectIds(entries).sort().join(), [entries]);

  useEffect(() => {
    if (!idList) return;
    setNearbyProjects(database, idList.split(",")).then(
      (hasNewProject) => hasNewProject && syncEngine.requestSync(),
      (error) => logError("store nearby projects", error),
    );
  }, [database, syncEngine, idList]);
}
