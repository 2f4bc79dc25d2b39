import { useRoof } from "../roofPlan/useRoof";

/** Get the project's roof for a draft, and the copy from its submission otherwise; null if none. */
export function useInspectionRoof(inspection) {
  const { data: projectRoof = null } = useRoof(inspection.projectId);
  return inspection.state === "draft" ? projectRoof : inspection.roof;
}
