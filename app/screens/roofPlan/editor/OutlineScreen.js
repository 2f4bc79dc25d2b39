import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { View } from "react-native";

import EditorFrame from "../../../../components/roofPlan/editor/EditorFrame";
import EditorHint from "../../../../components/roofPlan/editor/EditorHint";
import OutlineCanvas from "../../../../components/roofPlan/editor/OutlineCanvas";
import OutlineFigures from "../../../../components/roofPlan/editor/OutlineFigures";
import OutlineTools from "../../../../components/roofPlan/editor/OutlineTools";
import SideLengthSheet from "../../../../components/roofPlan/editor/SideLengthSheet";
import StandingButton from "../../../../components/roofPlan/editor/StandingButton";
import { useExtendedBounds } from "../../../../components/roofPlan/useExtendedBounds";
import Banner from "../../../../components/ui/Banner";
import Button from "../../../../components/ui/Button";
import Screen from "../../../../components/ui/Screen";
import SegmentedControl from "../../../../components/ui/SegmentedControl";
import { getFrameCorners } from "../../../../domain/roofPlan/background";
import { getSectionTitle } from "../../../../domain/roofPlan/formatRoof";
import {
  addCorner,
  createDraft,
  createTemplateDraft,
  getDraftCenter,
  getOutlineSource,
  moveCorner,
  OUTLINE_PROBLEM_MESSAGES,
  transformDraft,
} from "../../../../domain/roofPlan/outlineDraft";
import { subtractPoints } from "../../../../domain/roofPlan/polygons";
import { findOutlineProblem } from "../../../../domain/roofPlan/roofGeometry";
import { useOutlineEditor } from "../../../../hooks/roofPlan/useOutlineEditor";
import { useAsyncAction } from "../../../../hooks/useAsyncAction";
import { LAYOUT } from "../../../../styles/theme";
import { useScreenHeader } from "../../../navigation/useScreenHeader";
import DiscardChangesSheet from "../../../navigation/DiscardChangesSheet";
import RoofEditorGate from "./RoofEditorGate";
import ShapeChips from "./ShapeChips";
import { useRoofEditor } from "./useRoofEditor";

const METHOD_OPTIONS = [
  { value: "measured", label: "Measure" },
  { value: "walked", label: "Walk it" },
  { value: "traced", label: "Trace" },
];

const HINTS = {
  measured: "Tap a side to type its length. Drag and turn the outline to fit your photos.",
  walked: "Add each corner in turn. Afterwards, drag them out to the edge.",
  traced: "Tap each corner in turn. Drag a corner, or tap it to move or remove it.",
};

function OutlineEditor({ sectionId, ...editorProps }) {
  const navigation = useNavigation();
  const { project, roof, location } = editorProps;
  const editor = useRoofEditor(editorProps);
  const { units, updateRoof } = editor;
  const section = roof?.sections.find(({ id }) => id === sectionId);
  const plan = useMemo(
    () => ({
      ...editor.plan,
      sections: editor.plan.sections.filter((other) => other.section.id !== sectionId),
    }),
    [editor.plan, sectionId],
  );
  const { projection, backgroundFrame } = plan;
  const [initialSection] = useState(section);
  const isNew = !initialSection;
  const [method, setMethod] = useState(section?.outlineSource ?? "measured");
  const [selection, setSelection] = useState(null);
  const [sideIndex, setSideIndex] = useState(null);
  const { draft, outline, canUndo, changeDraft, undoChange, saveDraft, restartDraft } =
    useOutlineEditor({
      sectionId,
      initialSection,
      projection,
      updateRoof,
      createInitialDraft: () =>
        section
          ? createDraft(section.outline.map(projection.projectPosition), section.outlineSource)
          : createTemplateDraft("rectangle", plan, units),
    });
  const problem = findOutlineProblem(outline);

  // Saving the outline changes plan.bounds, which must not move the view under the user's finger.
  const [initialPlan] = useState(plan);
  const tracedFrame = method === "traced" ? backgroundFrame : null;
  const fittedPoints = useMemo(
    () => [...draft.fittedPolygon, ...(tracedFrame ? getFrameCorners(tracedFrame) : [])],
    [draft.fittedPolygon, tracedFrame],
  );
  const bounds = useExtendedBounds(initialPlan, method === "walked" && location.fix, fittedPoints);

  useScreenHeader({
    title: "Outline",
    subtitle: section ? getSectionTitle(roof.sections, section) : "New section",
    right: (editor.saveState === "failed" || (section && !problem)) && editor.saveIndicator,
  });

  const finishing = useAsyncAction(async () => {
    if ((isNew || canUndo) && !(await saveDraft())) return;
    if (isNew) navigation.replace("RoofSection", { projectId: project.id, sectionId });
    else navigation.goBack();
  });

  /** Wraps an action after which the selected corner may not exist. */
  const withDeselection = (action) => (value) => {
    setSelection(null);
    action(value);
  };

  function changeMethod(newMethod) {
    setMethod(newMethod);
    if (!isNew || canUndo) return;
    restartDraft(
      newMethod === "measured"
        ? createTemplateDraft("rectangle", plan, units)
        : createDraft([], newMethod),
    );
  }

  function handleTap(point) {
    if (selection === "outline") {
      changeDraft(transformDraft(draft, { offset: subtractPoints(point, getDraftCenter(draft)) }));
    } else if (selection !== null) {
      changeDraft(moveCorner(draft, selection, point));
    } else if (method === "traced") {
      changeDraft(addCorner(draft, point, "traced"));
    }
  }

  const footer = (
    <>
      {problem && problem !== "too_few_corners" && (
        <Banner tone="error" title="Not saved." message={OUTLINE_PROBLEM_MESSAGES[problem]} />
      )}
      {method === "walked" && (
        <StandingButton
          {...editor.standingProps}
          label="Add corner here"
          onPress={withDeselection((fix) =>
            changeDraft(addCorner(draft, projection.projectPosition(fix), "walked")),
          )}
        />
      )}
      <View style={LAYOUT.row}>
        <Button
          variant="neutral"
          icon="arrow-undo"
          label="Undo"
          isDisabled={!canUndo}
          onPress={withDeselection(undoChange)}
        />
        <Button
          variant={method === "walked" ? "secondary" : "primary"}
          label="Done"
          isDisabled={Boolean(problem)}
          onPress={finishing.run}
          style={LAYOUT.fill}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <SegmentedControl
        label="How to outline"
        options={METHOD_OPTIONS}
        value={method}
        onChange={withDeselection(changeMethod)}
      />
      {method === "measured" && (
        <ShapeChips
          draft={draft}
          plan={{ ...plan, bounds: initialPlan.bounds }}
          units={units}
          onChange={withDeselection(changeDraft)}
        />
      )}
      {method === "walked" && (
        <Banner
          icon="warning-outline"
          title="Stay back from the edge."
          message="Stop walking before you look at the phone."
        />
      )}
      {method === "traced" && !backgroundFrame && (
        <Banner
          tone="link"
          icon="image-outline"
          message="Trace over a drone photo, screenshot or drawing."
          actionLabel="Add picture"
          onAction={() => navigation.navigate("RoofBackground", { projectId: project.id })}
        />
      )}
      <EditorFrame bounds={bounds}>
        {(view) => (
          <OutlineCanvas
            {...editor.canvasProps}
            view={view}
            plan={plan}
            draft={draft}
            isInvalid={problem === "crossing"}
            selection={selection}
            onSelect={setSelection}
            onChange={changeDraft}
            onPressSide={method === "measured" ? setSideIndex : undefined}
            onTap={handleTap}
          />
        )}
      </EditorFrame>
      {selection === null ? (
        <EditorHint>{HINTS[method]}</EditorHint>
      ) : (
        <OutlineTools
          draft={draft}
          selection={selection}
          units={units}
          onSelect={setSelection}
          onChange={changeDraft}
        />
      )}
      {!problem && (
        <OutlineFigures outline={outline} outlineSource={getOutlineSource(draft)} units={units} />
      )}
      {method !== "measured" && outline.length > 0 && (
        <Button
          variant="plain"
          label="Start over"
          onPress={withDeselection(() => changeDraft(createDraft([], method)))}
        />
      )}
      {sideIndex !== null && (
        <SideLengthSheet
          draft={draft}
          initialIndex={sideIndex}
          units={units}
          onChange={changeDraft}
          onClose={() => setSideIndex(null)}
        />
      )}
      <DiscardChangesSheet
        unsavedReason={outline.length > 0 && OUTLINE_PROBLEM_MESSAGES[problem]}
      />
    </Screen>
  );
}

/** Edits the outline of `sectionId`. The section is created if the roof has none with that ID. */
export default function OutlineScreen({ route: { params } }) {
  return (
    <RoofEditorGate
      Editor={OutlineEditor}
      projectId={params.projectId}
      sectionId={params.sectionId}
    />
  );
}
