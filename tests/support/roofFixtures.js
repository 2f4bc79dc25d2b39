import { createProjection } from "../../domain/roofPlan/roofPlan";
import { buildProject, buildRoofSection } from "./factories";

const { unprojectPoint } = createProjection(buildProject());

/** Get the position that lies eastM and southM from the default project's. */
export const getPlanPosition = (eastM, southM) => unprojectPoint({ x: eastM, y: southM });

/** Convert a list of [eastM, southM] to an outline. */
export const buildOutline = (corners) => corners.map((corner) => getPlanPosition(...corner));

export function buildRectangleSection(eastM, southM, widthM, heightM, fields) {
  const outline = buildOutline([
    [eastM, southM],
    [eastM + widthM, southM],
    [eastM + widthM, southM + heightM],
    [eastM, southM + heightM],
  ]);
  return buildRoofSection({ outline, ...fields });
}
