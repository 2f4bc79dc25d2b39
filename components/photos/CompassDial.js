import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Line, Path, Text } from "react-native-svg";

import { FONTS, useColors } from "../../styles/theme";
import { calculateAngleDelta } from "../../domain/photos/photoPosition";

const SIZE = 240;
const VIEW_BOX = "-120 -120 240 240";
const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_POINTS = { 0: "N", 90: "E", 180: "S", 270: "W" };
// Each compass reading restarts the animation, so an ease-in would keep it from moving.
const ROTATION_TIMING = { duration: 200, easing: Easing.out(Easing.quad) };

/** Rotates its SVG `children` to `angleDeg` by the shorter way round. */
function RotatingLayer({ angleDeg, children }) {
  const rotation = useSharedValue(angleDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  useEffect(() => {
    const currentDeg = rotation.get();
    rotation.set(
      withTiming(currentDeg + calculateAngleDelta(currentDeg, angleDeg), ROTATION_TIMING),
    );
  }, [angleDeg, rotation]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/**
 * A compass for a phone that faces `headingDeg`, with an arrow along `bearingDeg`. Without a
 * bearing, it shows `children` at its centre.
 */
export default function CompassDial({ headingDeg, bearingDeg, children }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.dial}>
      <RotatingLayer angleDeg={-headingDeg}>
        <Circle r={119} fill={colors.surface} stroke={colors.border} />
        {TICK_ANGLES.map((angle) =>
          angle in CARDINAL_POINTS ? (
            <Text
              key={angle}
              y={-97}
              transform={`rotate(${angle})`}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={15}
              fill={angle === 0 ? colors.error : colors.textSecondary}
            >
              {CARDINAL_POINTS[angle]}
            </Text>
          ) : (
            <Line
              key={angle}
              y1={-108}
              y2={angle % 30 === 0 ? -96 : -102}
              transform={`rotate(${angle})`}
              stroke={colors.control}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          ),
        )}
      </RotatingLayer>
      {bearingDeg == null ? (
        <View>{children}</View>
      ) : (
        <RotatingLayer angleDeg={bearingDeg - headingDeg}>
          <Path
            d="M0 -74L38 54L0 34L-38 54Z"
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={10}
            strokeLinejoin="round"
          />
        </RotatingLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
