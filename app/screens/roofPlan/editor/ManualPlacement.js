import { useMemo, useState } from "react";
import { View } from "react-native";

import EditorFrame from "../../../../components/roofPlan/editor/EditorFrame";
import EditorHint from "../../../../components/roofPlan/editor/EditorHint";
import TransformButtons from "../../../../components/roofPlan/editor/TransformButtons";
import TransformHandles from "../../../../components/roofPlan/editor/TransformHandles";
import PlanCanvas from "../../../../components/roofPlan/PlanCanvas";
import Card from "../../../../components/ui/Card";
import IconButton from "../../../../components/ui/IconButton";
import {
  buildControlPoints,
  getFrameCenter,
  transformFrame,
} from "../../../../domain/roofPlan/background";
import { subtractPoints } from "../../../../domain/roofPlan/polygons";
import { LAYOUT } from "../../../../styles/theme";

const SCALE_STEP = 1.03;

/**
 * Moves, turns and resizes the background of `editor.plan` with `onChange(controlPoints, message)`.
 * A tap or a drag has a `message` for its Undo toast; a button is undone by its opposite.
 */
export default function ManualPlacement({ editor, bounds, onChange }) {
  const { plan, units, canvasProps } = editor;
  const frame = plan.backgroundFrame;
  const center = getFrameCenter(frame);
  const [draggedChange, setDraggedChange] = useState(null);
  const shownPlan = useMemo(
    () =>
      draggedChange
        ? { ...plan, backgroundFrame: transformFrame(plan.backgroundFrame, draggedChange) }
        : plan,
    [plan, draggedChange],
  );
  const applyChange = (change, message) =>
    onChange(
      buildControlPoints(transformFrame(frame, change), plan.projection.unprojectPoint),
      message,
    );
  const applyGesture = (change) => applyChange(change, "Picture moved");

  return (
    <>
      <EditorFrame bounds={bounds}>
        {(view) => (
          <PlanCanvas
            {...canvasProps}
            plan={shownPlan}
            view={view}
            onTap={(point) => applyGesture({ offset: subtractPoints(point, center) })}
          >
            <TransformHandles
              view={view}
              center={center}
              noun="picture"
              isResizable
              onDrag={setDraggedChange}
              onDrop={applyGesture}
            />
          </PlanCanvas>
        )}
      </EditorFrame>
      <EditorHint>
        Move, turn and resize the picture until it fits your outline and photos.
      </EditorHint>
      <Card layout="flush">
        <TransformButtons units={units} onChange={applyChange}>
          <View style={LAYOUT.row}>
            <IconButton
              icon="contract"
              label="Make the picture smaller"
              onPress={() => applyChange({ factor: 1 / SCALE_STEP })}
            />
            <IconButton
              icon="expand"
              label="Make the picture larger"
              onPress={() => applyChange({ factor: SCALE_STEP })}
            />
          </View>
        </TransformButtons>
      </Card>
    </>
  );
}
