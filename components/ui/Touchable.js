import { Pressable } from "react-native";

import { LAYOUT } from "../../styles/theme";
import { recordTouch } from "./DoubleTapGuard";

/** The base of every control: a button role, pressed feedback and a disabled look. */
export default function Touchable({
  role = "button",
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPressIn={recordTouch}
      style={({ pressed }) => [style, pressed && LAYOUT.pressed, isDisabled && LAYOUT.disabled]}
      {...pressableProps}
    />
  );
}
