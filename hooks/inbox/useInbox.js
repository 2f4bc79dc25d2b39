import { getNotifications, markNotificationsRead } from "../../database/queries/notifications";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/** The query of the notifications, newest first, with `markRead(notificationIds)`. */
export function useInbox() {
  const { database } = useSession();
  return {
    ...useDatabaseQuery(getNotifications, ["notifications"]),
    markRead: (notificationIds) => markNotificationsRead(database, notificationIds),
  };
}
