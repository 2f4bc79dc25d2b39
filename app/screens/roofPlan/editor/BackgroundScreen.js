import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Banner from "../../../../components/ui/Banner";
import Button from "../../../../components/ui/Button";
import ButtonRow from "../../../../components/ui/ButtonRow";
import Screen from "../../../../components/ui/Screen";
import SegmentedControl from "../../../../components/ui/SegmentedControl";
import {
  buildControlPoints,
  createInitialFrame,
  getFrameCorners,
} from "../../../../domain/roofPlan/background";
import { extendBounds } from "../../../../domain/roofPlan/polygons";
import { useBackgroundChoice } from "../../../../hooks/roofPlan/useBackgroundChoice";
import { useScreenHeader } from "../../../navigation/useScreenHeader";
import BackgroundPicker from "./BackgroundPicker";
import ManualPlacement from "./ManualPlacement";
import RoofEditorGate from "./RoofEditorGate";
import TwoPointPlacement from "./TwoPointPlacement";
import { useRoofEditor } from "./useRoofEditor";

const METHOD_OPTIONS = [
  { value: "points", label: "Two known points" },
  { value: "manual", label: "By hand" },
];

const setBackground = (background) => (roof) => {
  roof.background = background;
};

/** Fits the view once, so that the picture moves within it. A new key fits it again. */
function Placement({ method, editor, onChange }) {
  const { plan } = editor;
  const [bounds] = useState(() => extendBounds(plan.bounds, getFrameCorners(plan.backgroundFrame)));
  const Method = method === "points" ? TwoPointPlacement : ManualPlacement;
  return <Method editor={editor} bounds={bounds} onChange={onChange} />;
}

function BackgroundEditor(editorProps) {
  const navigation = useNavigation();
  const { project, roof } = editorProps;
  const background = roof?.background;
  const editor = useRoofEditor(editorProps);
  const { plan, updateRoof, updateWithUndo } = editor;
  const [isChanging, setIsChanging] = useState(false);
  const [method, setMethod] = useState(background ? "manual" : "points");
  const isPicking = isChanging || !background;
  useScreenHeader({
    title: "Background picture",
    subtitle: isPicking ? "Choose a view from straight above" : project.name,
    right: (!isPicking || editor.saveState === "failed") && editor.saveIndicator,
  });

  const choosePhoto = useBackgroundChoice(async (photoId, aspectRatio) => {
    const frame = createInitialFrame(plan.bounds, aspectRatio);
    const controlPoints = buildControlPoints(frame, plan.projection.unprojectPoint);
    if (photoId !== background?.photoId) {
      await updateRoof(setBackground({ photoId, aspectRatio, controlPoints }));
      setMethod("points");
    }
    setIsChanging(false);
  });

  if (isPicking) {
    return (
      <BackgroundPicker
        project={project}
        onPick={choosePhoto}
        onTakePhoto={() => navigation.push("Capture", { projectId: project.id })}
      />
    );
  }

  async function placePicture(controlPoints, message) {
    const recipe = setBackground({ ...background, controlPoints });
    if (message) await updateWithUndo(message, recipe, setBackground(background));
    else await updateRoof(recipe);
    setMethod("manual");
  }

  function removePicture() {
    navigation.goBack();
    updateWithUndo("Background removed", setBackground(null), setBackground(background));
  }

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <SegmentedControl
        label="How to place it"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      <Placement
        key={`${method} ${background.photoId}`}
        method={method}
        editor={editor}
        onChange={placePicture}
      />
      <Banner
        tone="neutral"
        icon="eye-outline"
        message="Customers see this picture, without its caption or markup."
      />
      <ButtonRow>
        <Button variant="plain" label="Change picture" onPress={() => setIsChanging(true)} />
        <Button variant="plainDanger" label="Remove" onPress={removePicture} />
      </ButtonRow>
    </Screen>
  );
}

export default function BackgroundScreen({ route }) {
  return <RoofEditorGate Editor={BackgroundEditor} projectId={route.params.projectId} />;
}
