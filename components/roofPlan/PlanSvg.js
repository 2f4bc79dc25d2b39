import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** An SVG layer in view points that extends `margin` beyond a view of `size`. */
export default function PlanSvg({ size, margin = 0, children, ...viewProps }) {
  const width = size.width + 2 * margin;
  const height = size.height + 2 * margin;
  return (
    <View aria-hidden style={[styles.layer, { left: -margin, top: -margin }]} {...viewProps}>
      <Svg width={width} height={height} viewBox={`${-margin} ${-margin} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
});
