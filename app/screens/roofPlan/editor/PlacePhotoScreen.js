import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import EditorFrame from "../../../../components/roofPlan/editor/EditorFrame";
import EditorHint from "../../../../components/roofPlan/editor/EditorHint";
import PlanHandle from "../../../../components/roofPlan/editor/PlanHandle";
import MovePinCard from "../../../../components/roofPlan/MovePinCard";
import PlanCanvas from "../../../../components/roofPlan/PlanCanvas";
import PlanPin from "../../../../components/roofPlan/PlanPin";
import Screen from "../../../../components/ui/Screen";
import { calculateBoundsCenter, getBoundsCorners } from "../../../../domain/roofPlan/polygons";
import { usePhotoActions } from "../../../../hooks/photos/usePhotoActions";
import { useAsyncAction } from "../../../../hooks/useAsyncAction";
import { useScreenHeader } from "../../../navigation/useScreenHeader";
import RoofEditorGate from "./RoofEditorGate";
import { useRoofEditor } from "./useRoofEditor";

function PhotoPlacement({ photoId, ...editorProps }) {
  const navigation = useNavigation();
  const { movePin } = usePhotoActions();
  const { plan, units, canvasProps } = useRoofEditor(editorProps);
  const [point, setPoint] = useState(() => calculateBoundsCenter(getBoundsCorners(plan.bounds)));
  useScreenHeader({ title: "Place photo", subtitle: editorProps.project.name });

  const placement = useAsyncAction(async () => {
    const unplacedPhoto = { id: photoId, planLat: null, planLng: null };
    await movePin(unplacedPhoto, plan.projection.unprojectPoint(point));
    navigation.goBack();
  });

  return (
    <Screen>
      <EditorFrame bounds={plan.bounds}>
        {(view) => (
          <PlanCanvas {...canvasProps} view={view} focusPoint={point} onTap={setPoint}>
            <PlanHandle view={view} point={point} label="Photo" onDrop={setPoint}>
              <PlanPin isSelected />
            </PlanHandle>
          </PlanCanvas>
        )}
      </EditorFrame>
      <MovePinCard
        point={point}
        units={units}
        isSaving={placement.isRunning}
        onMove={setPoint}
        onCancel={() => navigation.goBack()}
        onSave={placement.run}
      />
      <EditorHint>The photo will be labelled “Placed by hand”.</EditorHint>
    </Screen>
  );
}

/** Gives a plan position to a photo that has no location. */
export default function PlacePhotoScreen({ route: { params } }) {
  return (
    <RoofEditorGate Editor={PhotoPlacement} projectId={params.projectId} photoId={params.photoId} />
  );
}
