import { StyleSheet, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { LAYOUT, SPACING } from "../../styles/theme";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import { hasCapability } from "../../domain/permissions";

export default function ProfileCard({ user, org }) {
  const showsCredits = hasCapability(user, "administer") && org.creditBalance !== null;
  return (
    <Card style={styles.card}>
      <Avatar name={user.name} />
      <View style={[LAYOUT.fill, LAYOUT.wrapRow, styles.content]}>
        <View style={LAYOUT.shrink}>
          <AppText weight="semibold">{user.name}</AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails(LABELS.role[user.role], org.name)}
          </AppText>
        </View>
        {showsCredits && (
          <Badge
            tone="ai"
            icon="sparkles"
            label={formatCount(org.creditBalance, "credit")}
            style={styles.badge}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  content: { justifyContent: "space-between" },
  badge: { alignSelf: "center" },
});
