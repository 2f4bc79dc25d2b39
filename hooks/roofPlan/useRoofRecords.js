import { useMemo } from "react";

import { usePhotoPositions } from "../photos/useRelatedPhotos";
import { useOpenProject } from "../projects/useOpenProject";
import { useProject } from "../projects/useProject";
import { useRoof } from "./useRoof";

/**
 * Query what a project's plan is drawn from. `records` is `{project, roof, photos}`, or null until
 * all `queries` have loaded and for a project that is gone.
 */
export function useRoofRecords(projectId) {
  const scope = useMemo(() => ({ projectId }), [projectId]);
  const queries = [useProject(projectId), useRoof(projectId), usePhotoPositions(scope)];
  const [project, roof, photos] = queries.map(({ data }) => data);
  useOpenProject(projectId);
  const isLoaded = project && roof !== undefined && photos;
  return { records: isLoaded ? { project, roof, photos } : null, queries };
}
