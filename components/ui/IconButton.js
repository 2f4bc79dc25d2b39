import { StyleSheet } from "react-native";

import { RADII, SIZES } from "../../styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  color = "link",
  size = 24,
  style,
  children,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
