import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import { formatRelativeDateTime } from "../../utils/formatDate";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Card from "../ui/Card";

export default function CommentRow({ comment, authorName, timeZone }) {
  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={36} />
      <Card style={styles.card}>
        <View style={LAYOUT.wrapRow}>
          <AppText variant="small" weight="semibold">
            {authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeDateTime(comment.createdAt, timeZone)}
          </AppText>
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  card: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
});
