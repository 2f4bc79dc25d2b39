import { useWindowDimensions } from "react-native";

import PlanFrame from "../PlanFrame";
import { usePlanViewport } from "../usePlanViewport";

const HEIGHT_RATIO = 0.4;
const MIN_HEIGHT = 280;

function ViewProvider({ bounds, size, children }) {
  return children(usePlanViewport(bounds, size));
}

/**
 * The frame of an editor's plan, fitted to `bounds`. `children` is a function of PlanCanvas's
 * `view`. The height is fixed, so that the plan stays still when the tools below it change.
 */
export default function EditorFrame({ bounds, children }) {
  const height = Math.max(Math.round(useWindowDimensions().height * HEIGHT_RATIO), MIN_HEIGHT);
  return (
    <PlanFrame style={{ height }}>
      {(size) => (
        <ViewProvider bounds={bounds} size={size}>
          {children}
        </ViewProvider>
      )}
    </PlanFrame>
  );
}
