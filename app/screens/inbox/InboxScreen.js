import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import NotificationCard from "../../../components/inbox/NotificationCard";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import IconButton from "../../../components/ui/IconButton";
import Screen from "../../../components/ui/Screen";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useInbox } from "../../../hooks/inbox/useInbox";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { usePendingLink } from "../../../hooks/reports/usePendingLink";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { SPACING } from "../../../styles/theme";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConnectionBanner from "../ConnectionBanner";
import QueryFallback from "../QueryFallback";
import PushPermissionBanner from "./PushPermissionBanner";

function InboxBanners() {
  const isOnline = useIsOnline();
  if (isOnline) return <PushPermissionBanner style={styles.banner} />;
  return (
    <View style={styles.banner}>
      <ConnectionBanner message="New updates will show when you're back online." />
    </View>
  );
}

export default function InboxScreen() {
  const inbox = useInbox();
  const { openLink } = usePendingLink();
  const { refreshing, onRefresh } = usePullToRefresh();
  const insets = useSafeAreaInsets();
  const markRead = useAsyncAction(inbox.markRead);
  const notifications = inbox.data ?? [];
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const hasUnread = unreadIds.length > 0;

  useScreenHeader({
    title: "Notifications",
    subtitle: hasUnread ? `${unreadIds.length} unread` : null,
    right: hasUnread && (
      <IconButton
        icon="checkmark-done"
        label="Mark all as read"
        onPress={() => markRead.run(unreadIds)}
      />
    ),
  });

  function openNotification({ id, url }) {
    markRead.run([id]);
    openLink(url);
  }

  if (notifications.length === 0) {
    return (
      <Screen isRefreshing={refreshing} onRefresh={onRefresh}>
        <InboxBanners />
        {inbox.data ? (
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="New reports and comments from your projects will show here."
          />
        ) : (
          <QueryFallback query={inbox} />
        )}
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <CardList
        data={notifications}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        ListHeaderComponent={InboxBanners}
        refreshing={refreshing}
        onRefresh={onRefresh}
        paddingBottom={SPACING.lg + insets.bottom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
