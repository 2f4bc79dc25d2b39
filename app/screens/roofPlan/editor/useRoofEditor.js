import { useMemo } from "react";

import SaveIndicator from "../../../../components/ui/SaveIndicator";
import { buildRoofPlan } from "../../../../domain/roofPlan/roofPlan";
import { useBackgroundSource } from "../../../../hooks/roofPlan/useBackgroundSource";
import { useRoofActions } from "../../../../hooks/roofPlan/useRoofActions";
import { usePreferences } from "../../../../hooks/settings/usePreferences";
import { useServices } from "../../../../hooks/useServices";

/**
 * What RoofEditorGate's editors share: the `plan`, useRoofActions, a `saveIndicator` for the header,
 * and the props of PlanCanvas and StandingButton.
 */
export function useRoofEditor({ project, roof, photos, origin, location }) {
  const { system } = useServices();
  const { units } = usePreferences();
  const actions = useRoofActions(project.id);
  const backgroundSource = useBackgroundSource(roof);
  const plan = useMemo(() => buildRoofPlan({ roof, photos, origin }), [roof, photos, origin]);
  return {
    ...actions,
    plan,
    units,
    saveIndicator: <SaveIndicator saveState={actions.saveState} onRetry={actions.retrySave} />,
    canvasProps: { plan, units, location, backgroundSource },
    standingProps: {
      location,
      projection: plan.projection,
      units,
      onOpenSettings: () => system.openSettings(),
    },
  };
}
