import { useMemo } from "react";

import { groupChanges } from "../../domain/repairs/reportDefects";
import { usePhotos } from "../photos/usePhotos";
import { useReportDefects } from "../repairs/useDefects";

const NO_DEFECTS = [];
const NO_PHOTOS = new Map();

/**
 * Get the earlier `defects` that an inspection shows, the photos of those that it found again, and
 * the result of groupChanges, which is null without earlier defects.
 */
export function useInspectionChanges(inspection) {
  const { data: defects = NO_DEFECTS } = useReportDefects(inspection);
  const changes = useMemo(
    () => (defects.length > 0 ? groupChanges(inspection, defects) : null),
    [inspection, defects],
  );
  const { data: earlierPhotosById = NO_PHOTOS } = usePhotos(
    changes ? [...changes.worse, ...changes.unchanged].flatMap(({ photoIds }) => photoIds) : [],
  );
  return { defects, changes, earlierPhotosById };
}
