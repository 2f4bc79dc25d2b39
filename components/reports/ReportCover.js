import { View } from "react-native";

import { createStyles, SPACING } from "../../styles/theme";
import PhotoImage from "../photos/PhotoImage";
import AppText from "../ui/AppText";
import PhotoGradient from "../ui/PhotoGradient";

export default function ReportCover({ title, subtitle, photo }) {
  const styles = useStyles();
  return (
    <View style={[styles.cover, photo && styles.photoCover]}>
      {photo?.previewSource && (
        <>
          <PhotoImage source={photo.thumbnailSource} />
          <PhotoImage source={photo.previewSource} />
        </>
      )}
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
  photoCover: { minHeight: 196 },
  caption: { gap: 2, padding: SPACING.lg, paddingTop: 44 },
}));
