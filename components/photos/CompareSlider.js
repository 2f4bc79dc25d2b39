import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import Icon from "../ui/Icon";
import AnnotatedPhoto from "./AnnotatedPhoto";
import PhotoBadge from "./PhotoBadge";

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 25;
const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Two photos in one frame of `size`, with a divider that reveals `beforePhoto` on its left. */
export default function CompareSlider({ beforePhoto, afterPhoto, size }) {
  const styles = useStyles();
  const [percent, setPercent] = useState(INITIAL_PERCENT);
  const livePercent = useSharedValue(INITIAL_PERCENT);
  const pointsPerPercent = size.width / 100;

  const beforeStyle = useAnimatedStyle(() => ({ width: livePercent.get() * pointsPerPercent }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: livePercent.get() * pointsPerPercent }],
  }));

  function moveDivider({ x }) {
    "worklet";
    livePercent.set(Math.min(100, Math.max(0, x / pointsPerPercent)));
  }

  const drag = Gesture.Pan()
    .withTestId("compare-drag")
    .minDistance(0)
    .onBegin(moveDivider)
    .onUpdate(moveDivider)
    .onFinalize(() => scheduleOnRN(setPercent, Math.round(livePercent.get())));

  function stepDivider({ nativeEvent }) {
    const step = nativeEvent.actionName === "increment" ? STEP_PERCENT : -STEP_PERCENT;
    const nextPercent = Math.min(100, Math.max(0, percent + step));
    livePercent.set(nextPercent);
    setPercent(nextPercent);
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Share of the before photo shown"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={stepDivider}
        style={[styles.frame, size]}
      >
        <AnnotatedPhoto photo={afterPhoto} />
        <Animated.View style={[styles.before, beforeStyle]}>
          <View style={size}>
            <AnnotatedPhoto photo={beforePhoto} />
          </View>
        </Animated.View>
        <View style={[StyleSheet.absoluteFill, styles.labels]}>
          <PhotoBadge label="Before" />
          <PhotoBadge label="After" />
        </View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon name="swap-horizontal" color="navy" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: "hidden" },
  before: {
    position: "absolute",
    top: 0,
    left: 0,
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  labels: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    padding: SPACING.sm,
  },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.white,
  },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.white,
  },
}));
