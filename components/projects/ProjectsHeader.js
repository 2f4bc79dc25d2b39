import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

export default function ProjectsHeader({ unreadCount, onPressInbox, onPressSettings }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4} style={LAYOUT.fill}>
        Projects
      </AppText>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
        color="text"
        onPress={onPressInbox}
      >
        {unreadCount > 0 && (
          <View style={styles.unreadBadge}>
            <AppText variant="caption" weight="bold" color="onPrimary" allowFontScaling={false}>
              {unreadCount > 9 ? "9+" : unreadCount}
            </AppText>
          </View>
        )}
      </IconButton>
      <IconButton icon="settings-outline" label="Settings" color="text" onPress={onPressSettings} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  unreadBadge: {
    position: "absolute",
    top: 6,
    left: 24,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerFill,
  },
}));
