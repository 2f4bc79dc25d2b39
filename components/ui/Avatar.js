import { View } from "react-native";

import { createStyles, RADII } from "../../styles/theme";
import AppText from "./AppText";

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

export default function Avatar({ name, size = 40 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="small" weight="bold" color="onNavy" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.navyRaised,
  },
}));
