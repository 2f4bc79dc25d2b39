import { useMemo } from "react";

import RoofPlan from "../../../components/roofPlan/RoofPlan";
import { usePreferences } from "../../../hooks/settings/usePreferences";

const PLAN_HEIGHT = 248;

/** A RoofPlan with a pin for each of the memoised `defects`. */
export default function DefectPlan({ defects, project, ...planProps }) {
  const { units } = usePreferences();
  const photos = useMemo(() => defects.flatMap(({ photo }) => photo ?? []), [defects]);
  return (
    <RoofPlan
      photos={photos}
      findings={defects}
      site={project}
      hasDots={false}
      units={units}
      height={PLAN_HEIGHT}
      {...planProps}
    />
  );
}
