import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { createStyles, RADII, SPACING } from "../../styles/theme";
import Card from "./Card";

// A SQLite query usually resolves within this delay, so the skeleton does not flash.
const DELAYED_FADE_IN = FadeIn.delay(150);

/** Placeholder cards for content that is loading. */
export default function SkeletonList({ count = 3 }) {
  const styles = useStyles();
  return (
    <Animated.View
      entering={DELAYED_FADE_IN}
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.image} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: "80%" }]} />
            <View style={[styles.line, { width: "55%" }]} />
            <View style={[styles.line, { width: "30%" }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.md },
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  image: { width: 76, height: 76, borderRadius: RADII.photo, backgroundColor: colors.muted },
  lines: { flex: 1, gap: SPACING.md },
  line: { height: 12, borderRadius: RADII.badge, backgroundColor: colors.muted },
}));
