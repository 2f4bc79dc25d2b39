import { getNotifications, markNotificationsRead } from "../../database/queries/notifications";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

/**
 * The query of the notifications, newest first, with `markRead(notificationIds)`.
 * @returns {import("../useDatabaseQuery").Query<Schemas["Notification"][]> & {markRead: Function}}
 */
export function useInbox() {
  const { database } = useSession();
  return {
    ...useDatabaseQuery(getNotifications, ["notifications"]),
    markRead: (notificationIds) => markNotificationsRead(database, notificationIds),
  };
}
