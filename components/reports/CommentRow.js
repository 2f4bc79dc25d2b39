import { View } from "react-native";

import { createStyles, LAYOUT, SPACING } from "../../styles/theme";
import { formatRelativeDateTime } from "../../utils/formatDate";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Card from "../ui/Card";

export default function CommentRow({ comment, authorName, timeZone }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={36} />
      <Card style={[styles.card, comment.isInternal && styles.internal]}>
        <View style={LAYOUT.wrapRow}>
          <AppText variant="small" weight="semibold">
            {authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeDateTime(comment.createdAt, timeZone)}
          </AppText>
          {comment.isInternal && (
            <Badge tone="warning" icon="lock-closed" label="Internal" style={styles.badge} />
          )}
        </View>
        <AppText selectable>{comment.text}</AppText>
        {comment.isPending && (
          <View style={LAYOUT.wrapRow}>
            {comment.rejection ? (
              <Badge tone="error" icon="alert-circle" label="Not sent" />
            ) : (
              <Badge icon="time-outline" label="Waiting to send" />
            )}
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACING.sm },
  card: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
  internal: {
    borderColor: colors.warning,
    borderStyle: "dashed",
    backgroundColor: colors.warningTint,
  },
  badge: { paddingHorizontal: 0 },
}));
