import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";
import { useIsWindowShort } from "./useIsWindowShort";

export default function EmptyState({
  icon,
  tone = "link",
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const isCompact = useIsWindowShort();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 88} isRound />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {onAction && (
        <Button variant="secondary" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 360,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compact: { minHeight: 0, paddingVertical: SPACING.lg },
  title: { maxWidth: 320, marginTop: SPACING.md },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
