import { StyleSheet, View } from "react-native";

import { RADII, useColors } from "../../styles/theme";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "link", size = 40, isRound = false }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: isRound ? RADII.pill : RADII.input };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
