import { useMemo } from "react";

import { useDefects } from "../repairs/useDefects";
import { useRoof } from "../roofPlan/useRoof";
import { usePreferences } from "../settings/usePreferences";

/** Get the context in which formatField words the records of a project. */
export function useFormatContext(projectId) {
  const { units } = usePreferences();
  const sections = useRoof(projectId).data?.sections;
  const { data: defects } = useDefects(projectId);
  return useMemo(() => ({ units, sections, defects }), [units, sections, defects]);
}
