import { useMemo } from "react";

import { getSectionConditions } from "../../domain/roofPlan/roofSummary";
import { useReports } from "../reports/useReports";

/** Get the memoised latest condition of each roof section of `projectId`, by section ID. */
export function useSectionConditions(projectId) {
  const { data: inspections } = useReports("inspection", projectId);
  return useMemo(() => getSectionConditions(inspections ?? []), [inspections]);
}
