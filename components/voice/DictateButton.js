import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

const HOLD_DELAY_MS = 220;
const LOCK_DISTANCE = 48;

// No label is wider than the first, so that the footer does not wrap under the user's thumb.
const APPEARANCES = {
  idle: { label: "Hold to dictate", icon: "mic", variant: "secondary", color: "link" },
  denied: { label: "Hold to dictate", icon: "mic-off", variant: "secondary", color: "link" },
  held: { label: "Let go to save", icon: "mic", variant: "danger", color: "error" },
  locked: { label: "Stop and save", icon: "stop-circle", variant: "danger", color: "error" },
};

/**
 * Records while it is held, and hands-free after a slide or a tap. The tap is also what a screen
 * reader, a switch or a keyboard sends. `dictation` is the result of useDictation.
 */
export default function DictateButton({ dictation, isCompact = false }) {
  const { mode, startHold, endHold, lockRecording, toggleRecording } = dictation;
  const { label, icon, variant, color } = APPEARANCES[mode];
  const [wasHeld, setWasHeld] = useState(false);

  function handleHoldStart() {
    setWasHeld(true);
    // A slow press on "Stop and save" also counts as a hold.
    if (mode === "locked") toggleRecording();
    else startHold();
  }

  // The release of a hold must not also count as a tap.
  function handlePress() {
    if (!wasHeld) toggleRecording();
    setWasHeld(false);
  }

  const holdGesture = Gesture.Pan()
    .withTestId("dictate-hold")
    .enabled(mode !== "denied")
    .activateAfterLongPress(HOLD_DELAY_MS)
    .runOnJS(true)
    .onStart(handleHoldStart)
    // Any direction locks, because a gloved thumb is not precise.
    .onUpdate(({ translationX, translationY }) => {
      if (Math.hypot(translationX, translationY) >= LOCK_DISTANCE) lockRecording();
    })
    .onEnd(endHold);

  const buttonProps = {
    label,
    icon,
    isDisabled: mode === "denied",
    accessibilityHint: mode === "idle" ? "Starts recording. Activate again to save." : undefined,
    onPressIn: () => setWasHeld(false),
    onPress: handlePress,
  };

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false}>
        {isCompact ? (
          <IconButton color={color} {...buttonProps} />
        ) : (
          <Button variant={variant} {...buttonProps} />
        )}
      </View>
    </GestureDetector>
  );
}
