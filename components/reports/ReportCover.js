import { useWindowDimensions, View } from "react-native";

import { createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import PhotoImage from "../photos/PhotoImage";
import AppText from "../ui/AppText";
import PhotoGradient from "../ui/PhotoGradient";

/** Fills the width of a phone, cancelling the screen's padding; on a tablet it is a card. */
export default function ReportCover({ title, subtitle, photo }) {
  const styles = useStyles();
  const isCard = useWindowDimensions().width > SIZES.maxContentWidth;
  return (
    <View
      style={[
        styles.cover,
        isCard ? styles.card : styles.fullBleed,
        photo && { minHeight: isCard ? 300 : 196 },
      ]}
    >
      {photo?.thumbnailSource && <PhotoImage source={photo.thumbnailSource} />}
      {photo?.previewSource && <PhotoImage source={photo.previewSource} />}
      <View style={styles.caption}>
        {photo && <PhotoGradient />}
        <AppText role="heading" variant="title" color="white">
          {title}
        </AppText>
        <AppText variant="small" color="white">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { justifyContent: "flex-end", backgroundColor: colors.navy },
  card: { overflow: "hidden", borderRadius: RADII.card },
  fullBleed: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.lg },
  caption: { gap: 2, padding: SPACING.lg, paddingTop: 44 },
}));
