import { StyleSheet, View } from "react-native";

import { getRotatedSize } from "../../utils/imageFrame";
import MeasuredView from "./MeasuredView";

/** Fills its parent with `children`, which fill theirs, turned clockwise by `rotationDeg`. */
export default function RotatedView({ rotationDeg, children }) {
  if (!rotationDeg) return children;
  const transform = [{ rotate: `${rotationDeg}deg` }];
  return (
    <MeasuredView testID="rotated-view" style={[StyleSheet.absoluteFill, styles.frame]}>
      {(size) => (
        <View style={[getRotatedSize({ ...size, rotationDeg }), { transform }]}>{children}</View>
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
