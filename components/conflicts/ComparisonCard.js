import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import PhotoStrip from "../photos/PhotoStrip";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CardHeader from "../ui/CardHeader";

function VersionContent({ content, badge, photosById, onPressPhoto }) {
  const photos = (content?.photoIds ?? [])
    .map((photoId) => photosById?.get(photoId))
    .filter(Boolean);
  return (
    <View style={styles.version}>
      {badge && <Badge {...badge} style={styles.badge} />}
      {!content && <AppText color="textSecondary">None</AppText>}
      {content?.text ? <AppText selectable>{content.text}</AppText> : null}
      {photos.length > 0 && <PhotoStrip photos={photos} onPressPhoto={onPressPhoto} />}
    </View>
  );
}

/** One row of compareRecords: both versions with `hasBothVersions`, otherwise the local one. */
export default function ComparisonCard({ row, hasBothVersions, ...photoProps }) {
  return (
    <Card layout="rows">
      <CardHeader title={row.label} />
      <VersionContent
        content={row.local}
        badge={hasBothVersions && { label: "Yours", tone: "link", icon: "phone-portrait-outline" }}
        {...photoProps}
      />
      {hasBothVersions && (
        <VersionContent
          content={row.server}
          badge={{ label: "In the project", icon: "cloud-done-outline" }}
          {...photoProps}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  version: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingVertical: SPACING.md },
  badge: { alignSelf: "flex-start" },
});
