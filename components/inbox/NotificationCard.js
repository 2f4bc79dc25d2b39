import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import { formatAge } from "../../utils/formatDate";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";

const TILES_BY_KIND = {
  report_submitted: { icon: "document-text", tone: "link" },
  report_commented: { icon: "chatbubble", tone: "link" },
  report_reopened: { icon: "create", tone: "warning" },
  photos_omitted: { icon: "images", tone: "warning" },
  analysis_done: { icon: "sparkles", tone: "ai" },
};
// For a kind that a newer server sends.
const UNKNOWN_KIND_TILE = { icon: "notifications", tone: "link" };

export default function NotificationCard({ notification, onPress }) {
  const styles = useStyles();
  const { kind, title, body, createdAt, isRead } = notification;
  const { icon, tone } = TILES_BY_KIND[kind] ?? UNKNOWN_KIND_TILE;
  const age = formatAge(createdAt);
  return (
    <Card
      aria-label={`${isRead ? "" : "Unread. "}${title}. ${body}. ${age}`}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={icon} tone={isRead ? "neutral" : tone} />
      <View style={styles.texts}>
        <View style={LAYOUT.row}>
          <AppText weight="semibold" numberOfLines={2} style={LAYOUT.fill}>
            {title}
          </AppText>
          {!isRead && <View style={styles.unreadDot} />}
        </View>
        <AppText variant="small" color={isRead ? "textSecondary" : "text"}>
          {body}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.age}>
          {age}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  age: { marginTop: 2 },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.link },
}));
