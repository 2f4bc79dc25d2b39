import { StyleSheet, View } from "react-native";

import { toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import PhotoImage from "../photos/PhotoImage";

// The picture is laid out at this width and then scaled, so that zooming does not decode it again.
const LAYOUT_WIDTH = 1024;

/** The picture `source`, as it was uploaded, in its `frame`, which is in plan metres. */
export default function PlanBackground({ source, frame, viewport }) {
  const { x, y } = toScreenPoint(frame.origin, viewport);
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${frame.angleRad.toFixed(6)}rad` },
    { scale: (frame.width * viewport.scale) / LAYOUT_WIDTH },
  ];
  const height = (LAYOUT_WIDTH * frame.height) / frame.width;
  return (
    <View aria-hidden testID="plan-background" style={[styles.picture, { height, transform }]}>
      <PhotoImage source={{ uri: source.uri, headers: source.headers }} contentFit="fill" />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: "absolute",
    width: LAYOUT_WIDTH,
    transformOrigin: "top left",
    pointerEvents: "none",
  },
});
