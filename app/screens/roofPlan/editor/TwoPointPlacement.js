import { useState } from "react";

import CoordinatesSheet from "../../../../components/roofPlan/editor/CoordinatesSheet";
import EditorFrame from "../../../../components/roofPlan/editor/EditorFrame";
import HandleKnob from "../../../../components/roofPlan/editor/HandleKnob";
import PlanHandle from "../../../../components/roofPlan/editor/PlanHandle";
import StandingButton from "../../../../components/roofPlan/editor/StandingButton";
import PlanCanvas from "../../../../components/roofPlan/PlanCanvas";
import Banner from "../../../../components/ui/Banner";
import Button from "../../../../components/ui/Button";
import {
  findControlPointProblem,
  toFramePoint,
  toPicturePoint,
} from "../../../../domain/roofPlan/background";
import { findNearestPoint, toScreenPoint } from "../../../../domain/roofPlan/roofPlanViewport";

const SNAP_DISTANCE = 16;

/** Asks for two picture points and their true positions, then calls ManualPlacement's `onChange`. */
export default function TwoPointPlacement({ editor, bounds, onChange }) {
  const { plan, canvasProps, standingProps } = editor;
  const { backgroundFrame, projection } = plan;
  const [firstPoint, setFirstPoint] = useState(null);
  const [picturePoint, setPicturePoint] = useState(null);
  const [problem, setProblem] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  const number = firstPoint ? 2 : 1;

  function setPosition({ lat, lng }) {
    const controlPoint = { ...picturePoint, lat, lng };
    setPicturePoint(null);
    if (!firstPoint) {
      setFirstPoint(controlPoint);
      return;
    }
    const newProblem = findControlPointProblem(
      [firstPoint, controlPoint],
      projection.projectPosition,
    );
    setProblem(newProblem);
    if (!newProblem) onChange([firstPoint, controlPoint], "Picture placed");
  }

  function handleTap(point, { viewport, size }) {
    if (!picturePoint) {
      const newPicturePoint = toPicturePoint(backgroundFrame, point);
      setPicturePoint(newPicturePoint);
      setProblem(newPicturePoint ? null : "That's beside the picture. Tap a spot on it.");
      return;
    }
    const knownPoints = [...plan.sections.flatMap(({ polygon }) => polygon), ...plan.landmarks];
    const target = toScreenPoint(point, viewport, size);
    const knownPoint = findNearestPoint(knownPoints, target, {
      viewport,
      size,
      maxDistance: SNAP_DISTANCE,
    });
    setPosition(projection.unprojectPoint(knownPoint ?? point));
  }

  function restartPlacement() {
    [setFirstPoint, setPicturePoint, setProblem].forEach((setValue) => setValue(null));
  }

  return (
    <>
      <EditorFrame bounds={bounds}>
        {(view) => (
          <PlanCanvas {...canvasProps} view={view} onTap={(point) => handleTap(point, view)}>
            {[firstPoint, picturePoint].filter(Boolean).map((point, index) => (
              <PlanHandle
                key={index}
                view={view}
                point={toFramePoint(backgroundFrame, point)}
                label={`Point ${index + 1}`}
              >
                <HandleKnob isSelected={point === picturePoint} />
              </PlanHandle>
            ))}
          </PlanCanvas>
        )}
      </EditorFrame>
      {problem && <Banner tone="error" message={problem} />}
      <Banner
        tone="link"
        icon="pin-outline"
        title={`Point ${number} of 2.`}
        message={
          picturePoint
            ? "Where is it really? Tap its corner or landmark on the plan, stand there, or type its coordinates."
            : `Tap a spot that you know in the picture, ${firstPoint ? "far from the first" : "such as a corner"}.`
        }
      />
      {picturePoint && (
        <>
          <StandingButton
            {...standingProps}
            variant="secondary"
            label="I'm standing there"
            onPress={setPosition}
          />
          <Button variant="neutral" label="Type coordinates" onPress={() => setIsTyping(true)} />
        </>
      )}
      {(firstPoint || picturePoint) && (
        <Button variant="plain" label="Start over" onPress={restartPlacement} />
      )}
      {isTyping && <CoordinatesSheet onSubmit={setPosition} onClose={() => setIsTyping(false)} />}
    </>
  );
}
