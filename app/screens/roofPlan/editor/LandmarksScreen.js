import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import TextField from "../../../../components/form/TextField";
import EditorFrame from "../../../../components/roofPlan/editor/EditorFrame";
import EditorHint from "../../../../components/roofPlan/editor/EditorHint";
import HandleKnob from "../../../../components/roofPlan/editor/HandleKnob";
import PlanHandle from "../../../../components/roofPlan/editor/PlanHandle";
import StandingButton from "../../../../components/roofPlan/editor/StandingButton";
import ToolCard from "../../../../components/roofPlan/editor/ToolCard";
import NudgeButtons from "../../../../components/roofPlan/NudgeButtons";
import PlanCanvas from "../../../../components/roofPlan/PlanCanvas";
import { useExtendedBounds } from "../../../../components/roofPlan/useExtendedBounds";
import Chip from "../../../../components/ui/Chip";
import FilterChips from "../../../../components/ui/FilterChips";
import IconButton from "../../../../components/ui/IconButton";
import Screen from "../../../../components/ui/Screen";
import { LABELS, LIMITS } from "../../../../constants/catalog";
import { describeLandmarks, getLandmarkTitle } from "../../../../domain/roofPlan/formatRoof";
import { getPinBox } from "../../../../domain/roofPlan/planLayout";
import { translatePoint } from "../../../../domain/roofPlan/polygons";
import { findNearestLandmark } from "../../../../domain/roofPlan/roofGeometry";
import { findNearestPoint, toScreenPoint } from "../../../../domain/roofPlan/roofPlanViewport";
import { addLandmark, updateLine } from "../../../../domain/roofPlan/roofRecipes";
import { useServices } from "../../../../hooks/useServices";
import { useToast } from "../../../../hooks/useToast";
import { LAYOUT } from "../../../../styles/theme";
import { useScreenHeader } from "../../../navigation/useScreenHeader";
import RoofEditorGate from "./RoofEditorGate";
import { useRoofEditor } from "./useRoofEditor";

const KIND_OPTIONS = Object.entries(LABELS.landmarkKind).map(([value, label]) => ({
  value,
  label,
}));
const SELECTION_DISTANCE = 18;
// A second tap on "Add where I stand" selects the landmark that the first one added.
const MIN_LANDMARK_DISTANCE_M = 0.5;

function LandmarkTools({ landmark, units, onRename, onNudge, onRemove, onClose }) {
  const [label, setLabel] = useState(landmark.label);

  function changeLabel(newLabel) {
    setLabel(newLabel);
    onRename(newLabel);
  }

  return (
    <ToolCard
      title={LABELS.landmarkKind[landmark.kind]}
      hint="Drag it, or use the arrows."
      onClose={onClose}
    >
      <TextField
        label="Label"
        maxLength={LIMITS.maxLabelLength}
        value={label}
        onChangeText={changeLabel}
      />
      <View style={[LAYOUT.row, styles.buttons]}>
        <NudgeButtons units={units} onNudge={onNudge} />
        <IconButton icon="trash-outline" label="Remove landmark" color="error" onPress={onRemove} />
      </View>
    </ToolCard>
  );
}

/** A PlanCanvas with a handle on the optional `selected` entry of the plan's landmarks. */
function LandmarkCanvas({ view, selected, onMove, ...canvasProps }) {
  const { viewport } = view;
  const handleBoxes = useMemo(
    () => selected && [getPinBox(toScreenPoint(selected, viewport))],
    [selected, viewport],
  );
  return (
    <PlanCanvas {...canvasProps} view={view} focusPoint={selected} pinBoxes={handleBoxes}>
      {selected && (
        <PlanHandle
          view={view}
          point={selected}
          label={`Move ${getLandmarkTitle(selected.landmark)}`}
          onDrop={onMove}
        >
          <HandleKnob icon="move" isSelected />
        </PlanHandle>
      )}
    </PlanCanvas>
  );
}

function LandmarksEditor(editorProps) {
  const { createId } = useServices();
  const showToast = useToast();
  const { project, roof, location } = editorProps;
  const { plan, units, updateRoof, deleteLine, ...editor } = useRoofEditor(editorProps);
  const [initialPlan] = useState(plan);
  const bounds = useExtendedBounds(initialPlan, location.fix);
  const [kind, setKind] = useState("drain");
  const [selectedId, setSelectedId] = useState(null);
  const landmarks = roof?.landmarks ?? [];
  const selected = plan.landmarks.find(({ landmark }) => landmark.id === selectedId);
  useScreenHeader({
    title: "Landmarks",
    subtitle: describeLandmarks(landmarks) || project.name,
    right: editor.saveIndicator,
  });

  const changeSelected = (fields) =>
    updateRoof((draft) => updateLine(draft, "landmarks", selectedId, fields));
  const moveSelected = (point) => changeSelected(plan.projection.unprojectPoint(point));

  function dropLandmark({ lat, lng }) {
    const sameKind = landmarks.filter((landmark) => landmark.kind === kind);
    const nearest = findNearestLandmark(sameKind, { lat, lng });
    if (nearest?.distanceM < MIN_LANDMARK_DISTANCE_M) {
      setSelectedId(nearest.landmark.id);
      return;
    }
    if (landmarks.length >= LIMITS.maxLineCount) {
      showToast({ message: `A roof holds up to ${LIMITS.maxLineCount} landmarks.` });
      return;
    }
    const id = createId();
    setSelectedId(id);
    updateRoof((draft) => addLandmark(draft, { id, kind, lat, lng }));
  }

  function handleTap(point, { viewport, size }) {
    const target = toScreenPoint(point, viewport, size);
    const nearest = findNearestPoint(plan.landmarks, target, {
      viewport,
      size,
      maxDistance: SELECTION_DISTANCE,
    });
    if (nearest) setSelectedId(nearest.landmark.id);
    else dropLandmark(plan.projection.unprojectPoint(point));
  }

  const footer = (
    <StandingButton {...editor.standingProps} label="Add where I stand" onPress={dropLandmark} />
  );
  return (
    <Screen footer={footer}>
      <FilterChips label="What to add" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <EditorFrame bounds={bounds}>
        {(view) => (
          <LandmarkCanvas
            {...editor.canvasProps}
            view={view}
            hasDots={plan.sections.length === 0}
            selected={selected}
            onMove={moveSelected}
            onTap={(point) => handleTap(point, view)}
          />
        )}
      </EditorFrame>
      {selected ? (
        <LandmarkTools
          key={selectedId}
          landmark={selected.landmark}
          units={units}
          onRename={(label) => changeSelected({ label })}
          onNudge={(offset) => moveSelected(translatePoint(selected, offset))}
          onRemove={() =>
            deleteLine(roof, "landmarks", selected.landmark, getLandmarkTitle(selected.landmark))
          }
          onClose={() => setSelectedId(null)}
        />
      ) : (
        <>
          <EditorHint>Tap the plan to add one there, or tap a landmark to change it.</EditorHint>
          <View style={[LAYOUT.wrapRow, styles.list]}>
            {landmarks.map((landmark) => (
              <Chip
                key={landmark.id}
                label={getLandmarkTitle(landmark)}
                onPress={() => setSelectedId(landmark.id)}
              />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}

export default function LandmarksScreen({ route }) {
  return <RoofEditorGate Editor={LandmarksEditor} projectId={route.params.projectId} />;
}

const styles = StyleSheet.create({
  buttons: { justifyContent: "space-between" },
  list: { rowGap: 0 },
});
