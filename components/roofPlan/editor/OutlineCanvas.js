import { useState } from "react";
import { View } from "react-native";
import { Polygon } from "react-native-svg";

import { createStyles, RADII, SPACING, useColors } from "../../../styles/theme";
import { formatSideLength } from "../../../domain/roofPlan/formatRoof";
import {
  findSnapOffset,
  getDraftCenter,
  moveCorner,
  snapPoint,
  transformDraft,
} from "../../../domain/roofPlan/outlineDraft";
import { getTypableIndices } from "../../../domain/roofPlan/outlineShapes";
import { layOutTransformHandles } from "../../../domain/roofPlan/planLayout";
import { getEdges, getOutwardNormals, translatePoint } from "../../../domain/roofPlan/polygons";
import { formatSvgPoints, toScreenPoint } from "../../../domain/roofPlan/roofPlanViewport";
import AppText from "../../ui/AppText";
import PlanCanvas, { DRAWING_MARGIN } from "../PlanCanvas";
import PlanSvg from "../PlanSvg";
import PlanText from "../PlanText";
import HandleKnob from "./HandleKnob";
import PlanHandle from "./PlanHandle";
import TransformHandles from "./TransformHandles";

const SNAP_DISTANCE = 10;
const LENGTH_OFFSET = { x: 24, y: 14 };
// A side that is shorter on screen has no room for its length between its corners.
const MIN_LABELLED_LENGTH = 36;

function SideLengths({ polygon, skippedIndices, view: { viewport }, units }) {
  const normals = getOutwardNormals(polygon);
  return getEdges(polygon).map(({ midpoint, length }, index) => {
    const { x, y } = toScreenPoint(midpoint, viewport);
    const isShown =
      !skippedIndices.includes(index) && length * viewport.scale >= MIN_LABELLED_LENGTH;
    return (
      isShown && (
        <PlanText
          key={index}
          x={x + normals[index].x * LENGTH_OFFSET.x}
          y={y + normals[index].y * LENGTH_OFFSET.y}
          text={formatSideLength(length, units)}
          color="textSecondary"
          haloColor="surface"
        />
      )
    );
  });
}

function LengthPill({ text, isUntyped }) {
  const styles = useStyles();
  return (
    <View style={styles.pillFrame}>
      <View style={[styles.pill, isUntyped && styles.untypedPill]}>
        <AppText
          variant="small"
          weight="semibold"
          color={isUntyped ? "onPrimary" : "link"}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

/**
 * A PlanCanvas with the outline `draft`, whose drags end with `onChange(newDraft)`. `selection` is
 * a corner's index, "outline" or null. With `onPressSide`, the typable sides are buttons.
 * `onTap(point)` gets a point that has snapped to the plan's other sections.
 */
export default function OutlineCanvas({
  draft,
  isInvalid,
  selection,
  onSelect,
  onChange,
  onPressSide,
  onTap,
  ...canvasProps
}) {
  const colors = useColors();
  const [draggedDraft, setDraggedDraft] = useState(null);
  const { view, plan, units } = canvasProps;
  const { polygon } = draggedDraft ?? draft;
  const edges = getEdges(polygon);
  const typableIndices = onPressSide ? getTypableIndices(polygon) : [];
  const otherPolygons = plan.sections.map((section) => section.polygon);
  const snapDistanceM = SNAP_DISTANCE / view.viewport.scale;
  const snapCorner = (point) => snapPoint(point, otherPolygons, snapDistanceM);
  const color = isInvalid ? colors.error : colors.primary;

  function applyChange(change) {
    const newDraft = transformDraft(draft, change);
    if (!change.offset) return newDraft;
    const snapOffset = findSnapOffset(newDraft.polygon, otherPolygons, snapDistanceM);
    return transformDraft(draft, { offset: translatePoint(change.offset, snapOffset) });
  }

  const overlay = polygon.length > 1 && (
    <PlanSvg size={view.size} margin={DRAWING_MARGIN}>
      <Polygon
        points={formatSvgPoints(polygon.map((point) => toScreenPoint(point, view.viewport)))}
        fill={color}
        fillOpacity={0.12}
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {!isInvalid && (
        <SideLengths polygon={polygon} skippedIndices={typableIndices} view={view} units={units} />
      )}
    </PlanSvg>
  );

  return (
    <PlanCanvas
      overlay={overlay}
      focusPoint={polygon[selection]}
      onTap={(point) => onTap(snapCorner(point))}
      {...canvasProps}
    >
      {polygon.length > 2 && !draft.isOpen && (
        <TransformHandles
          view={view}
          center={layOutTransformHandles(draft.polygon, getDraftCenter(draft), view.viewport.scale)}
          noun="outline"
          isSelected={selection === "outline"}
          onPress={() => onSelect("outline")}
          onDrag={(change) => setDraggedDraft(change && applyChange(change))}
          onDrop={(change) => onChange(applyChange(change))}
        />
      )}
      {polygon.map((point, index) => (
        <PlanHandle
          key={index}
          view={view}
          point={point}
          label={`Corner ${index + 1}`}
          onPress={() => onSelect(index)}
          onDrag={(target) =>
            setDraggedDraft(target && moveCorner(draft, index, snapCorner(target)))
          }
          onDrop={(target) => onChange(moveCorner(draft, index, snapCorner(target)))}
        >
          <HandleKnob isSelected={selection === index} />
        </PlanHandle>
      ))}
      {typableIndices.map((index) => {
        const text = formatSideLength(edges[index].length, units);
        return (
          <PlanHandle
            key={`side ${index}`}
            view={view}
            point={edges[index].midpoint}
            label={`Side ${index + 1}, ${text}`}
            onPress={() => onPressSide(index)}
          >
            <LengthPill text={text} isUntyped={draft.untypedIndices.includes(index)} />
          </PlanHandle>
        );
      })}
    </PlanCanvas>
  );
}

const useStyles = createStyles((colors) => ({
  // Wider than the handle, so that a long length stays on one line.
  pillFrame: { width: 120, alignItems: "center", pointerEvents: "none" },
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  untypedPill: { backgroundColor: colors.primary },
}));
