import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SEVERITY_TONES } from "../../constants/severity";
import { SPACING } from "../../styles/theme";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { buildRoofPlan } from "../../domain/roofPlan/roofPlan";
import {
  calculatePinOffsets,
  fitViewport,
  toScreenPoint,
} from "../../domain/roofPlan/roofPlanViewport";
import Touchable from "../ui/Touchable";
import PlanDrawing from "./PlanDrawing";
import PlanFrame from "./PlanFrame";
import PlanLegend from "./PlanLegend";
import PlanOmissions from "./PlanOmissions";
import PlanPin, { PIN_FRAME } from "./PlanPin";

function FittedPlan({ plan, size, units }) {
  const viewport = fitViewport(plan.bounds, size);
  const pinOffsets = calculatePinOffsets(plan.pins, viewport, size);
  const accuracyCircles = plan.pins.map(({ point, finding }) => ({
    point,
    tone: SEVERITY_TONES[finding.severity] ?? "neutral",
  }));

  return (
    <>
      <PlanDrawing
        points={plan.points}
        accuracyCircles={accuracyCircles}
        viewport={viewport}
        size={size}
        units={units}
      />
      <PlanLegend scale={viewport.scale} units={units} />
      {plan.pins.map((pin, index) => {
        const { x, y } = toScreenPoint(pin.point, viewport, size);
        const offset = pinOffsets[index];
        const transform = [{ translateX: x + offset.x }, { translateY: y + offset.y }];
        return (
          <View key={pin.finding.id} aria-hidden style={[PIN_FRAME, { transform }]}>
            <PlanPin pin={pin} isOutlier={pin.point.isOutlier} />
          </View>
        );
      })}
    </>
  );
}

/**
 * A static plan of `photos` and a report's `findings`; nothing if no photo has a position.
 * `site` is the project's `{lat, lng}`.
 */
export default function RoofPlan({ photos, findings, site, units, height = 200, onPress }) {
  const plan = useMemo(() => buildRoofPlan({ photos, findings, site }), [photos, findings, site]);
  if (!plan) return null;

  const Container = onPress ? Touchable : View;
  const contents = `${formatCount(plan.pins.length, "finding")}, ${formatCount(plan.points.length, "photo")}`;

  return (
    <View style={styles.plan}>
      <Container
        accessible
        role={onPress ? "button" : "img"}
        aria-label={`Roof plan, ${contents}`}
        onPress={onPress}
      >
        <PlanFrame style={{ height }}>
          {(size) => <FittedPlan plan={plan} size={size} units={units} />}
        </PlanFrame>
      </Container>
      <PlanOmissions plan={plan} />
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: SPACING.sm },
});
